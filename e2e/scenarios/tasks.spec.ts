import { expect } from '@playwright/test';

import { openBoard } from '../support/board';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

test('a deleted task leaves the board and returns after Undo', async ({ team, signIn, t }) => {
  const { jonas } = team.accounts;
  await callApi(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Fix login',
  });
  const page = await signIn(jonas);
  await openBoard(page, t);
  const card = page.getByRole('button', { name: 'Fix login, To do', exact: true });

  await card.click();
  await page.getByRole('button', { name: 'Delete task' }).click();
  await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(card).toBeVisible();
});

test('an open task closes for a client who is unassigned', async ({ team, signIn }) => {
  const { jonas, grace } = team.accounts;
  const task = await callApi(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Fix login',
    assigneeIds: [grace.id],
  });
  const page = await signIn(grace, `/tasks/${task.id}`);
  await expect(page.getByText('Assignees')).toBeVisible();

  await callApi(jonas, 'PATCH', `/tasks/${task.id}`, { assigneeIds: [] });

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(page.getByText('Fix login')).toHaveCount(0);
});

test('a board of 2,000 loaded tasks mounts a bounded number of cards', async ({
  team,
  signIn,
  t,
}) => {
  const { jonas } = team.accounts;
  const task = await callApi(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Task',
  });
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...task,
    id: crypto.randomUUID(),
    displayTitle: `Task ${index + 1}`,
  }));
  const page = await signIn(jonas);
  // One generated page stands in for 80 presses of "Show more".
  await page.route(
    (url) =>
      url.href.startsWith(`${SERVER_URL}/tasks?`) && url.searchParams.get('status') === 'todo',
    (route) => route.fulfill({ json: { items, nextCursor: null } }),
  );
  await openBoard(page, t);
  await page.getByText('Task 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText('Task 2000')).toBeVisible({ timeout: 1000 });
  }).toPass();

  expect(await page.getByText(/^Task \d+$/).count()).toBeLessThan(80);
});

test('Show more loads the next page of a section', async ({ team, signIn, t }) => {
  const { jonas } = team.accounts;
  const projectId = team.projectIds['Website relaunch'];
  for (let number = 1; number <= 26; number++) {
    await callApi(jonas, 'POST', '/tasks', { projectId, title: `Task ${number}` });
  }
  const page = await signIn(jonas);
  await openBoard(page, t);
  await page.getByRole('button', { name: 'To do, 26 tasks' }).hover();

  await page.mouse.wheel(0, 10_000);
  await page.getByRole('button', { name: 'Show more: To do' }).click();

  await expect(page.getByRole('button', { name: 'Task 1, To do', exact: true })).toBeVisible();
});
