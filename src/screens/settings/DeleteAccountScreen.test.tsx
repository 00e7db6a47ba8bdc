import { FAKE_CREDENTIALS } from '@dev/fakeServer/areas/FakeAccountsApi';
import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

describe('Delete account', () => {
  it('returns to Sign in after the deletion', async () => {
    const { user } = await renderApp({ route: { name: 'DeleteAccount' } });
    await user.paste(
      await screen.findByLabelText('Enter your password to confirm'),
      FAKE_CREDENTIALS.password,
    );

    await user.press(screen.getByRole('button', { name: 'Delete my account' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('tells the only owner to name another one', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.accounts.otherMembers = [server.accounts.executor];

    await renderApp({ server, route: { name: 'DeleteAccount' } });

    expect(await screen.findByText(/A workspace needs an owner/)).toBeOnTheScreen();
  });
});
