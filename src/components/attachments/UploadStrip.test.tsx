import { sampleDocument, sampleLakePhoto } from '@dev/device/sampleFiles';
import { renderComponent } from '@dev/testing/renderApp';
import { screen, type userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { useAttachmentUploads } from '@/hooks/attachments/useAttachmentUploads';

import { AttachmentSourceSheet } from './AttachmentSourceSheet';
import { UploadStrip } from './UploadStrip';

type User = ReturnType<typeof userEvent.setup>;

function UploadHost({ existingCount = 0 }) {
  const uploads = useAttachmentUploads({ existingCount });
  return (
    <>
      <UploadStrip uploads={uploads} />
      <Button label="Attach" onPress={uploads.picker.openSheet} />
      <Button label="Take photo" onPress={() => uploads.picker.pickFiles('camera')} />
      <Button label="Send" onPress={uploads.waitForUploads} />
      <AttachmentSourceSheet picker={uploads.picker} />
    </>
  );
}

async function pressButton(user: User, name: string) {
  await user.press(await screen.findByRole('button', { name }));
}

async function attachFrom(user: User, source: string) {
  await pressButton(user, 'Attach');
  await pressButton(user, source);
}

describe('picking files', () => {
  it.each([
    ['Camera', 'whiteboard.jpg'],
    ['Photo library', 'lake.jpg'],
    ['Document', 'Project brief.pdf'],
  ])('uploads a file from %s', async (source, fileName) => {
    const { user } = await renderComponent(<UploadHost />);

    await attachFrom(user, source);

    expect(await screen.findByRole('button', { name: `Remove ${fileName}` })).toBeOnTheScreen();
  });

  it('keeps the sheet open when the system picker is cancelled', async () => {
    const { user, deviceAdapters } = await renderComponent(<UploadHost />);
    deviceAdapters.attachmentPicker.setResult('documents', { status: 'cancelled' });

    await attachFrom(user, 'Document');

    expect(screen.getByRole('button', { name: 'Photo library' })).toBeEnabled();
  });

  it('leads to the settings when the camera shortcut is denied', async () => {
    const { user, deviceAdapters } = await renderComponent(<UploadHost />);
    deviceAdapters.attachmentPicker.setResult('camera', { status: 'denied' });

    await pressButton(user, 'Take photo');
    await pressButton(user, 'Open settings');

    expect(deviceAdapters.attachmentPicker.openSettingsCount).toBe(1);
  });

  it('keeps the photo library working after the camera is denied', async () => {
    const { user, deviceAdapters } = await renderComponent(<UploadHost />);
    deviceAdapters.attachmentPicker.setResult('camera', { status: 'denied' });
    await attachFrom(user, 'Camera');
    await screen.findByText('Camera access is off');

    await pressButton(user, 'Photo library');

    expect(await screen.findByRole('button', { name: 'Remove lake.jpg' })).toBeOnTheScreen();
  });

  it('reports a picker that fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { user, deviceAdapters } = await renderComponent(<UploadHost />);
    deviceAdapters.attachmentPicker.setResult('camera', new Error('No camera'));

    await attachFrom(user, 'Camera');

    expect(await screen.findByText(/Couldn’t take a photo/)).toBeOnTheScreen();
  });

  it('refuses an oversize file before the upload and keeps the others', async () => {
    const { user, server, deviceAdapters } = await renderComponent(<UploadHost />);
    const files = [{ ...sampleDocument, sizeBytes: 30_000_000 }, sampleLakePhoto];
    deviceAdapters.attachmentPicker.setResult('documents', { status: 'picked', files });

    await attachFrom(user, 'Document');
    await screen.findByRole('button', { name: 'Remove lake.jpg' });

    expect(screen.getByText('Project brief.pdf: The file is larger than 25 MB.')).toBeOnTheScreen();
    expect(server.http.getRequests('POST /attachments')).toHaveLength(1);
  });

  it('refuses the eleventh file of a selection', async () => {
    const { user, deviceAdapters } = await renderComponent(<UploadHost existingCount={9} />);
    const files = [sampleDocument, sampleLakePhoto];
    deviceAdapters.attachmentPicker.setResult('documents', { status: 'picked', files });

    await attachFrom(user, 'Document');

    expect(await screen.findByText('lake.jpg: You can attach up to 10 files.')).toBeOnTheScreen();
  });

  it('opens no picker once ten files are attached', async () => {
    const { user } = await renderComponent(<UploadHost existingCount={10} />);

    await pressButton(user, 'Attach');

    expect(screen.getByText('You can attach up to 10 files.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });
});

describe('uploading files', () => {
  it('cancels an upload in progress', async () => {
    const { user, server } = await renderComponent(<UploadHost />);
    server.http.delayNextRequest('POST /attachments');
    await attachFrom(user, 'Document');
    await screen.findByRole('progressbar', { name: 'Uploading Project brief.pdf' });

    await pressButton(user, 'Cancel uploading Project brief.pdf');

    expect(screen.queryByText('Project brief.pdf')).toBeNull();
  });

  it('retries an upload that lost the connection', async () => {
    const { user, server } = await renderComponent(<UploadHost />);
    server.http.dropNextRequest('POST /attachments');
    await attachFrom(user, 'Document');

    await pressButton(user, 'Retry uploading Project brief.pdf');

    await waitFor(() => expect(server.attachments.rows).toHaveLength(1));
  });

  it('names the cause of a refusal and offers no retry', async () => {
    const { user, server } = await renderComponent(<UploadHost />);
    server.http.refuseNextRequest('POST /attachments', 422, 'damaged_file');

    await attachFrom(user, 'Document');

    expect(await screen.findByText(/The file is damaged or incomplete/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Retry/ })).toBeNull();
  });

  it('explains that a failed upload blocks sending', async () => {
    const { user, server } = await renderComponent(<UploadHost />);
    server.http.dropNextRequest('POST /attachments');
    await attachFrom(user, 'Document');

    await pressButton(user, 'Send');

    expect(await screen.findByText(/A file didn’t upload/)).toBeOnTheScreen();
  });
});
