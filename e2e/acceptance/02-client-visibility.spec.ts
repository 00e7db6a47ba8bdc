import { expect } from '@playwright/test';

import { openBoard } from '../support/board';
import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

test('a client sees only their own task of five', async ({ team, signIn, t }) => {
  const { jonas, grace } = team.accounts;
  const projectId = team.projectIds['Website relaunch'];
  for (const number of [1, 2, 3, 4, 5]) {
    const assigneeIds = number === 3 ? [grace.id] : [];
    await callApi(jonas, 'POST', '/tasks', { projectId, title: `Task ${number}`, assigneeIds });
  }
  const page = await signIn(grace);

  await openBoard(page, t);

  await expect(page.getByRole('button', { name: 'To do, 1 task' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Task \d, To do/ })).toHaveText([/^Task 3/]);
});
