import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Invitation } from '@/services/team.service';

async function renderMembers(invitationFields: Partial<Invitation> = {}) {
  const server = new FakeServer({ role: 'owner' });
  const invitation = server.team.addInvitation(invitationFields);
  const app = await renderApp({ server, route: { name: 'Members' } });
  await screen.findByText(invitation.email);
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, server, invitation, pressButton };
}

describe('Members', () => {
  it('changes a role after confirmation', async () => {
    const { user, pressButton } = await renderMembers();
    await pressButton('Jonas Weber, Executor');
    await pressButton('Change role');
    await user.press(await screen.findByRole('radio', { name: 'Manager' }));

    await pressButton('Change role');

    expect(await screen.findByRole('button', { name: 'Jonas Weber, Manager' })).toBeOnTheScreen();
  });

  it('explains why the last owner keeps the role', async () => {
    const { user, server, pressButton } = await renderMembers();
    server.http.refuseNextRequest('PATCH /members/:id', 409, 'last_owner');
    await pressButton('Nadia Haddad (you), Owner');
    await pressButton('Change role');
    await user.press(await screen.findByRole('radio', { name: 'Client' }));

    await pressButton('Change role');

    expect(await screen.findByText(/A workspace needs an owner/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Nadia Haddad (you), Owner' }),
    ).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    const { server, pressButton } = await renderMembers();
    await pressButton('Jonas Weber, Executor');
    await pressButton('Remove from workspace');

    await pressButton('Remove');

    await waitFor(() => expect(server.accounts.executor.isActive).toBe(false));
  });

  it('shares the link of a pending invitation', async () => {
    const { deviceAdapters, invitation, pressButton } = await renderMembers();
    await pressButton(/nora@example.com/);

    await pressButton('Share link');

    expect(deviceAdapters.linkSharer.sharedLinks).toEqual([invitation.acceptUrl]);
  });

  it('renews an expired invitation', async () => {
    const { pressButton } = await renderMembers({ isExpired: true });
    await pressButton(/Expired on/);

    await pressButton('Resend invitation');

    expect(await screen.findByText(/Sent, valid until/)).toBeOnTheScreen();
  });

  it('revokes an invitation after confirmation', async () => {
    const { server, pressButton } = await renderMembers();
    await pressButton(/nora@example.com/);
    await pressButton('Revoke invitation');
    await screen.findByText('Revoke this invitation?');

    await pressButton('Revoke invitation');

    await waitFor(() => expect(server.team.invitations).toEqual([]));
  });

  it('drops an invitation once it is accepted', async () => {
    const { server, invitation } = await renderMembers();

    await act(async () => server.team.removeInvitation(invitation.id));

    await waitFor(() => expect(screen.queryByText(invitation.email)).not.toBeOnTheScreen());
  });

  it('hides invitations at once from an owner who is demoted', async () => {
    const { server, invitation } = await renderMembers();

    await act(async () => server.accounts.updateUser({ role: 'executor' }));

    await waitFor(() => expect(screen.queryByText(invitation.email)).not.toBeOnTheScreen());
  });
});
