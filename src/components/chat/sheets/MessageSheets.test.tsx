import { getCurrentRoute } from '@dev/testing/renderApp';
import { TestChat } from '@dev/testing/TestChat';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openActions(chat: TestChat) {
  const app = await chat.open();
  await app.user.press(await screen.findByRole('button', { name: /^Message actions/ }));
  return app;
}

describe('actions', () => {
  it('offers no Edit or Delete on the message of another member', async () => {
    const chat = new TestChat();
    chat.addMessage('Theirs');
    const { user } = await chat.open();

    await user.longPress(await screen.findByText('Theirs'));

    expect(screen.getByRole('button', { name: 'Reply' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });

  it('copies the text with names for mentions', async () => {
    const chat = new TestChat();
    chat.addMessage(`Ask <@${chat.server.accounts.executor.id}>`);
    const { user } = await openActions(chat);

    await user.press(screen.getByRole('button', { name: 'Copy text' }));

    expect(setStringAsync).toHaveBeenCalledWith('Ask @Jonas Weber');
  });

  it('opens the task editor with the message', async () => {
    const chat = new TestChat();
    const message = chat.addMessage('Order new cards');
    const { user } = await openActions(chat);

    await user.press(screen.getByRole('button', { name: 'Create task' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'TaskEditor',
      params: { sourceMessageId: message.id, sourceText: 'Order new cards' },
    });
  });

  it('edits a message', async () => {
    const chat = new TestChat();
    chat.addOwnMessage('Tuesday');
    const { user } = await openActions(chat);

    await user.press(screen.getByRole('button', { name: 'Edit' }));
    await user.paste(await screen.findByDisplayValue('Tuesday'), 'Friday');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByLabelText('Message');
    expect(screen.getByText('Friday')).toBeOnTheScreen();
    expect(screen.getByText(/^edited/)).toBeOnTheScreen();
  });

  it('keeps the typed text when an edit is refused', async () => {
    const chat = new TestChat();
    chat.addOwnMessage('Tuesday');
    chat.server.http.refuseNextRequest('PATCH /messages/:id', 409, 'message_deleted');
    const { user } = await openActions(chat);

    await user.press(screen.getByRole('button', { name: 'Edit' }));
    await user.paste(await screen.findByDisplayValue('Tuesday'), 'Friday');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('This message was deleted.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Friday')).toBeOnTheScreen();
  });

  it('deletes a message after confirmation', async () => {
    const chat = new TestChat();
    chat.addOwnMessage('Wrong chat');
    const { user } = await openActions(chat);

    await user.press(screen.getByRole('button', { name: 'Delete' }));
    await screen.findByText('Delete this message?');
    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  it('disables changes while offline', async () => {
    const chat = new TestChat();
    chat.addOwnMessage('Mine');
    const { setDeviceOnline } = await openActions(chat);

    await setDeviceOnline(false);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: '👍' })).toBeDisabled();
  });
});

describe('reactions', () => {
  function arrangeReaction() {
    const chat = new TestChat();
    const { owner } = chat.server.accounts;
    chat.addMessage('Shipped', { reactions: [{ emoji: '🎉', count: 1, userIds: [owner.id] }] });
    return chat;
  }

  it('adds a quick reaction', async () => {
    const { user } = await openActions(arrangeReaction());

    await user.press(screen.getByRole('checkbox', { name: '👍' }));

    expect(await screen.findByRole('checkbox', { name: '👍 1' })).toBeChecked();
  });

  it('toggles a reaction with one press on its chip', async () => {
    const { user } = await arrangeReaction().open();

    await user.press(await screen.findByRole('checkbox', { name: '🎉 1' }));
    await user.press(await screen.findByRole('checkbox', { name: '🎉 2', checked: true }));

    expect(await screen.findByRole('checkbox', { name: '🎉 1' })).not.toBeChecked();
  });

  it('rolls a refused reaction back', async () => {
    const chat = arrangeReaction();
    chat.server.http.refuseNextRequest('PUT /messages/:id/reactions/:emoji', 403, 'not_allowed');
    const { user } = await chat.open();

    await user.press(await screen.findByRole('checkbox', { name: '🎉 1' }));

    await screen.findByText('Not allowed');
    await waitFor(() => expect(screen.getByRole('checkbox', { name: '🎉 1' })).not.toBeChecked());
  });

  it('shows who reacted after a long press on a chip', async () => {
    const { user } = await arrangeReaction().open();

    await user.longPress(await screen.findByRole('checkbox', { name: '🎉 1' }));

    expect(screen.getByRole('heading', { name: 'Reactions' })).toBeOnTheScreen();
    expect(screen.getByText('Olena Melnyk')).toBeOnTheScreen();
  });
});
