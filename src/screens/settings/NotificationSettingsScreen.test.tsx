import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeDeviceAdapters } from '@dev/device/fakeDeviceAdapters';
import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderComponent } from '@dev/testing/renderApp';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function renderSettings(options: Parameters<typeof renderComponent>[1] = {}) {
  const app = await renderComponent(<NotificationSettingsScreen />, options);
  await screen.findByRole('switch', { name: 'Push' });
  return { ...app, listChanges: () => app.server.http.getRequests('PATCH /prefs').map(getBody) };
}

function getBody({ body }: { body: unknown }): unknown {
  return body;
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

function createServerWithQuietHours(): FakeServer {
  const server = new FakeServer();
  server.notifications.preferences.quietHours.enabled = true;
  return server;
}

it.each([
  ['E-mail', { channels: { email: false } }],
  ['Due soon', { topics: { due_soon: false } }],
  ['Pause every day', { quietHours: { enabled: true } }],
])('saves only the switch “%s”', async (name, expectedChanges) => {
  const { user, listChanges } = await renderSettings();

  await user.press(getSwitch(name));

  await waitFor(() => expect(listChanges()).toEqual([expectedChanges]));
});

it('adds a channel to one topic', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('checkbox', { name: 'Status changes, E-mail' }));

  await screen.findByRole('checkbox', { name: 'Status changes, E-mail', checked: true });
  expect(screen.getByRole('checkbox', { name: 'New messages, E-mail' })).not.toBeChecked();
});

it('switches back after a failed save', async () => {
  const { user, server } = await renderSettings();
  server.http.refuseNextRequest('PATCH /prefs', 403, 'not_allowed');

  await user.press(getSwitch('E-mail'));

  await screen.findByRole('alert');
  expect(await screen.findByRole('switch', { name: 'E-mail', checked: true })).toBeOnTheScreen();
});

it('disables the switches while offline', async () => {
  const { setDeviceOnline } = await renderSettings();

  await setDeviceOnline(false);

  expect(getSwitch('Push')).toBeDisabled();
});

it('shows a channel without server settings as unavailable', async () => {
  const server = new FakeServer();
  server.notifications.preferences.availableChannels = ['push', 'telegram'];

  await renderSettings({ server });

  expect(screen.queryByRole('switch', { name: 'E-mail' })).toBeNull();
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

it('points to the system settings when the permission is denied', async () => {
  const deviceAdapters = createFakeDeviceAdapters();
  deviceAdapters.notificationDisplay.permission = 'denied';
  const { user } = await renderSettings({ deviceAdapters });

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(deviceAdapters.notificationDisplay.openSettingsCount).toBe(1);
});

describe('quiet hours', () => {
  it('saves a new start', async () => {
    const { user, listChanges } = await renderSettings({ server: createServerWithQuietHours() });

    await user.press(screen.getByRole('button', { name: 'From, 22:00' }));
    await user.press(screen.getByRole('button', { name: 'Hour 20' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(listChanges()).toEqual([{ quietHours: { start: '20:00' } }]));
  });

  it('refuses a start that equals the end', async () => {
    const { user } = await renderSettings({ server: createServerWithQuietHours() });

    await user.press(screen.getByRole('button', { name: 'From, 22:00' }));
    await user.press(screen.getByRole('button', { name: 'Hour 07' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(/can’t start and end at the same time/)).toBeOnTheScreen();
  });
});

describe('Telegram', () => {
  it('opens the bot with the link code', async () => {
    const { user, server } = await renderSettings();
    await user.press(getSwitch('Telegram'));
    await screen.findByText('K7M2QX9D');

    await user.press(screen.getByRole('button', { name: 'Open Telegram' }));

    expect(Linking.openURL).toHaveBeenCalledWith(server.notifications.telegramLink.botUrl);
  });

  it('turns to Connected when the bot has received the code', async () => {
    const { user, server } = await renderSettings();
    await user.press(getSwitch('Telegram'));
    await screen.findByText('K7M2QX9D');

    await act(async () => server.notifications.setTelegramConnected(true));

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('offers a new code when the code has expired', async () => {
    const { user, server } = await renderSettings();
    server.notifications.telegramLink.expiresInSeconds = 0;

    await user.press(getSwitch('Telegram'));

    expect(await screen.findByRole('button', { name: 'Get a new code' })).toBeOnTheScreen();
  });

  it('retries a failed request for a code', async () => {
    const { user, server } = await renderSettings();
    server.http.dropNextRequest('POST /telegram/code');
    await user.press(getSwitch('Telegram'));

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('K7M2QX9D')).toBeOnTheScreen();
  });

  it('disconnects after a confirmation', async () => {
    const server = new FakeServer();
    server.notifications.preferences.isTelegramConnected = true;
    const { user } = await renderSettings({ server });

    await user.press(screen.getByRole('button', { name: 'Disconnect Telegram' }));
    await user.press(screen.getByRole('button', { name: 'Disconnect' }));

    await waitFor(() => expect(server.notifications.preferences.isTelegramConnected).toBe(false));
  });
});
