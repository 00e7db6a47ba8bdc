import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

function renderProjects(server: FakeServer) {
  return renderApp({ server, route: { name: 'Tabs', params: { screen: 'ProjectsTab' } } });
}

async function submitNewProject(server: FakeServer, name: string) {
  const { user } = await renderProjects(server);
  await user.press(await screen.findByRole('button', { name: 'New project' }));
  await user.paste(await screen.findByLabelText('Name'), name);
  await user.press(screen.getByRole('button', { name: 'Create project' }));
}

describe('Projects', () => {
  it('shows the progress of a project', async () => {
    const server = new FakeServer();
    const { id } = server.projects.addProject();
    server.projects.taskCounts = [{ projectId: id, openCount: 3, doneCount: 1 }];

    await renderProjects(server);

    expect(await screen.findByText('1 of 4 tasks done')).toBeOnTheScreen();
  });

  it('offers New project to owners only', async () => {
    await renderProjects(new FakeServer({ role: 'manager' }));

    await screen.findByText('No projects yet');
    expect(screen.queryByRole('button', { name: 'New project' })).not.toBeOnTheScreen();
  });

  it('opens the board of a new project', async () => {
    await submitNewProject(new FakeServer({ role: 'owner' }), 'Brand');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('ProjectBoard'));
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(81), 'Use 80 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await submitNewProject(new FakeServer({ role: 'owner' }), name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed name when the request fails', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.http.dropNextRequest('POST /projects');

    await submitNewProject(server, 'Brand');

    await screen.findByText('No connection');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Brand');
  });

  it('drops a project that the user has left', async () => {
    const server = new FakeServer({ role: 'executor' });
    const { id } = server.projects.addProject();
    await renderProjects(server);
    await screen.findByText('Website relaunch');

    await act(async () => server.projects.removeProject(id));

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('leads an owner who is alone to the first invitation', async () => {
    const server = new FakeServer({ role: 'owner' });
    server.accounts.otherMembers = [];
    server.projects.addProject();

    await renderProjects(server);

    expect(await screen.findByText('Bring in your team')).toBeOnTheScreen();
  });
});
