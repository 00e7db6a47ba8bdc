import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@/api/types';

async function renderNewChat(role: Role = 'manager', server = new FakeServer({ role })) {
  const app = await renderApp({ server, route: { name: 'NewChat' } });
  await screen.findByText('Olena Melnyk');
  return app;
}

async function renderGroupForm(name: string, memberName: RegExp | null, role?: Role) {
  const app = await renderNewChat(role);
  await app.user.press(screen.getByRole('tab', { name: 'Group' }));
  await app.user.paste(screen.getByLabelText('Group name'), name);
  if (memberName) {
    await app.user.press(screen.getByRole('checkbox', { name: memberName }));
  }
  return app;
}

function getCreateButton() {
  return screen.getByRole('button', { name: 'Create' });
}

describe('New chat', () => {
  it('opens the direct chat with the pressed member', async () => {
    const server = new FakeServer();
    const chat = server.conversations.addConversation({ kind: 'direct', title: 'Olena' });
    const { user } = await renderNewChat('manager', server);

    await user.press(screen.getByRole('button', { name: 'Olena Melnyk, Owner' }));

    await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ conversationId: chat.id }));
  });

  it('finds a member without accents', async () => {
    const { user } = await renderNewChat();

    await user.paste(screen.getByRole('searchbox', { name: 'Search people' }), 'lucia');

    expect(screen.getByText('Lucía Romero')).toBeOnTheScreen();
    expect(screen.queryByText('Olena Melnyk')).not.toBeOnTheScreen();
  });

  it('creates a group with the name and members', async () => {
    const { user, server } = await renderGroupForm(' Launch ', /^Jonas/);

    await user.press(getCreateButton());

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Conversation'));
    expect(server.http.getRequests('POST /conversations')).toMatchObject([
      { body: { kind: 'group', name: 'Launch', memberIds: [server.accounts.executor.id] } },
    ]);
  });

  it.each([
    ['  ', /^Jonas/, 'Give the group a name.'],
    ['x'.repeat(61), /^Jonas/, 'Use at most 60 characters.'],
    ['Launch', null, 'Choose at least one person.'],
  ])('refuses the name "%s" with member %s', async (name, memberName, expectedMessage) => {
    const { user } = await renderGroupForm(name, memberName);

    await user.press(getCreateButton());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed name after a refusal', async () => {
    const { user, server } = await renderGroupForm('Launch', /^Jonas/);
    const code = 'unknown_chat_member';
    server.http.refuseNextRequest('POST /conversations', 422, code, { memberIds: code });

    await user.press(getCreateButton());

    await screen.findByText('Someone you chose is no longer in the workspace.');
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Launch');
  });

  it('says what a client will see before creating their group', async () => {
    const { user, server } = await renderGroupForm('Launch', /^Lucía/);

    await user.press(getCreateButton());

    expect(await screen.findByText(/Lucía Romero will see every message/)).toBeOnTheScreen();
    expect(server.http.getRequests('POST /conversations')).toEqual([]);
  });

  it('offers no client to an executor who creates a group', async () => {
    await renderGroupForm('Launch', null, 'executor');

    expect(screen.queryByText('Lucía Romero')).not.toBeOnTheScreen();
  });

  it('offers a client neither groups nor other clients', async () => {
    await renderNewChat('client');

    expect(screen.queryByRole('tab', { name: 'Group' })).not.toBeOnTheScreen();
    expect(screen.queryByText('Lucía Romero')).not.toBeOnTheScreen();
  });

  it('asks before discarding a started group', async () => {
    const { user } = await renderGroupForm('Launch', null);

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('disables Create while offline', async () => {
    const { setDeviceOnline } = await renderGroupForm('Launch', /^Jonas/);

    await setDeviceOnline(false);

    expect(getCreateButton()).toBeDisabled();
  });

  it('lets the owner of an empty workspace invite someone', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.accounts.otherMembers = [];
    const { user } = await renderApp({ server, route: { name: 'NewChat' } });

    await user.press(await screen.findByRole('button', { name: 'Invite someone' }));

    expect(getCurrentRoute()?.name).toBe('InviteMember');
  });
});
