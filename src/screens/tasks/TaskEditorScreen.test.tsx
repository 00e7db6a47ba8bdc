import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { RootStackParams } from '@/navigation/routes';
import type { Task } from '@/services/tasks.service';

async function renderEditor(server: FakeServer, params: RootStackParams['TaskEditor']) {
  const app = await renderApp({ server, route: { name: 'TaskEditor', params } });
  const titleField = await screen.findByLabelText('Title');
  const pressSave = () => app.user.press(screen.getByRole('button', { name: 'Save' }));
  return { ...app, server, titleField, pressSave };
}

function renderNewTask(params: RootStackParams['TaskEditor'] = {}) {
  const server = new FakeServer();
  return renderEditor(server, { projectId: server.projects.addProject().id, ...params });
}

async function renderExistingTask(fields: Partial<Task> = {}, server = new FakeServer()) {
  const { id: taskId } = server.tasks.addTask({
    projectId: server.projects.addProject().id,
    ...fields,
  });
  const editor = await renderEditor(server, { taskId });
  const updateElsewhere = (changes: Partial<Task>) =>
    act(async () =>
      server.socket.emitEvent('task.updated', server.tasks.updateTask(taskId, changes)),
    );
  return { ...editor, updateElsewhere };
}

function waitForDetail() {
  return waitFor(() => expect(getCurrentRoute()?.name).toBe('TaskDetail'));
}

