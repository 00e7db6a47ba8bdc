import { FAKE_CREDENTIALS, FAKE_TOKEN } from '@dev/fakeServer/areas/FakeAccountsApi';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { submitCredentials } from '@dev/testing/submitCredentials';
import { screen } from '@testing-library/react-native';

describe('Sign in', () => {
  it('opens the Inbox after a successful sign-in', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await submitCredentials(user);

    expect(await screen.findByRole('tab', { name: 'Inbox', selected: true })).toBeOnTheScreen();
  });

  it('stores the token', async () => {
    const { user, deviceAdapters } = await renderApp({ isSignedIn: false });

    await submitCredentials(user);

    await screen.findByRole('tab', { name: 'Inbox' });
    expect(await deviceAdapters.tokenStorage.readToken()).toBe(FAKE_TOKEN);
  });

  it('reports wrong credentials', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await submitCredentials(user, { ...FAKE_CREDENTIALS, password: 'incorrect' });

    expect(await screen.findByText(/Wrong credentials/)).toBeOnTheScreen();
  });

  it('names each empty field', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('shows a field error from the server', async () => {
    const { user, server } = await renderApp({ isSignedIn: false });
    server.http.refuseNextRequest('POST /auth/login', 422, 'validation_failed', {
      password: 'string_too_long',
    });

    await submitCredentials(user);

    expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  });

  it('signs in with Retry after "No connection"', async () => {
    const { user, server } = await renderApp({ isSignedIn: false });
    server.http.dropNextRequest('POST /auth/login');
    await submitCredentials(user);
    await screen.findByText('No connection');

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it('signs in at a changed server address', async () => {
    const { user, server } = await renderApp({ isSignedIn: false });
    await user.press(screen.getByRole('button', { name: 'Change server address' }));
    await user.paste(screen.getByLabelText('Server address'), 'Other.example.com/');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await submitCredentials(user);

    await screen.findByRole('tab', { name: 'Inbox' });
    expect(server.http.getRequests('POST /auth/login')).toMatchObject([
      { serverUrl: 'https://other.example.com' },
    ]);
  });

  it('asks for the server address when the build has none', async () => {
    const { user } = await renderApp({ isSignedIn: false, defaultServerUrl: '' });

    await submitCredentials(user);

    expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
  });

  it('fills in the e-mail address from a link', async () => {
    await renderApp({
      isSignedIn: false,
      initialUrl: 'crewline://sign-in?email=a%2Bb%40example.com',
    });

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('a+b@example.com');
  });

  it('warns when a link changes the server address', async () => {
    await renderApp({
      isSignedIn: false,
      initialUrl: 'crewline://sign-in?serverUrl=https%3A%2F%2Fother.example.com',
    });

    expect(await screen.findByText(/signs you in to other\.example\.com/)).toBeOnTheScreen();
  });

  it('passes the typed address to Forgot password', async () => {
    const { user } = await renderApp({ isSignedIn: false });
    await user.paste(screen.getByLabelText('E-mail'), 'nadia@example.com');

    await user.press(screen.getByRole('button', { name: 'Forgot password?' }));

    expect(getCurrentRoute()).toEqual({
      name: 'ForgotPassword',
      params: { email: 'nadia@example.com' },
    });
  });
});
