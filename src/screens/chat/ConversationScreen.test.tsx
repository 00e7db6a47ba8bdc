import { getCurrentRoute, navigateTo } from '@dev/testing/renderApp';
import { TestChat } from '@dev/testing/TestChat';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

function getShownNotes(): string[] {
  return screen
    .getAllByText(/^Note \d+/)
    .map((element) => [element.props.children].flat().join(''));
}

async function waitForStoredText(text: string): Promise<void> {
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      text,
    ),
  );
}

describe('history', () => {
  it('invites the first message', async () => {
    await new TestChat().open();

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('names the author once in a run', async () => {
    const chat = new TestChat();
    chat.addMessages(3);

    await chat.open();

    await screen.findByText('Note 1');
    expect(screen.getAllByText('Olena Melnyk')).toHaveLength(1);
  });

  it('starts each day with its date', async () => {
    const chat = new TestChat();
    chat.addMessage('Earlier', { createdAt: new Date(Date.now() - 86_400_000).toISOString() });
    chat.addMessage('Later');

    await chat.open();

    expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('words an activity entry', async () => {
    const chat = new TestChat({ kind: 'task' });
    chat.addMessage('', { activity: { kind: 'status', status: 'in_progress' } });

    await chat.open();

    expect(await screen.findByText('Olena moved this to In progress')).toBeOnTheScreen();
  });

  it('switches a translated message to its original', async () => {
    const chat = new TestChat();
    chat.addMessage('Hallo', { displayText: 'Hello', translationStatus: 'translated' });
    const { user } = await chat.open();

    await user.press(await screen.findByRole('button', { name: 'Show original' }));

    expect(screen.getByText('Hallo')).toBeOnTheScreen();
  });

  it('opens at the first unread message', async () => {
    const chat = new TestChat();
    chat.addMessages(100);
    chat.markAllRead();
    chat.addMessages(200);

    await chat.open();

    expect(await screen.findByRole('heading', { name: 'New messages' })).toBeOnTheScreen();
    expect(screen.getByText('Note 101')).toBeOnTheScreen();
  });

  it('opens at the first message that arrived while the app was disconnected', async () => {
    const chat = new TestChat();
    const { user, setDeviceOnline } = await chat.open();
    await user.press(await screen.findByRole('button', { name: 'Back' }));
    await setDeviceOnline(false);
    chat.addMessages(2);
    await setDeviceOnline(true);

    await user.press(await screen.findByRole('button', { name: /^Design crew, 2 unread/ }));

    expect(await screen.findByRole('heading', { name: 'New messages' })).toBeOnTheScreen();
  });

  it('jumps from an old message to the latest', async () => {
    const chat = new TestChat();
    chat.addMessages(300);
    const { user } = await chat.open();

    await user.press(await screen.findByRole('button', { name: 'Jump to latest' }));

    expect(await screen.findByText('Note 300')).toBeOnTheScreen();
  });

  it('mounts few rows of 10,000 messages, around the highlighted one', async () => {
    const chat = new TestChat();
    const messages = chat.addMessages(10_000);
    chat.markAllRead();

    await chat.open(messages[4_999]?.id);

    expect(await screen.findByText('Note 5000')).toBeOnTheScreen();
    expect(screen.getByTestId('message-highlight')).toBeOnTheScreen();
    expect(screen.getAllByTestId('message-row').length).toBeLessThan(50);
  });

  it('stays readable after a restart without a network', async () => {
    const chat = new TestChat();
    chat.addMessages(1);
    const { setDeviceOnline, restartApp } = await chat.open();
    await screen.findByText('Note 1');
    await waitForStoredText('Note 1');

    await setDeviceOnline(false);
    await restartApp();
    await navigateTo({ name: 'Conversation', params: { conversationId: chat.conversation.id } });

    expect(await screen.findByText('Note 1')).toBeOnTheScreen();
  });

  it('says so when the conversation is taken away', async () => {
    const chat = new TestChat();
    chat.addMessages(1);
    await chat.open();
    await screen.findByText('Note 1');

    await act(async () => chat.server.conversations.removeConversation(chat.conversation.id));

    expect(await screen.findByText(/no longer available/i)).toBeOnTheScreen();
  });
});

describe('events', () => {
  it('shows each message once after a reconnect, with one that arrives during the refetch', async () => {
    const chat = new TestChat();
    const edited = chat.addMessage('Draft');
    const { setDeviceOnline } = await chat.open();
    await screen.findByText('Draft');
    await setDeviceOnline(false);
    chat.addMessages(2);
    chat.server.messages.updateMessage(edited.id, { displayText: 'Note 1' });

    // The response is built before the last message and arrives after its event.
    chat.server.messages.onNextPageBuilt = () => chat.addMessages(1);
    await setDeviceOnline(true);

    await screen.findByText('Note 2');
    expect(getShownNotes().sort()).toEqual(['Note 1', 'Note 2', 'Note 3', 'Note 4']);
  });

  it('ignores an update that is older than the shown message', async () => {
    const chat = new TestChat();
    const message = chat.addMessage('Current');
    await chat.open();
    await screen.findByText('Current');

    const outdated = { ...message, displayText: 'Outdated', updatedAt: '2020-01-01T00:00:00Z' };
    await act(async () => chat.server.socket.emitEvent('message.updated', outdated));
    await act(async () => chat.addMessage('Marker'));

    await screen.findByText('Marker');
    expect(screen.getByText('Current')).toBeOnTheScreen();
  });

  it('shows who is typing until their message arrives', async () => {
    const chat = new TestChat();
    await chat.open();
    await screen.findByText('No messages yet');
    const notice = {
      conversationId: chat.conversation.id,
      parentId: null,
      userId: chat.server.accounts.owner.id,
    };

    await act(async () => chat.server.socket.emitEvent('typing.started', notice));
    expect(screen.getByText('Olena is typing…')).toBeOnTheScreen();

    await act(async () => chat.addMessage('Done'));
    expect(screen.queryByText('Olena is typing…')).not.toBeOnTheScreen();
  });
});

describe('read position', () => {
  it('passes the replies when the bottom is reached', async () => {
    const chat = new TestChat();
    chat.addMessage('Reply', { parentId: chat.addMessage('Parent').id });

    await chat.open();

    await waitFor(() => expect(chat.conversation.lastReadSequenceNumber).toBe(2));
  });

  it('stops at the last visible message of a long backlog', async () => {
    const chat = new TestChat();
    chat.addMessages(300);

    await chat.open();

    await waitFor(() => expect(chat.conversation.lastReadSequenceNumber).toBeGreaterThan(0));
    expect(chat.conversation.lastReadSequenceNumber).toBeLessThan(50);
  });
});

describe('header', () => {
  it('opens the chat details', async () => {
    const { user } = await new TestChat().open();

    await user.press(await screen.findByRole('button', { name: 'Design crew, 3 members' }));

    expect(getCurrentRoute()?.name).toBe('ConversationInfo');
  });
});
