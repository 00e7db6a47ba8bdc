import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { Task } from '@/services/tasks.service';
import { addCalendarDays } from '@/utils/addCalendarDays';
import { toCalendarDate } from '@/utils/calendarDate';

const today = toCalendarDate(new Date());

async function renderMyTasks(fields: Partial<Task>, server = new FakeServer()) {
  const projectId = server.projects.addProject().id;
  server.tasks.addTask({ projectId, assigneeIds: [server.accounts.user.id], ...fields });
  return renderApp({ server, route: { name: 'Tabs', params: { screen: 'MyTasks' } } });
}

describe('MyTasksScreen', () => {
  it.each([
    ['Overdue', { dueDate: addCalendarDays(today, -1) }],
    ['Today', { dueDate: today }],
    ['Upcoming', { dueDate: addCalendarDays(today, 1) }],
    ['No date', {}],
    ['Awaiting my review', { status: 'review' }],
  ] satisfies [string, Partial<Task>][])('lists a task once, under %s', async (title, fields) => {
    await renderMyTasks(fields);

    expect(await screen.findByRole('button', { name: `${title}, 1 task` })).toBeOnTheScreen();
    expect(screen.getAllByText('Fix login')).toHaveLength(1);
  });

  it('keeps a task in review under its date for an executor who may not close it', async () => {
    await renderMyTasks({ status: 'review' }, new FakeServer({ role: 'executor' }));

    expect(await screen.findByRole('button', { name: 'No date, 1 task' })).toBeOnTheScreen();
  });

  it('lists an unassigned task that a client created', async () => {
    const server = new FakeServer({ role: 'client' });

    await renderMyTasks({ assigneeIds: [], creatorId: server.accounts.user.id }, server);

    expect(await screen.findByText('Fix login')).toBeOnTheScreen();
  });

  it('assigns a new task to the user', async () => {
    const { user } = await renderMyTasks({});

    await user.press(await screen.findByRole('button', { name: 'New task' }));

    expect(
      await screen.findByRole('button', { name: 'Assignees, Nadia Haddad' }),
    ).toBeOnTheScreen();
  });

  it('leaves out a finished task', async () => {
    await renderMyTasks({ status: 'done' });

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });
});
