import notifee, {
  AuthorizationStatus,
  EventType,
  type DisplayedNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { mockAndroid, mockIos } from '@dev/device/testing/mockPlatform';

import type { LocalNotification, NotificationDisplay } from '../notificationDisplay';
import { createNativeNotificationDisplay } from './nativeNotificationDisplay';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const mockedNotifee = jest.mocked(notifee);
const mention: LocalNotification = {
  id: 'notification-1',
  conversationId: 'conversation-1',
  channelId: 'mention',
  title: 'Lena',
  body: 'Please check',
  url: 'crewline://conversations/conversation-1',
  createdAt: '2027-06-15T09:00:00Z',
};

let display: NotificationDisplay;

function mockAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  mockedNotifee.getNotificationSettings.mockResolvedValue(settings);
  mockedNotifee.requestPermission.mockResolvedValue(settings);
}

/** Returns the payloads that notifee received. */
async function displayMention(overrides?: Partial<LocalNotification>) {
  mockedNotifee.displayNotification.mockClear();
  await display.displayNotification({ ...mention, ...overrides }, '#F16706');
  return mockedNotifee.displayNotification.mock.calls.map(([payload]) => payload);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  mockIos();
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
  display = createNativeNotificationDisplay();
});

describe('permission', () => {
  it.each([
    ['granted', AuthorizationStatus.AUTHORIZED],
    ['granted', AuthorizationStatus.PROVISIONAL],
    ['denied', AuthorizationStatus.DENIED],
    ['undetermined', AuthorizationStatus.NOT_DETERMINED],
  ])('is %s for iOS status %d', async (expectedPermission, status) => {
    mockAuthorizationStatus(status);

    expect(await display.getPermission()).toBe(expectedPermission);
  });

  it('is undetermined on Android 13 before the first prompt', async () => {
    mockAndroid(33);
    mockAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await display.getPermission()).toBe('undetermined');
  });

  it('is denied on Android 13 after the prompt is refused', async () => {
    mockAndroid(33);
    mockAuthorizationStatus(AuthorizationStatus.DENIED);

    await display.requestPermission();

    expect(await display.getPermission()).toBe('denied');
  });

  it('is denied on Android 12, which has no prompt', async () => {
    mockAndroid(32);
    mockAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await display.getPermission()).toBe('denied');
  });

  it('opens the app settings on iOS', async () => {
    const openSettingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await display.openSettings();

    expect(openSettingsSpy).toHaveBeenCalled();
  });
});

describe('display', () => {
  it('groups by thread on iOS', async () => {
    expect(await displayMention()).toMatchObject([
      { id: 'notification-1', ios: { threadId: 'conversation-1' } },
    ]);
  });

  it('groups under a summary on Android', async () => {
    mockAndroid();

    expect(await displayMention()).toMatchObject([
      { id: 'notification-1', android: { groupId: 'conversation-1' } },
      { android: { groupId: 'conversation-1', groupSummary: true } },
    ]);
  });

  it('adds no summary without a conversation', async () => {
    mockAndroid();

    expect(await displayMention({ conversationId: null })).toHaveLength(1);
  });

  it.each([
    ['iOS', mockIos, 'logo_final <v2> & *neu'],
    ['Android', mockAndroid, 'logo_final &lt;v2&gt; &amp; *neu'],
  ])('shows markup as text on %s', async (_platformName, mockPlatform, expectedTitle) => {
    mockPlatform();

    const [payload] = await displayMention({ title: 'logo_final <v2> & *neu' });

    expect(payload?.title).toBe(expectedTitle);
  });

  it('cancels only the notifications of one conversation', async () => {
    mockAndroid();
    const payloads = [
      ...(await displayMention()),
      ...(await displayMention({ id: 'notification-2', conversationId: 'conversation-2' })),
    ];
    mockedNotifee.getDisplayedNotifications.mockResolvedValue(
      payloads.map(
        (notification) => ({ id: notification.id, notification }) as DisplayedNotification,
      ),
    );

    await display.cancelConversationNotifications('conversation-1');

    expect(mockedNotifee.cancelDisplayedNotification.mock.calls).toEqual([
      ['notification-1'],
      ['conversation:conversation-1'],
    ]);
  });

  it.each([
    [['notification-1'], ['notification-1', 'conversation:conversation-1']],
    [['notification-1', 'notification-2'], ['notification-1']],
  ])('cancels the summary only with the last of %j', async (displayedIds, expectedIds) => {
    const notification = { data: { conversationId: 'conversation-1' } };
    mockedNotifee.getDisplayedNotifications.mockResolvedValue(
      [...displayedIds, 'conversation:conversation-1'].map(
        (id) => ({ id, notification }) as unknown as DisplayedNotification,
      ),
    );

    await display.cancelNotification('notification-1');

    expect(mockedNotifee.cancelDisplayedNotification.mock.calls.flat()).toEqual(expectedIds);
  });
});

describe('taps', () => {
  const handler = jest.fn();

  async function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
    const [notification] = await displayMention();
    await mockedNotifee[source].mock.lastCall?.[0]({ type, detail: { notification } });
  }

  async function mockInitialNotification() {
    const [notification = {}] = await displayMention();
    mockedNotifee.getInitialNotification.mockResolvedValue({
      notification,
      pressAction: { id: 'default' },
    });
  }

  async function subscribeHandler() {
    display.onNotificationTap(handler);
    await mockedNotifee.getInitialNotification.mock.results[0]?.value;
  }

  beforeEach(() => display.registerTapHandlers());

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports the deep link of a tap from %s',
    async (source) => {
      await subscribeHandler();

      await emitEvent(source, EventType.PRESS);

      expect(handler.mock.calls).toEqual([[mention.url]]);
    },
  );

  it('ignores a dismissal', async () => {
    await subscribeHandler();

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });

  it('holds a tap until a handler subscribes', async () => {
    await emitEvent('onBackgroundEvent', EventType.PRESS);

    await subscribeHandler();

    expect(handler.mock.calls).toEqual([[mention.url]]);
  });

  it('reports the tap that launched the app', async () => {
    await mockInitialNotification();

    await subscribeHandler();

    expect(handler.mock.calls).toEqual([[mention.url]]);
  });

  it('reports a launch tap once when it also arrives as an event', async () => {
    await mockInitialNotification();
    await emitEvent('onBackgroundEvent', EventType.PRESS);

    await subscribeHandler();

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
