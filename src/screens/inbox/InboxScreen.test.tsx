import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { saveDraft } from '@/hooks/chat/useDraft';
import { getAccountStorage } from '@/services/accountStorage';
import type { Conversation } from '@/services/conversations.service';
import { EMPTY_DRAFT } from '@/utils/chat/draft';

async function renderInbox(...rows: Partial<Conversation>[]) {
  const server = new FakeServer();
  rows.forEach((fields) => server.conversations.addConversation(fields));
  const app = await renderApp({ server });
  await findRow(rows[0]?.title ?? 'Design crew');
  return app;
}

function findRow(labelStart: string) {
  return screen.findByRole('button', { name: new RegExp(`^${labelStart}`) });
}

async function waitForStoredCache(expectedText: string): Promise<void> {
  const readCache = () => getAccountStorage().getItem('queryCache');
  await waitFor(async () => expect(await readCache()).toContain(expectedText), { timeout: 10_000 });
}

describe('Inbox', () => {
  it.each([
    ['New task', 'TaskEditor'],
    ['New chat', 'NewChat'],
  ])('offers %s while it is empty', async (label, expectedRouteName) => {
    const { user } = await renderApp();
    await screen.findByText('No conversations yet');

    await user.press(screen.getByRole('button', { name: label }));

    expect(getCurrentRoute()?.name).toBe(expectedRouteName);
  });

  it('lists pinned conversations first, then by last activity', async () => {
    await renderInbox(
      { title: 'Chat B', lastMessageAt: '2027-01-02T10:00:00Z' },
      { title: 'Chat A', lastMessageAt: '2027-01-01T10:00:00Z', isPinned: true },
      { title: 'Chat C', lastMessageAt: '2027-01-03T10:00:00Z' },
    );

    const titles = screen.getAllByText(/^Chat \w$/).map((title) => title.children.join(''));

    expect(titles).toEqual(['Chat A', 'Chat C', 'Chat B']);
  });

  it.each([
    ['Tasks', 'Fix login', 'Design crew'],
    ['Chats', 'Design crew', 'Fix login'],
  ])('shows only %s under that chip', async (chipLabel, expectedTitle, hiddenTitle) => {
    const { user } = await renderInbox({}, { kind: 'task', title: 'Fix login' });

    await user.press(screen.getByRole('radio', { name: chipLabel }));

    expect(await findRow(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText(hiddenTitle)).not.toBeOnTheScreen();
  });

  it('filters the cached list while offline', async () => {
    const { user, setDeviceOnline } = await renderInbox({}, { kind: 'task', title: 'Fix login' });
    await setDeviceOnline(false);

    await user.press(screen.getByRole('radio', { name: 'Tasks' }));

    expect(await findRow('Fix login')).toBeOnTheScreen();
  });

  it.each([
    [['a.jpg'], 'Photo'],
    [['a.jpg', 'b.jpg'], '2 photos'],
    [['report.pdf'], 'report.pdf'],
    [['a.jpg', 'report.pdf'], '2 files'],
  ])('previews a message of %j as "%s"', async (fileNames, expectedText) => {
    const server = new FakeServer();
    server.messages.addMessage({
      conversationId: server.conversations.addConversation().id,
      originalText: '',
      attachments: fileNames.map((name) => server.attachments.addAttachment(name)),
    });

    await renderApp({ server });

    expect(await screen.findByText(`Olena: ${expectedText}`)).toBeOnTheScreen();
  });

  it('opens a task thread on the Thread tab of its task', async () => {
    const { user } = await renderInbox({ kind: 'task', title: 'Fix login', taskId: 'task-id' });

    await user.press(await findRow('Fix login'));

    expect(getCurrentRoute()).toEqual({
      name: 'TaskDetail',
      params: { taskId: 'task-id', tab: 'thread' },
    });
  });

  it('counts unread conversations that are not muted on the tab', async () => {
    await renderInbox({ unreadCount: 5 }, { title: 'Lunch', unreadCount: 2, isMuted: true });

    expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  it('marks a conversation that has a draft', async () => {
    await renderInbox({ id: 'group-id' });

    await act(async () => saveDraft('group-id', { ...EMPTY_DRAFT, text: 'About the invoice' }));

    expect(await findRow('Design crew, Draft: About the invoice')).toBeOnTheScreen();
  });

  it.each([
    ['Pin to top', 'Design crew, 2 unread, pinned'],
    ['Mute', 'Design crew, 2 unread, muted'],
    ['Mark as read', 'Design crew, No messages yet'],
  ])('applies "%s" from the long-press menu', async (actionLabel, expectedLabel) => {
    const { user } = await renderInbox({ unreadCount: 2, lastSequenceNumber: 2 });

    await user.longPress(await findRow('Design crew'));
    await user.press(await screen.findByRole('button', { name: actionLabel }));

    expect(await findRow(expectedLabel)).toBeOnTheScreen();
  });

  it('rolls a refused pin back', async () => {
    const { user, server } = await renderInbox({});
    server.http.refuseNextRequest('PATCH /conversations/:id/settings', 409, 'not_following');

    await user.longPress(await findRow('Design crew'));
    await user.press(await screen.findByRole('button', { name: 'Pin to top' }));

    await screen.findByText('Follow the task to pin or mute its thread.');
    expect(await findRow('Design crew, No messages yet')).toBeOnTheScreen();
  });

  it('shows the cached list at a cold start without a network', async () => {
    const { setDeviceOnline, restartApp } = await renderInbox({ unreadCount: 2 });
    await waitForStoredCache('Design crew');
    await setDeviceOnline(false);

    await restartApp();

    expect(await findRow('Design crew, 2 unread')).toBeOnTheScreen();
  });

  it('shows the cached list at a cold start before any response', async () => {
    const { server, restartApp } = await renderInbox({});
    await waitForStoredCache('Design crew');
    server.http.isReachable = false;

    await restartApp();

    expect(screen.getByText('Design crew')).toBeOnTheScreen();
  });

  it('does not offer New chat while offline', async () => {
    const { setDeviceOnline } = await renderInbox({});

    await setDeviceOnline(false);

    expect(screen.queryByRole('button', { name: 'New chat' })).not.toBeOnTheScreen();
  });

  it('loads the list with Retry after a failure', async () => {
    const server = new FakeServer();
    server.conversations.addConversation();
    server.http.isReachable = false;
    const { user } = await renderApp({ server });
    const retryButton = await screen.findByRole('button', { name: 'Retry' }, { timeout: 10_000 });
    server.http.isReachable = true;

    await user.press(retryButton);

    expect(await findRow('Design crew')).toBeOnTheScreen();
  });
});