describe('TaskEditorScreen for a new task', () => {
  it('asks for a title', async () => {
    const { pressSave } = await renderNewTask();

    await pressSave();

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  });

  it('asks for a project when there are several', async () => {
    const server = new FakeServer();
    server.projects.addProject();
    server.projects.addProject({ name: 'Brand' });
    const { pressSave } = await renderEditor(server, undefined);

    await pressSave();

    expect(await screen.findByText('Choose a project.')).toBeOnTheScreen();
  });

  it('names the cause of an invalid estimate', async () => {
    const { user } = await renderNewTask();

    await user.press(screen.getByRole('button', { name: 'Estimate, None' }));
    await user.paste(await screen.findByLabelText('Hours'), '1,3');
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(await screen.findByText(/^Use quarter hours/)).toBeOnTheScreen();
  });

  it('shows a refusal under its field and keeps the typed text', async () => {
    const { user, server, titleField, pressSave } = await renderNewTask();
    const code = 'assignee_not_in_project';
    server.http.refuseNextRequest('POST /tasks', 422, code, { assigneeIds: code });

    await user.paste(titleField, 'Fix login');
    await pressSave();

    expect(await screen.findByText(/^Only members of this project/)).toBeOnTheScreen();
    expect(titleField).toHaveDisplayValue('Fix login');
  });

  it('repeats the id after a lost response', async () => {
    const { server, pressSave } = await renderNewTask({ sourceText: 'Fix login' });
    server.http.dropNextResponse('POST /tasks');

    await pressSave();
    await screen.findByText('No connection');
    await pressSave();

    await waitForDetail();
    const [firstRequest, secondRequest] = server.http.getRequests('POST /tasks');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('saves an edit made between a lost response and the retry', async () => {
    const { user, server, titleField, pressSave } = await renderNewTask({
      sourceText: 'Fix login',
    });
    server.http.dropNextResponse('POST /tasks');
    await pressSave();
    await screen.findByText('No connection');

    await user.paste(titleField, 'Fix sign-in');
    await pressSave();

    await waitForDetail();
    expect(server.http.getRequests('PATCH /tasks/:id')[0]?.body).toEqual({ title: 'Fix sign-in' });
  });

  it('saves the task with an uploaded file', async () => {
    const { user, pressSave } = await renderNewTask({ sourceText: 'Fix login' });
    await user.press(screen.getByRole('button', { name: 'Add attachment' }));
    await user.press(await screen.findByRole('button', { name: 'Document' }));
    await screen.findByRole('button', { name: 'Remove Project brief.pdf' });

    await pressSave();

    await waitForDetail();
    expect(await screen.findByText('Project brief.pdf')).toBeOnTheScreen();
  });

  it('saves no task while an upload has failed', async () => {
    const { user, server, pressSave } = await renderNewTask({ sourceText: 'Fix login' });
    server.http.dropNextRequest('POST /attachments');
    await user.press(screen.getByRole('button', { name: 'Add attachment' }));
    await user.press(await screen.findByRole('button', { name: 'Document' }));
    await screen.findByRole('button', { name: /^Retry/ });

    await pressSave();

    expect(await screen.findByText(/^A file didn’t upload/)).toBeOnTheScreen();
    expect(server.http.getRequests('POST /tasks')).toEqual([]);
  });

  it('keeps the typed text when the only project is archived', async () => {
    const server = new FakeServer();
    const { id: projectId } = server.projects.addProject();
    await renderEditor(server, { projectId, sourceText: 'Fix login' });

    await act(async () => server.projects.updateProject(projectId, { archived: true }));

    expect(await screen.findByText(/^This project is archived/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fix login');
  });

  it('creates a task from a message', async () => {
    const { server, pressSave } = await renderNewTask({
      sourceMessageId: 'message',
      sourceText: 'Fix login',
    });

    await pressSave();

    await waitForDetail();
    expect(server.http.getRequests('POST /tasks')[0]?.body).toMatchObject({
      title: 'Fix login',
      sourceMessageId: 'message',
    });
  });

  it('asks before discarding typed text', async () => {
    const { user, titleField } = await renderNewTask();

    await user.paste(titleField, 'Fix login');
    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('disables saving while offline', async () => {
    const { setDeviceOnline } = await renderNewTask();

    await setDeviceOnline(false);

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('TaskEditorScreen for an existing task', () => {
  it('opens the original of a translated task', async () => {
    const { titleField } = await renderExistingTask({
      title: 'Papier bestellen',
      displayTitle: 'Order paper',
    });

    expect(titleField).toHaveDisplayValue('Papier bestellen');
  });

  it('shows that someone else updated the task', async () => {
    const { updateElsewhere } = await renderExistingTask();

    await updateElsewhere({ priority: 'urgent' });

    expect(await screen.findByText('Updated by someone else')).toBeOnTheScreen();
  });

  it('disables saving for an executor who was unassigned meanwhile', async () => {
    const server = new FakeServer({ role: 'executor' });
    const assigneeIds = [server.accounts.user.id];
    const { updateElsewhere } = await renderExistingTask({ assigneeIds }, server);

    await updateElsewhere({ assigneeIds: [] });

    expect(await screen.findByText('You can no longer edit this task.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('sends only the changed field', async () => {
    const { user, server, titleField, pressSave, updateElsewhere } = await renderExistingTask();
    await updateElsewhere({ priority: 'urgent' });

    await user.paste(titleField, 'Fix sign-in');
    await pressSave();

    await waitForDetail();
    expect(server.http.getRequests('PATCH /tasks/:id')[0]?.body).toEqual({ title: 'Fix sign-in' });
  });

  it('keeps a file that someone else added while another is removed', async () => {
    const server = new FakeServer();
    const ownFile = server.attachments.addAttachment('old.pdf');
    const addedFile = server.attachments.addAttachment('new.pdf');
    const { user, pressSave, updateElsewhere } = await renderExistingTask(
      { attachments: [ownFile] },
      server,
    );
    await updateElsewhere({ attachmentIds: [ownFile.id, addedFile.id] });

    await user.press(screen.getByRole('button', { name: 'Remove old.pdf' }));
    await pressSave();

    await waitForDetail();
    expect(server.http.getRequests('PATCH /tasks/:id')[0]?.body).toEqual({
      attachmentIds: [addedFile.id],
    });
  });
});
