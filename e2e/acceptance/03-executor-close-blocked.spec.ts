import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

test('an assigned executor cannot close a task in review', async ({ team, signIn }) => {
  const { jonas, tom } = team.accounts;
  const task = await callApi(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Fix login',
    status: 'review',
    assigneeIds: [tom.id],
  });
  const page = await signIn(tom, `/tasks/${task.id}`);

  await expect(page.getByRole('button', { name: 'Status, Review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark as done' })).toBeHidden();
  await page.getByRole('button', { name: 'Status, Review' }).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(['To do', 'Review']);

  await expect(callApi(tom, 'PATCH', `/tasks/${task.id}`, { status: 'done' })).rejects.toThrow(
    /403.*Not allowed/,
  );
});
