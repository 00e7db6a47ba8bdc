import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function requestResetLink(server: FakeServer) {
  const { user } = await renderApp({ server, isSignedIn: false });
  await user.paste(screen.getByLabelText('E-mail'), 'nora@example.com');
  await user.press(screen.getByRole('button', { name: 'Forgot password?' }));
  await user.press(await screen.findByRole('button', { name: 'Send link' }));
}

describe('Forgot password', () => {
  it('requests a link for the address typed on Sign in', async () => {
    await requestResetLink(new FakeServer());

    expect(await screen.findByText(/If nora@example.com has an account/)).toBeOnTheScreen();
  });

  it('says whom to ask when the server sends no e-mail', async () => {
    const server = new FakeServer();
    server.http.refuseNextRequest('POST /auth/password-reset', 409, 'email_unavailable');

    await requestResetLink(server);

    expect(await screen.findByText(/Ask the person who runs it/)).toBeOnTheScreen();
  });
});
