import { screen, type userEvent } from '@testing-library/react-native';

import { FAKE_CREDENTIALS } from '../fakeServer/areas/FakeAccountsApi';

/** Fills in and submits the Sign in screen. */
export async function submitCredentials(
  user: ReturnType<typeof userEvent.setup>,
  { email, password } = FAKE_CREDENTIALS,
): Promise<void> {
  await user.paste(await screen.findByLabelText('E-mail'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}
