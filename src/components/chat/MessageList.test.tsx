import { TestChat } from '@dev/testing/TestChat';
import { useRecyclingState } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

// Each render of a bubble calls this hook with the message's id, which makes it a render counter.
jest.mock('@shopify/flash-list', () => {
  const library = jest.requireActual('@shopify/flash-list');
  return { ...library, useRecyclingState: jest.fn(library.useRecyclingState) };
});

function getRenderedMessageIds(): unknown[] {
  return [
    ...new Set(jest.mocked(useRecyclingState).mock.calls.map(([, [messageId]]) => messageId)),
  ];
}

async function openSettledChat() {
  const chat = new TestChat();
  const firstMessage = chat.addMessage('First');
  chat.addMessages(5);
  const app = await chat.open();
  await screen.findByText('First');
  await waitFor(() => expect(chat.conversation.unreadCount).toBe(0));
  expect(getRenderedMessageIds()).toContain(firstMessage.id);
  jest.mocked(useRecyclingState).mockClear();
  return { chat, firstMessage, ...app };
}

it('renders no row for a keystroke', async () => {
  const { user } = await openSettledChat();

  await user.type(screen.getByLabelText('Message'), 'Hi');

  expect(getRenderedMessageIds()).toEqual([]);
});

it('renders only the new row for a new message', async () => {
  const { chat } = await openSettledChat();

  await act(async () => chat.addMessage('Latest'));

  await screen.findByText('Latest');
  expect(getRenderedMessageIds()).toEqual([chat.messages.at(-1)?.id]);
});

it('renders only the changed row for a reaction', async () => {
  const { chat, firstMessage } = await openSettledChat();
  const change = { emoji: '👍', userId: firstMessage.authorId, isAdded: true };

  await act(async () => chat.server.messages.setReaction(firstMessage.id, change));

  await screen.findByRole('checkbox', { name: '👍 1' });
  expect(getRenderedMessageIds()).toEqual([firstMessage.id]);
});
