import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@/api/types';

async function renderSettings(role: Role, archived = false) {
  const server = new FakeServer({ role });
  const memberIds = [server.accounts.user.id, server.accounts.executor.id];
  const { id: projectId } = server.projects.addProject({ memberIds, archived });
  const app = await renderApp({
    server,
    route: { name: 'ProjectSettings', params: { projectId } },
  });
  await screen.findByText('Jonas Weber');
  return { ...app, server, projectId };
}

describe('Project settings', () => {
  it('renames the project', async () => {
    const { user } = await renderSettings('owner');
    await user.press(screen.getByRole('button', { name: 'Name, Website relaunch' }));
    await user.paste(await screen.findByLabelText('Name'), 'Shop');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('button', { name: 'Name, Shop' })).toBeOnTheScreen();
  });

  it('offers an invitation when nobody is left to add', async () => {
    const { user, server, projectId } = await renderSettings('owner');
    const memberIds = server.accounts.listMembers().map(({ id }) => id);
    await act(async () => server.projects.updateProject(projectId, { memberIds }));
    await user.press(screen.getByRole('button', { name: 'Add members' }));

    await user.press(await screen.findByRole('button', { name: 'Invite people' }));

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('restores the language when the server refuses the change', async () => {
    const { user, server } = await renderSettings('owner');
    server.http.refuseNextRequest('PATCH /projects/:id', 409, 'project_archived');
    await user.press(screen.getByRole('button', { name: 'Language, English' }));

    await user.press(await screen.findByRole('radio', { name: /Deutsch/ }));

    await screen.findByText(/is archived/);
    expect(await screen.findByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  });

  it('adds the selected members', async () => {
    const { user } = await renderSettings('manager');
    await user.press(screen.getByRole('button', { name: 'Add members' }));
    await user.press(await screen.findByRole('checkbox', { name: /Lucía Romero/ }));

    await user.press(screen.getByRole('button', { name: 'Add to project' }));

    expect(await screen.findByRole('button', { name: 'Remove Lucía Romero' })).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    const { user } = await renderSettings('manager');
    await user.press(screen.getByRole('button', { name: 'Remove Jonas Weber' }));

    await user.press(await screen.findByRole('button', { name: 'Remove' }));

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });

  it('archives the project after confirmation', async () => {
    const { user } = await renderSettings('owner');
    await user.press(screen.getByRole('button', { name: 'Archive project' }));

    await user.press(await screen.findByRole('button', { name: 'Archive' }));

    expect(await screen.findByRole('button', { name: 'Restore project' })).toBeOnTheScreen();
  });

  it('restores an archived project', async () => {
    const { user, server } = await renderSettings('owner', true);

    await user.press(screen.getByRole('button', { name: 'Restore project' }));

    await waitFor(() => expect(server.projects.projects[0]?.archived).toBe(false));
  });

  it('is read-only for an executor', async () => {
    await renderSettings('executor');

    expect(screen.queryAllByRole('button', { name: /Name|Language|Add|Remove|Archive/ })).toEqual(
      [],
    );
  });

  it('becomes unavailable when the user leaves the project', async () => {
    const { server, projectId } = await renderSettings('executor');

    await act(async () => server.projects.removeProject(projectId));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
