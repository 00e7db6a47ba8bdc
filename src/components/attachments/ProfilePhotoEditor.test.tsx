import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderComponent } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { ProfilePhotoEditor } from './ProfilePhotoEditor';

async function openPhotoSheet(server = new FakeServer()) {
  const app = await renderComponent(<ProfilePhotoEditor />, { server });
  await app.user.press(screen.getByRole('button', { name: 'Change profile photo' }));
  return app;
}

describe('ProfilePhotoEditor', () => {
  it('sets one photo from the library', async () => {
    const { user, server } = await openPhotoSheet();

    await user.press(screen.getByRole('button', { name: 'Photo library' }));

    await waitFor(() => expect(server.accounts.user.avatarUrl).not.toBeNull());
    expect(server.attachments.rows).toMatchObject([{ fileName: 'lake.jpg' }]);
  });

  it('removes the photo', async () => {
    const server = new FakeServer();
    server.accounts.updateUser({ avatarUrl: '/attachments/1?variant=thumbnail' });
    const { user } = await openPhotoSheet(server);

    await user.press(screen.getByRole('button', { name: 'Remove photo' }));

    await waitFor(() => expect(server.accounts.user.avatarUrl).toBeNull());
  });

  it('names the cause when the server refuses the photo', async () => {
    const { user, server } = await openPhotoSheet();
    server.http.refuseNextRequest('POST /attachments', 413, 'image_too_large');

    await user.press(screen.getByRole('button', { name: 'Camera' }));

    expect(await screen.findByText('The image has more than 100 megapixels.')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const { setDeviceOnline } = await renderComponent(<ProfilePhotoEditor />);

    await setDeviceOnline(false);

    expect(screen.getByRole('button', { name: 'Change profile photo' })).toBeDisabled();
  });
});
