import { FAKE_CREDENTIALS } from '@dev/fakeServer/areas/FakeAccountsApi';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

async function submitPasswords(currentPassword: string, newPassword: string) {
  const { user } = await renderApp({ route: { name: 'ChangePassword' } });
  await user.paste(await screen.findByLabelText('Current password'), currentPassword);
  await user.paste(screen.getByLabelText('New password'), newPassword);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

describe('Change password', () => {
  it('closes after the change', async () => {
    await submitPasswords(FAKE_CREDENTIALS.password, 'a brand new password');

    await screen.findByText('Password changed');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Inbox'));
  });

  it('reports a wrong current password', async () => {
    await submitPasswords('incorrect', 'a brand new password');

    expect(await screen.findByText('This isn’t your current password.')).toBeOnTheScreen();
  });

  it('reports a short new password', async () => {
    await submitPasswords(FAKE_CREDENTIALS.password, 'short');

    expect(await screen.findByText(/This password is too short/)).toBeOnTheScreen();
  });
});
