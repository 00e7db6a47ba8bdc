import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function renderSearch(server: FakeServer, text: string) {
  const app = await renderApp({ server });
  await app.user.paste(screen.getByRole('searchbox'), text);
  return app;
}

describe('Search', () => {
  it('groups the results by kind', async () => {
    const server = new FakeServer();
    server.search.addRow({ kind: 'task', title: 'Fix login', projectName: 'Website' });
    server.search.addRow({ kind: 'wiki_page', title: 'Login rules' });

    await renderSearch(server, 'log');

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Wiki' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Messages' })).not.toBeOnTheScreen();
  });

  it('highlights the matching word', async () => {
    const server = new FakeServer();
    server.search.addRow({ kind: 'wiki_page', title: 'Handbook', snippet: 'Test the login first' });

    await renderSearch(server, 'log');

    expect(await screen.findByText('login')).toHaveStyle({ backgroundColor: '#FEEEE3' });
  });

  it.each([
    [{ kind: 'task', taskId: 'row-id' }, 'TaskDetail', { taskId: 'row-id' }],
    [{ kind: 'wiki_page' }, 'WikiPage', { pageId: 'row-id' }],
    [
      { kind: 'conversation', conversationId: 'row-id' },
      'Conversation',
      { conversationId: 'row-id' },
    ],
    [
      { kind: 'message', conversationId: 'chat-id' },
      'Conversation',
      { conversationId: 'chat-id', messageId: 'row-id' },
    ],
    [
      { kind: 'message', conversationId: 'thread-id', taskId: 'task-id' },
      'TaskDetail',
      { taskId: 'task-id', tab: 'thread', messageId: 'row-id' },
    ],
  ] as const)('opens %j in %s', async (fields, name, params) => {
    const server = new FakeServer();
    server.search.addRow({ id: 'row-id', title: 'Launch', ...fields });
    const { user } = await renderSearch(server, 'launch');

    await user.press(await screen.findByRole('button', { name: /^Launch/ }));

    expect(getCurrentRoute()).toEqual({ name, params });
  });

  it('lists the remaining results of a kind after Show all', async () => {
    const server = new FakeServer();
    for (let number = 1; number <= 6; number++) {
      server.search.addRow({ kind: 'wiki_page', title: `Guide ${number}` });
    }
    const { user } = await renderSearch(server, 'guide');

    await user.press(await screen.findByRole('button', { name: 'Show all' }));

    expect(await screen.findByRole('button', { name: /^Guide 6/ })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderSearch(new FakeServer(), 'zeppelin');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('does not keep earlier results for new text while offline', async () => {
    const server = new FakeServer();
    server.search.addRow({ kind: 'wiki_page', title: 'Handbook' });
    const { user, setDeviceOnline } = await renderSearch(server, 'hand');
    await screen.findByRole('button', { name: /^Handbook/ });
    await setDeviceOnline(false);

    await user.paste(screen.getByRole('searchbox'), 'logo');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('returns to the Inbox when the box is cleared', async () => {
    const { user } = await renderSearch(new FakeServer(), 'logo');

    await user.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});
