import { expect, type Locator, type Page } from '@playwright/test';

import { openBoard } from '../support/board';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

/** Finds the button whose name starts with `label`, since a row's name ends with its value. */
function getButton(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).first();
}

function isTaskRequest(url: URL): boolean {
  return url.href.startsWith(`${SERVER_URL}/tasks`);
}

test('board and My tasks', async ({ demo, signIn, saveScreenshot, t }) => {
  const page = await signIn(demo.accounts.nadia);
  await page.getByRole('tab', { name: t('common:tabs.myTasks') }).click();
  await expect(getButton(page, t('tasks:groups.overdue'))).toBeVisible();
  await saveScreenshot(page, 'tasks-mine');

  await openBoard(page, t);
  await expect(getButton(page, t('tasks:status.todo'))).toBeVisible();
  await saveScreenshot(page, 'tasks-board');

  await getButton(page, t('tasks:status.todo')).click();
  await saveScreenshot(page, 'tasks-board-collapsed');

  await page
    .getByRole('button', {
      name: `, ${t('tasks:status.in_progress')}, ${t('tasks:priority.high')}`,
    })
    .last()
    .click({ delay: 900 });
  await saveScreenshot(page, 'tasks-board-status');
  await getButton(page, t('ui:close')).click();

  await getButton(page, t('tasks:filters.assignee')).click();
  await saveScreenshot(page, 'tasks-board-filter');
  await page.getByRole('radio', { name: demo.accounts.felix.displayName }).click();
  await expect(page.getByText(t('tasks:board.noMatchesTitle'))).toBeVisible();
  await saveScreenshot(page, 'tasks-board-no-matches');
});

test('task detail', async ({ demo, signIn, saveScreenshot, t }) => {
  const page = await signIn(demo.accounts.nadia, `/tasks/${demo.taskIds['Fix login']}`);
  await expect(getButton(page, t('tasks:moveTo.review'))).toBeVisible();
  await saveScreenshot(page, 'tasks-detail');

  for (const fieldName of ['dueDate', 'estimate', 'tags', 'assignees']) {
    await getButton(page, t(`tasks:fields.${fieldName}`)).click();
    await saveScreenshot(page, `tasks-sheet-${fieldName}`);
    await getButton(page, t('ui:close')).click();
  }

  await getButton(page, t('tasks:fields.assignees')).click();
  await page.getByRole('checkbox', { name: demo.accounts.grace.displayName }).click();
  await saveScreenshot(page, 'tasks-share-warning');
  await getButton(page, t('ui:cancel')).click();
  await getButton(page, t('ui:done')).click();

  await getButton(page, t('tasks:detail.delete')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tasks-detail-end');

  await page.getByRole('tab', { name: t('tasks:detail.thread') }).click();
  await expect(page.getByLabel(t('ui:loading'))).toHaveCount(0);
  await saveScreenshot(page, 'tasks-thread');
});

test('editor', async ({ demo, signIn, saveScreenshot, t }) => {
  const taskPath = `/tasks/${demo.taskIds['Fix login']}`;
  const page = await signIn(demo.accounts.nadia, taskPath);
  await getButton(page, t('tasks:detail.edit')).click();
  await saveScreenshot(page, 'tasks-editor');

  await callApi(demo.accounts.jonas, 'PATCH', taskPath, { priority: 'urgent' });
  await expect(page.getByText(t('tasks:editor.updatedTitle'))).toBeVisible();
  await saveScreenshot(page, 'tasks-editor-updated');

  await page.goto('/');
  await page.getByRole('tab', { name: t('common:tabs.myTasks') }).click();
  await getButton(page, t('tasks:newTask')).click();
  await saveScreenshot(page, 'tasks-editor-new');

  await getButton(page, t('ui:save')).click();
  await expect(page.getByText(t('tasks:errors.title_required'))).toBeVisible();
  await saveScreenshot(page, 'tasks-editor-errors');
});

test('empty, loading and error states', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.nadia);
  await page.getByRole('tab', { name: t('common:tabs.myTasks') }).click();
  await expect(page.getByText(t('tasks:myTasks.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'tasks-mine-empty');

  await openBoard(page, t);
  await expect(page.getByText(t('tasks:board.emptyMessage'))).toBeVisible();
  await saveScreenshot(page, 'tasks-board-empty');

  await page.route(isTaskRequest, () => undefined);
  await getButton(page, t('ui:back')).click();
  await openBoard(page, t, 'Velo Verde App');
  await saveScreenshot(page, 'tasks-board-loading');
  await page.goto(`/tasks/${crypto.randomUUID()}`);
  await expect(page.getByRole('heading', { name: t('tasks:detail.title') })).toBeVisible();
  await saveScreenshot(page, 'tasks-detail-loading');

  await page.route(isTaskRequest, (route) => route.abort());
  await page.goto('/');
  await openBoard(page, t, 'Harbour Coffee brand');
  await expect(getButton(page, t('ui:retry'))).toBeVisible();
  await saveScreenshot(page, 'tasks-board-error');
});

test('long text, offline and deleted', async ({ team, signIn, saveScreenshot, t }) => {
  const { nadia } = team.accounts;
  const task = await callApi(nadia, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title:
      'Move every article of the old help centre to the new site, and redirect the addresses that customers have saved',
    description:
      'Each article needs a new address, a redirect and a check of its pictures. '.repeat(10),
    priority: 'urgent',
    dueDate: '2024-03-01',
    estimateHours: 120.25,
    tags: ['content', 'search engine optimization', 'redirects', 'support', 'migration'],
    assigneeIds: Object.values(team.accounts).map(({ id }) => id),
  });
  const page = await signIn(nadia);
  await openBoard(page, t);
  const card = page.getByRole('button', { name: `, ${t('tasks:priority.urgent')}` });
  await expect(card).toBeVisible();
  await saveScreenshot(page, 'tasks-board-long');

  await card.click();
  await saveScreenshot(page, 'tasks-detail-long');

  await page.context().setOffline(true);
  await expect(page.getByText(t('ui:offlineBanner'))).toBeVisible();
  await saveScreenshot(page, 'tasks-detail-offline');

  await callApi(nadia, 'DELETE', `/tasks/${task.id}`);
  await page.context().setOffline(false);
  await expect(page.getByText(t('ui:unavailable.title'))).toBeVisible();
  await saveScreenshot(page, 'tasks-detail-unavailable');
});

test('archived project', async ({ demo, signIn, saveScreenshot, t }) => {
  const { nadia } = demo.accounts;
  const page = await signIn(nadia, `/tasks/${demo.taskIds['Fix login']}`);
  await getButton(page, t('tasks:detail.edit')).click();
  const projectPath = `/projects/${demo.projectIds['Website relaunch']}`;
  await callApi(nadia, 'PATCH', projectPath, { archived: true });
  await expect(getButton(page, t('ui:save'))).toBeDisabled();
  await saveScreenshot(page, 'tasks-editor-archived');

  await getButton(page, t('ui:close')).click();
  await saveScreenshot(page, 'tasks-detail-archived');
});
