import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { renderComponent } from '@dev/testing/renderApp';

import { isConversationOpen, useNotificationSuppression } from './useNotificationSuppression';

function OpenConversation(): null {
  useNotificationSuppression('conversation-1');
  return null;
}

afterEach(() => focusManager.setFocused(undefined));

it('reports only the focused conversation as open', async () => {
  await renderComponent(<OpenConversation />);

  expect(['conversation-1', 'conversation-2'].map(isConversationOpen)).toEqual([true, false]);
});

it('reports no open conversation while the app is in the background', async () => {
  await renderComponent(<OpenConversation />);

  await act(async () => focusManager.setFocused(false));

  expect(isConversationOpen('conversation-1')).toBe(false);
});

it('clears the conversation’s notifications on the return to the foreground', async () => {
  const { notificationDisplay } = (await renderComponent(<OpenConversation />)).deviceAdapters;
  await act(async () => focusManager.setFocused(false));
  await notificationDisplay.displayNotification({
    id: 'message-1',
    conversationId: 'conversation-1',
    channelId: 'message',
    title: 'Design crew',
    body: 'Lunch?',
    url: 'crewline://conversations/conversation-1',
    createdAt: '2027-06-14T12:00:00Z',
  });

  await act(async () => focusManager.setFocused(true));

  expect(notificationDisplay.displayedNotifications).toEqual([]);
});
