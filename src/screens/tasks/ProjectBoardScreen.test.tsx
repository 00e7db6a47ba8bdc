import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Task } from '@/services/tasks.service';

async function renderBoard(taskFields: Partial<Task>[], server = new FakeServer()) {
  const project = server.projects.addProject();
  const tasks = taskFields.map((fields) =>
    server.tasks.addTask({ projectId: project.id, ...fields }),
  );
  const params = { screen: 'ProjectBoard', params: { projectId: project.id } } as const;
  const app = await renderApp({
    server,
    route: { name: 'Tabs', params: { screen: 'ProjectsTab', params } },
  });
  await waitFor(() =>
    expect(server.socket.hasJoinedRoom({ kind: 'project', id: project.id })).toBe(true),
  );
  await screen.findByText(taskFields.length > 0 ? 'To do' : 'No tasks yet');
  return { ...app, server, project, taskId: tasks[0]?.id ?? '' };
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('ProjectBoardScreen', () => {
  it('shows the count and the total estimate of a section', async () => {
    await renderBoard([{ estimateHours: 2 }, { estimateHours: 1.5 }, { status: 'done' }]);

    expect(await findButton('To do, 2 tasks, 3.5 h')).toBeOnTheScreen();
  });

  it('leads from an empty board to the editor', async () => {
    const { user, project } = await renderBoard([]);

    await user.press(await findButton('New task'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'TaskEditor',
      params: { projectId: project.id },
    });
  });

  it('hides the cards of a collapsed section', async () => {
    const { user } = await renderBoard([{ title: 'Fix login' }]);

    await user.press(await findButton('To do, 1 task'));

    expect(screen.queryByText('Fix login')).toBeNull();
  });

  it.each([
    ['Priority', 'High', { priority: 'high' }],
    ['Tag', 'bug', { tags: ['bug'] }],
    ['Due', 'Overdue', { dueDate: '2020-01-01' }],
  ] satisfies [string, string, Partial<Task>][])(
    'filters by %s',
    async (filterName, optionName, fields) => {
      const { user } = await renderBoard([
        { title: 'Fix login', ...fields },
        { title: 'Order paper' },
      ]);

      await user.press(await findButton(filterName));
      await user.press(await screen.findByRole('radio', { name: optionName }));

      expect(await findButton('To do, 1 task')).toBeOnTheScreen();
      expect(screen.getByText('Fix login')).toBeOnTheScreen();
    },
  );

  it('filters by assignee', async () => {
    const server = new FakeServer();
    const { executor } = server.accounts;
    const { user } = await renderBoard(
      [{ title: 'Fix login', assigneeIds: [executor.id] }, { title: 'Order paper' }],
      server,
    );

    await user.press(await findButton('Assignee'));
    await user.press(await screen.findByRole('radio', { name: executor.displayName }));

    expect(await findButton('To do, 1 task')).toBeOnTheScreen();
    expect(screen.getByText('Fix login')).toBeOnTheScreen();
  });

  it('moves a card when an event changes its status', async () => {
    const { server, taskId } = await renderBoard([{}]);

    await act(async () =>
      server.socket.emitEvent(
        'task.updated',
        server.tasks.updateTask(taskId, { status: 'review' }),
      ),
    );

    expect(await findButton('Review, 1 task')).toBeOnTheScreen();
    expect(await findButton('To do, 0 tasks')).toBeOnTheScreen();
  });

  it('re-renders only the card that an event changes', async () => {
    const { server, taskId } = await renderBoard([{}, { title: 'Order paper' }]);
    const otherCardStyle = (await screen.findByText('Order paper')).props.style;

    await act(async () =>
      server.socket.emitEvent(
        'task.updated',
        server.tasks.updateTask(taskId, { title: 'Renamed' }),
      ),
    );

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
    // Each render of a text builds a new style array.
    expect(screen.getByText('Order paper').props.style).toBe(otherCardStyle);
  });

  it('shows a status from a long press before the server answers', async () => {
    const { user, server } = await renderBoard([{}]);
    server.http.delayNextRequest('PATCH /tasks/:id');

    await user.longPress(await findButton(/^Fix login/));
    await user.press(await screen.findByRole('radio', { name: 'In progress' }));

    expect(await findButton('In progress, 1 task')).toBeOnTheScreen();
  });

  it('counts the tasks of pages that are not loaded', async () => {
    await renderBoard(Array.from({ length: 60 }, () => ({ estimateHours: 1 })));

    expect(await findButton('To do, 60 tasks, 60 h')).toBeOnTheScreen();
  });
});
