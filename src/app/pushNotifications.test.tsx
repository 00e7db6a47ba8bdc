import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceAdapters, type FakeDeviceAdapters } from '@dev/device/fakeDeviceAdapters';
import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';

import type { LocalNotification } from '@/device/notificationDisplay';

const CONVERSATION_ID = 'conversation-1';
const MENTION: LocalNotification = {
  id: 'message-1',
  conversationId: CONVERSATION_ID,
  channelId: 'mention',
  title: 'Jonas Weber mentioned you in “Design crew”',
  body: '@Nadia Haddad please check',
  url: `crewline://conversations/${CONVERSATION_ID}?messageId=message-1`,
  createdAt: '2027-06-14T12:00:00Z',
};
const MENTION_ROUTE = {
  name: 'Conversation',
  params: { conversationId: CONVERSATION_ID, messageId: 'message-1' },
};

async function fireMention({ pushGateway }: FakeDeviceAdapters): Promise<void> {
  await act(async () => pushGateway.fireNotification(MENTION));
}

function createUnaskedDevice(): FakeDeviceAdapters {
  const deviceAdapters = createFakeDeviceAdapters();
  deviceAdapters.notificationDisplay.permission = 'undetermined';
  return deviceAdapters;
}

it('sends the gateway’s token to the server', async () => {
  const { server, deviceAdapters } = await renderApp();

  await waitFor(() =>
    expect(server.http.getRequests('POST /devices')[0]?.body).toMatchObject({
      token: deviceAdapters.pushGateway.token,
    }),
  );
});

it('displays a notification', async () => {
  const { deviceAdapters } = await renderApp();

  await fireMention(deviceAdapters);

  expect(deviceAdapters.notificationDisplay.displayedNotifications).toEqual([MENTION]);
});

it('opens the message of a tapped notification', async () => {
  const { deviceAdapters } = await renderApp();
  await fireMention(deviceAdapters);

  await act(async () => deviceAdapters.notificationDisplay.tapNotification(MENTION.id));

  expect(getCurrentRoute()).toEqual(MENTION_ROUTE);
});

it('opens the message of the tap that started the app', async () => {
  const deviceAdapters = createFakeDeviceAdapters();
  await deviceAdapters.notificationDisplay.displayNotification(MENTION);
  deviceAdapters.notificationDisplay.tapNotification(MENTION.id);

  await renderApp({ deviceAdapters });

  await waitFor(() => expect(getCurrentRoute()).toEqual(MENTION_ROUTE));
});

it('cancels the notifications of a conversation that the user loses', async () => {
  const { server, deviceAdapters } = await renderApp();
  await fireMention(deviceAdapters);

  await act(async () => server.socket.emitEvent('conversation.removed', { id: CONVERSATION_ID }));

  expect(deviceAdapters.notificationDisplay.displayedNotifications).toEqual([]);
});

it('shows the number of unread conversations on the app icon', async () => {
  const server = new FakeServer();
  server.conversations.addConversation({ unreadCount: 3 });
  server.conversations.addConversation({ unreadCount: 1 });

  const { deviceAdapters } = await renderApp({ server });

  await waitFor(() => expect(deviceAdapters.notificationDisplay.badgeCount).toBe(2));
});

describe('permission', () => {
  it('is requested after the user has accepted the reason', async () => {
    const { user, deviceAdapters } = await renderApp({ deviceAdapters: createUnaskedDevice() });

    await user.press(await screen.findByRole('button', { name: 'Allow notifications' }));

    expect(deviceAdapters.notificationDisplay.permission).toBe('granted');
  });

  it('is not requested after “Not now”', async () => {
    const { user, deviceAdapters } = await renderApp({ deviceAdapters: createUnaskedDevice() });

    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(deviceAdapters.notificationDisplay.permission).toBe('undetermined');
  });

  it('is not explained again on the next launch', async () => {
    const { user, restartApp } = await renderApp({ deviceAdapters: createUnaskedDevice() });
    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    await restartApp();
    await screen.findByRole('heading', { name: 'Inbox' });

    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });
});
