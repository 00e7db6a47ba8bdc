import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function fillInvitation(server: FakeServer) {
  const app = await renderApp({ server, route: { name: 'InviteMember' } });
  await app.user.paste(await screen.findByLabelText('E-mail'), 'nora@example.com');
  return app;
}

describe('Invite people', () => {
  it('sends the chosen role and projects', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.projects.addProject();
    const { id } = server.projects.addProject({ name: 'Brand' });
    const { user } = await fillInvitation(server);
    await user.press(screen.getByRole('button', { name: 'Role, Executor' }));
    await user.press(await screen.findByRole('radio', { name: 'Client' }));
    await user.press(await screen.findByRole('button', { name: 'Projects, None' }));
    await user.press(await screen.findByRole('checkbox', { name: 'Brand' }));
    await user.press(screen.getByRole('button', { name: 'Done' }));

    await user.press(await screen.findByRole('button', { name: 'Send' }));

    await screen.findByText('Invitation on its way');
    expect(server.team.invitations).toMatchObject([{ role: 'client', projectIds: [id] }]);
  });

  it('asks the owner to share the link when the server sends no e-mail', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.team.hasSmtp = false;
    const { user } = await fillInvitation(server);

    await user.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByText('Share this link')).toBeOnTheScreen();
  });

  it('reports a duplicate invitation and keeps the address', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.team.addInvitation({ email: 'nora@example.com' });
    const { user } = await fillInvitation(server);

    await user.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByText(/already has an invitation/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('nora@example.com');
  });

  it('disables sending while offline', async () => {
    const { setDeviceOnline } = await fillInvitation(new FakeServer({ role: 'owner' }));

    await setDeviceOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
