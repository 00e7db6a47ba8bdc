import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccountStore } from '@/contexts/accountStore';
import { useThemePreference } from '@/contexts/themePreference';

const useNoteStore = createAccountStore('note', { text: '' });

async function endSession(server: FakeServer): Promise<void> {
  await act(async () => server.socket.emitEvent('session.ended', {}));
}

describe('session', () => {
  it('is restored while the server is unreachable', async () => {
    const server = new FakeServer();
    server.setReachable(false);

    await renderApp({ server });

    expect(getCurrentRoute()?.name).toBe('Inbox');
  });

  it('opens Create workspace for an account without one', async () => {
    await renderApp({ role: null });

    expect(getCurrentRoute()?.name).toBe('CreateWorkspace');
  });

  it('returns to Sign in after a 401', async () => {
    const server = new FakeServer();
    server.http.refuseNextRequest('GET /me', 401, 'unauthorized');

    await renderApp({ server });

    expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
  });

  it('returns to Sign in when the socket handshake is unauthorized', async () => {
    const { server } = await renderApp();
    server.accounts.isSessionActive = false;

    await act(async () => server.socket.dropConnection());

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('leaves no account data in storage when it ends', async () => {
    const { server } = await renderApp();
    useNoteStore.setState({ text: 'Draft' });

    await endSession(server);

    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toEqual(['device.endpointId']),
    );
  });

  it('resets account stores when it ends', async () => {
    const { server } = await renderApp();
    useNoteStore.setState({ text: 'Draft' });

    await endSession(server);

    expect(useNoteStore.getState().text).toBe('');
  });

  it('clears cached files when it ends', async () => {
    const { server, deviceAdapters } = await renderApp();

    await endSession(server);

    expect(deviceAdapters.fileCache.clearCount).toBe(1);
  });

  it('keeps account stores across a restart', async () => {
    const { restartApp } = await renderApp();
    useNoteStore.setState({ text: 'Draft' });

    await restartApp();

    expect(useNoteStore.getState().text).toBe('Draft');
  });

  it('follows the reading language', async () => {
    const { server } = await renderApp();

    await act(async () => server.accounts.updateUser({ readLanguage: 'de' }));

    expect(await screen.findByRole('tab', { name: 'Projekte' })).toBeOnTheScreen();
  });

  it("sends the device's time zone when the stored one differs", async () => {
    const server = new FakeServer();
    server.accounts.updateUser({ timeZone: 'Europe/Kyiv' });

    await renderApp({ server });

    await waitFor(() => expect(server.accounts.user.timeZone).toBe('UTC'));
  });
});

describe('theme', () => {
  it("applies to the system's dialogs", async () => {
    const { deviceAdapters } = await renderApp();

    await act(async () => useThemePreference.getState().setThemePreference('dark'));

    expect(deviceAdapters.systemAppearance.colorScheme).toBe('dark');
  });
});
