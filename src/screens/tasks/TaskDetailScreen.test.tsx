import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Task } from '@/services/tasks.service';
import { addCalendarDays } from '@/utils/addCalendarDays';
import { toCalendarDate } from '@/utils/calendarDate';

async function renderDetail(fields: Partial<Task> = {}, server = new FakeServer()) {
  const task = server.tasks.addTask({ projectId: server.projects.addProject().id, ...fields });
  const app = await renderApp({
    server,
    route: { name: 'TaskDetail', params: { taskId: task.id } },
  });
  await screen.findByText('Assignees');
  return { ...app, server, task, getSavedTask: () => server.tasks.getTask(task.id) };
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('TaskDetailScreen', () => {
  it('moves the task one step with the main button', async () => {
    const { user } = await renderDetail({ status: 'in_progress' });

    await user.press(await findButton('Send to review'));

    expect(await findButton('Mark as done')).toBeOnTheScreen();
  });

  it('opens a link in the description', async () => {
    const server = new FakeServer();
    const pageUrl = `crewline://wiki/${server.wiki.addPage().id}`;
    const { user } = await renderDetail({ description: `See ${pageUrl} first.` }, server);

    await user.press(screen.getByRole('link', { name: pageUrl }));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('WikiPage'));
  });

  it('restores the status when the server refuses the change', async () => {
    const { user, server } = await renderDetail({ status: 'review' });
    server.http.refuseNextRequest('PATCH /tasks/:id', 403, 'not_allowed');

    await user.press(await findButton('Mark as done'));

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
    expect(await findButton('Status, Review')).toBeOnTheScreen();
  });

  it('offers no change to an executor who is not assigned', async () => {
    await renderDetail({}, new FakeServer({ role: 'executor' }));

    expect(
      screen.queryByRole('button', { name: /^(Edit task|Status|Priority|Delete task)/ }),
    ).toBeNull();
  });

  it('disables the status button while offline', async () => {
    const { setDeviceOnline } = await renderDetail();

    await setDeviceOnline(false);

    expect(await findButton('Start work')).toBeDisabled();
  });

  it('sets the due date from a shortcut', async () => {
    const { user, getSavedTask } = await renderDetail();

    await user.press(await findButton('Due, None'));
    await user.press(await findButton('Tomorrow'));

    await waitFor(() =>
      expect(getSavedTask().dueDate).toBe(addCalendarDays(toCalendarDate(new Date()), 1)),
    );
  });

  it('says what is shared before a client is assigned', async () => {
    const { user, server } = await renderDetail();

    await user.press(await findButton('Assignees, None'));
    await user.press(
      await screen.findByRole('checkbox', { name: server.accounts.client.displayName }),
    );

    expect(await screen.findByText(/its whole thread/)).toBeOnTheScreen();
  });

  it('offers an executor no client to assign', async () => {
    const server = new FakeServer({ role: 'executor' });
    const { user } = await renderDetail({ creatorId: server.accounts.user.id }, server);

    await user.press(await findButton('Assignees, None'));
    await screen.findByRole('checkbox', { name: server.accounts.owner.displayName });

    expect(screen.queryByRole('checkbox', { name: server.accounts.client.displayName })).toBeNull();
  });

  it('suggests the tags of other tasks in the project', async () => {
    const { user, server, task, getSavedTask } = await renderDetail();
    server.tasks.addTask({ projectId: task.projectId, tags: ['design'] });

    await user.press(await findButton('Tags, None'));
    await user.press(await findButton('design'));
    await user.press(await findButton('Done'));

    await waitFor(() => expect(getSavedTask().tags).toEqual(['design']));
  });

  it('counts a ticked checklist item', async () => {
    const { user } = await renderDetail({
      checklist: [{ id: 'item', text: 'Reproduce', isDone: false }],
    });

    await user.press(screen.getByRole('checkbox', { name: 'Reproduce' }));

    expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('keeps the text of a checklist item that was not saved', async () => {
    const { user, server } = await renderDetail();
    server.http.dropNextRequest('POST /tasks/:id/checklist');

    await user.paste(screen.getByLabelText('Add an item'), 'Reproduce');
    await user.press(await findButton('Add'));

    await screen.findByText('No connection');
    expect(await screen.findByDisplayValue('Reproduce')).toBeOnTheScreen();
  });

  it('follows the task', async () => {
    const { user, getSavedTask } = await renderDetail();

    await user.press(screen.getByRole('switch', { name: /^Follow/ }));

    await waitFor(() => expect(getSavedTask().isFollowing).toBe(true));
  });

  it('shows the original of a translated task', async () => {
    const { user } = await renderDetail({
      description: 'Bitte prüfen',
      displayDescription: 'Please check',
      translationStatus: 'translated',
    });

    await user.press(await findButton('Show original'));

    expect(screen.getByText('Bitte prüfen')).toBeOnTheScreen();
  });

  it('opens the source message', async () => {
    const server = new FakeServer();
    const conversationId = server.conversations.addConversation().id;
    const { user } = await renderDetail(
      { sourceMessage: { id: 'message', conversationId } },
      server,
    );

    await user.press(await findButton('Created from a message'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Conversation', params: { conversationId } });
  });

  it('undoes a deletion', async () => {
    const { user, task, getSavedTask } = await renderDetail();

    await user.press(await findButton('Delete task'));
    await user.press(await findButton('Undo'));

    await waitFor(() => expect(getSavedTask().id).toBe(task.id));
  });

  it('says that a removed task is no longer available', async () => {
    const { server, task } = await renderDetail();
    const { id, conversationId, projectId } = task;

    server.tasks.deleteTask(id);
    await act(async () =>
      server.socket.emitEvent('task.removed', { id, conversationId, projectId }),
    );

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
