import { FAKE_TOKEN } from '@dev/fakeServer/areas/FakeAccountsApi';
import { FAKE_SERVER_URL, FakeServer } from '@dev/fakeServer/FakeServer';
import { renderComponent } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { MessageAttachments } from './MessageAttachments';

async function renderAttachments(fileNames: string[]) {
  const server = new FakeServer();
  const attachments = fileNames.map((name) => server.attachments.addAttachment(name));
  const app = await renderComponent(<MessageAttachments attachments={attachments} width={260} />, {
    server,
  });
  const pressButton = (name: string) => app.user.press(screen.getByRole('button', { name }));
  return { ...app.deviceAdapters, attachments, pressButton, setDeviceOnline: app.setDeviceOnline };
}

describe('images', () => {
  it('loads only the thumbnail, with the bearer token', async () => {
    const { attachments } = await renderAttachments(['a.jpg']);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: `${FAKE_SERVER_URL}/attachments/${attachments[0]?.id}?variant=thumbnail`,
      headers: { Authorization: `Bearer ${FAKE_TOKEN}` },
    });
  });

  it('counts the images beyond the fourth on the last tile', async () => {
    await renderAttachments(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg', 'f.jpg']);

    expect(screen.getByRole('button', { name: 'Open image d.jpg and 2 more' })).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed image', async () => {
    const { pressButton } = await renderAttachments(['a.jpg', 'report.pdf', 'b.jpg']);

    await pressButton('Open image b.jpg');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('closes the viewer', async () => {
    const { pressButton } = await renderAttachments(['a.jpg']);
    await pressButton('Open image a.jpg');

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Save to Photos' })).toBeNull();
  });

  it('saves the image that was swiped to, and confirms', async () => {
    const { pressButton, photoSaver } = await renderAttachments(['a.jpg', 'b.jpg']);
    await pressButton('Open image a.jpg');
    await pressButton('Next image');

    await pressButton('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    expect(photoSaver.savedPhotos).toMatchObject([{ name: 'b.jpg' }]);
  });

  it('explains a denied permission to save', async () => {
    const { pressButton, photoSaver } = await renderAttachments(['a.jpg']);
    photoSaver.isPermissionGranted = false;
    await pressButton('Open image a.jpg');

    await pressButton('Save to Photos');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByText('Saved to Photos')).toBeNull();
  });

  it('reports a failed save', async () => {
    const { pressButton, photoSaver } = await renderAttachments(['a.jpg']);
    photoSaver.downloadError = new Error('Connection lost');
    await pressButton('Open image a.jpg');

    await pressButton('Save to Photos');

    expect(await screen.findByText(/Couldn’t save the image/)).toBeOnTheScreen();
  });

  it('says in the viewer that the device is offline', async () => {
    const { pressButton, setDeviceOnline } = await renderAttachments(['a.jpg']);
    await pressButton('Open image a.jpg');

    await setDeviceOnline(false);

    expect(screen.getByText(/Only images that you opened before/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeDisabled();
  });

  it('shares the open image', async () => {
    const { pressButton, fileOpener } = await renderAttachments(['a.jpg']);
    await pressButton('Open image a.jpg');

    await pressButton('Share');

    expect(fileOpener.openedFiles).toMatchObject([{ name: 'a.jpg' }]);
  });
});

describe('documents', () => {
  it('opens a document under its own name', async () => {
    const { pressButton, fileOpener } = await renderAttachments(['Звіт Größe 50%.pdf']);

    await pressButton('Open Звіт Größe 50%.pdf, 2 KB');

    expect(fileOpener.openedFiles).toMatchObject([{ name: 'Звіт Größe 50%.pdf' }]);
  });

  it('reports a failed download', async () => {
    const { pressButton, fileOpener } = await renderAttachments(['report.pdf']);
    fileOpener.downloadError = new Error('Connection lost');

    await pressButton('Open report.pdf, 2 KB');

    expect(await screen.findByText(/Couldn’t open the file/)).toBeOnTheScreen();
  });
});
