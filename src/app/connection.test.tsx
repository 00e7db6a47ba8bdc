import { renderApp } from '@dev/testing/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

const BANNER_TEXT = /You’re offline/;

async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

describe('offline banner', () => {
  it('shows at once when the device goes offline', async () => {
    const { setDeviceOnline } = await renderApp();

    await setDeviceOnline(false);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('shows on Sign in', async () => {
    const { setDeviceOnline } = await renderApp({ isSignedIn: false });

    await setDeviceOnline(false);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('stays hidden during the first 3 seconds of a socket drop', async () => {
    const { server } = await renderApp();

    server.setReachable(false);
    await advanceTime(2_900);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('shows when the socket has been down for 3 seconds', async () => {
    const { server } = await renderApp();

    server.setReachable(false);
    await advanceTime(3_000);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('stays hidden after a socket drop in the background', async () => {
    const { server } = await renderApp();
    focusManager.setFocused(false);

    server.setReachable(false);
    await advanceTime(10_000);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('hides when the server is reachable again', async () => {
    const { server } = await renderApp();
    server.setReachable(false);
    await advanceTime(3_000);

    server.setReachable(true);
    await advanceTime(10_000);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});

describe('reconnect', () => {
  it('refetches what changed while the device was offline', async () => {
    const { server, setDeviceOnline } = await renderApp();
    await advanceTime(1_000);
    await setDeviceOnline(false);
    server.accounts.updateUser({ readLanguage: 'es' });

    await setDeviceOnline(true);

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Proyectos' })).toBeOnTheScreen());
  });
});
