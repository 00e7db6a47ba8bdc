import { getCurrentRoute } from '@dev/testing/renderApp';
import { submitMessage, TestChat } from '@dev/testing/TestChat';
import { screen, waitFor } from '@testing-library/react-native';

function arrangeThread() {
  const chat = new TestChat();
  const parent = chat.addMessage('Which font?');
  const reply = chat.addMessage('Inter', { parentId: parent.id });
  return { chat, parent, reply };
}

it('shows the parent with its replies', async () => {
  const { user } = await arrangeThread().chat.open();

  await user.press(await screen.findByRole('button', { name: /^1 reply/ }));

  expect(await screen.findByText('Inter')).toBeOnTheScreen();
  expect(await screen.findByText('Which font?')).toBeOnTheScreen();
});

it('counts a sent reply', async () => {
  const { user } = await arrangeThread().chat.open();
  await user.press(await screen.findByRole('button', { name: /^1 reply/ }));

  await submitMessage(user, 'Agreed', 'Reply');

  expect(await screen.findByRole('heading', { name: '2 replies' })).toBeOnTheScreen();
});

it('marks a parent with new replies until its thread is opened', async () => {
  const { user } = await arrangeThread().chat.open();

  await user.press(await screen.findByRole('button', { name: '1 reply, New' }));
  await screen.findByText('Inter');
  await waitFor(() =>
    expect(screen.queryByText('New', { includeHiddenElements: true })).toBeNull(),
  );
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: '1 reply' })).toBeOnTheScreen();
});

it('opens a linked reply in its thread', async () => {
  const { chat, parent, reply } = arrangeThread();

  await chat.open(reply.id);

  expect(await screen.findByText('Inter')).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({
    name: 'ReplyThread',
    params: { parentId: parent.id, messageId: reply.id },
  });
});

it('keeps the replies of a deleted parent', async () => {
  const { chat, parent, reply } = arrangeThread();
  chat.server.messages.updateMessage(parent.id, { deletedAt: parent.createdAt });

  await chat.open(reply.id);

  expect(await screen.findByText('Inter')).toBeOnTheScreen();
  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});
