import { FAKE_CREDENTIALS } from '@dev/fakeServer/areas/FakeAccountsApi';
import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

describe('Delete account', () => {
  it('confirms the deletion on Sign in', async () => {
    const { user } = await renderApp({ route: { name: 'DeleteAccount' } });
    await user.paste(
      await screen.findByLabelText('Enter your password to confirm'),
      FAKE_CREDENTIALS.password,
    );

    await user.press(screen.getByRole('button', { name: 'Delete my account' }));

    expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
  });

  it('tells the only owner to name another one', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.accounts.otherMembers = [server.accounts.executor];

    await renderApp({ server, route: { name: 'DeleteAccount' } });

    expect(await screen.findByText(/A workspace needs an owner/)).toBeOnTheScreen();
  });
});
