import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Conversation } from '@/services/conversations.service';

async function renderInfo(fields: Partial<Conversation> = {}) {
  const server = new FakeServer();
  const conversation = server.conversations.addConversation(fields);
  const params = { conversationId: conversation.id };
  const app = await renderApp({ server, route: { name: 'ConversationInfo', params } });
  await screen.findByRole('switch', { name: 'Pin to top' });

  async function pressButton(name: string | RegExp): Promise<void> {
    await app.user.press(await screen.findByRole('button', { name }));
  }
  return { ...app, conversation, pressButton };
}

describe('Conversation info', () => {
  it('renames a group', async () => {
    const { user, pressButton } = await renderInfo();

    await pressButton('Group name, Design crew');
    await user.paste(await screen.findByLabelText('Group name'), 'Launch team');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Launch team' })).toBeOnTheScreen();
  });

  it('adds a client after the user has confirmed what that shares', async () => {
    const { user, pressButton } = await renderInfo();

    await pressButton('Add people');
    await user.press(await screen.findByRole('checkbox', { name: /^Lucía/ }));
    await pressButton('Add');
    await pressButton('Share');

    expect(await screen.findByText('4 members')).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    const { server, conversation, pressButton } = await renderInfo();

    await pressButton(/^Jonas Weber/);
    await pressButton('Remove from group');
    await pressButton('Remove');

    await screen.findByText('2 members');
    await waitFor(() => expect(conversation.memberIds).not.toContain(server.accounts.executor.id));
  });

  it('opens a direct chat with a member', async () => {
    const { pressButton } = await renderInfo();

    await pressButton(/^Jonas Weber/);
    await pressButton('Send a message');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Conversation'));
  });

  it('returns to an Inbox without the group after leaving it', async () => {
    const { pressButton } = await renderInfo();

    await pressButton('Leave group');
    await pressButton('Leave');

    expect(await screen.findByRole('heading', { name: 'No conversations yet' })).toBeOnTheScreen();
  });

  it('offers no management to a member who may not manage the group', async () => {
    await renderInfo({ canManage: false });

    await screen.findByText('3 members');

    expect(screen.queryByRole('button', { name: /Group name|Add people/ })).not.toBeOnTheScreen();
  });

  it('does not offer to leave a project chat', async () => {
    await renderInfo({ kind: 'project', title: 'Website' });

    expect(screen.queryByRole('button', { name: 'Leave group' })).not.toBeOnTheScreen();
  });

  it('mutes the conversation', async () => {
    const { user, conversation } = await renderInfo();

    await user.press(screen.getByRole('switch', { name: /^Mute/ }));

    await waitFor(() => expect(conversation.isMuted).toBe(true));
  });

  it('tells staff that a client reads the conversation', async () => {
    await renderInfo({ isVisibleToClient: true });

    expect(screen.getByText(/A client can read this conversation/)).toBeOnTheScreen();
  });

  it('becomes unavailable when someone removes the user', async () => {
    const { server, conversation } = await renderInfo();

    await act(async () => server.conversations.removeConversation(conversation.id));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
