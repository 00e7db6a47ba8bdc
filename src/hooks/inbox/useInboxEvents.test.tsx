import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Conversation } from '@/services/conversations.service';

function findRow(labelStart: string) {
  return screen.findByRole('button', { name: new RegExp(`^${labelStart}`) });
}

async function renderInbox(fields: Partial<Conversation> = {}) {
  const server = new FakeServer();
  const conversation = server.conversations.addConversation(fields);
  server.conversations.addConversation({ title: 'Lunch' });
  await renderApp({ server });
  await findRow(conversation.title);

  function receiveMessage(originalText: string, authorId = server.accounts.executor.id) {
    const conversationId = conversation.id;
    return act(async () => server.messages.addMessage({ conversationId, originalText, authorId }));
  }
  return { server, conversation, receiveMessage };
}

describe('Inbox events', () => {
  it('shows a new message as the preview, with an unread count', async () => {
    const { receiveMessage } = await renderInbox();

    await receiveMessage('Ready?');

    expect(await findRow('Design crew, 1 unread, Jonas: Ready')).toBeOnTheScreen();
  });

  it('raises the tab badge for a new message', async () => {
    const { receiveMessage } = await renderInbox();

    await receiveMessage('Ready?');

    expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  it("does not count the user's own message", async () => {
    const { server, receiveMessage } = await renderInbox();

    await receiveMessage('Ready', server.accounts.user.id);

    expect(await findRow('Design crew, You: Ready')).toBeOnTheScreen();
  });

  it('counts a repeated event once', async () => {
    const { server, receiveMessage } = await renderInbox();
    const message = await receiveMessage('First');

    await act(async () => server.socket.emitEvent('message.created', message));
    await receiveMessage('Second');

    expect(await findRow('Design crew, 2 unread, Jonas: Second')).toBeOnTheScreen();
  });

  it('takes the count from the server after missed messages', async () => {
    const { conversation, receiveMessage } = await renderInbox();
    Object.assign(conversation, { lastSequenceNumber: 4, unreadCount: 4 });

    await receiveMessage('Ready?');

    expect(await findRow('Design crew, 5 unread')).toBeOnTheScreen();
  });

  it('replaces the preview with its translation', async () => {
    const { server, receiveMessage } = await renderInbox();
    const message = await receiveMessage('Guten Morgen');

    await act(async () =>
      server.messages.updateMessage(message.id, { displayText: 'Good morning' }),
    );

    expect(await findRow('Design crew, 1 unread, Jonas: Good morning')).toBeOnTheScreen();
  });

  it('takes the count from the server after a deletion', async () => {
    const { server, conversation, receiveMessage } = await renderInbox();
    const message = await receiveMessage('Wrong chat');
    await findRow('Design crew, 1 unread');
    conversation.unreadCount = 0;

    await act(async () =>
      server.messages.updateMessage(message.id, { deletedAt: message.createdAt }),
    );

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it('clears the count when another phone reads the conversation', async () => {
    const { server, conversation } = await renderInbox({ unreadCount: 3 });

    await act(async () =>
      server.conversations.updateConversation(conversation.id, { unreadCount: 0 }),
    );

    expect(await findRow('Design crew, No messages yet')).toBeOnTheScreen();
  });

  it('adds the row of a conversation that the user joins', async () => {
    const { server } = await renderInbox();
    const group = server.conversations.addConversation({ title: 'Launch team' });

    await act(async () => server.socket.emitEvent('conversation.updated', group));

    expect(await findRow('Launch team')).toBeOnTheScreen();
  });

  it('removes the thread of a task that the user unfollows', async () => {
    const { server, conversation } = await renderInbox({ kind: 'task', title: 'Fix login' });

    await act(async () =>
      server.conversations.updateConversation(conversation.id, { isMember: false }),
    );

    await waitFor(() => expect(screen.queryByText('Fix login')).not.toBeOnTheScreen());
  });

  it('renders only the row that an event changed', async () => {
    const { receiveMessage } = await renderInbox();
    const otherRowProps = screen.getByText('Lunch').props;

    await receiveMessage('Ready?');

    await findRow('Design crew, 1 unread');
    expect(screen.getByText('Lunch').props).toBe(otherRowProps);
  });
});
