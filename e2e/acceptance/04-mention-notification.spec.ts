import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { listPushBodies } from '../support/notifications';
import { callApi } from '../support/workspace';

test('a mention in a task thread sends a push and appears under Mentions', async ({
  team,
  signIn,
}) => {
  const { jonas, olena } = team.accounts;
  const task = await callApi<{ conversationId: string }>(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Fix login',
  });
  const page = await signIn(olena);
  await page.getByRole('radio', { name: 'Mentions' }).click();
  await expect(page.getByText('No mentions yet')).toBeVisible();
  const text = `@${olena.displayName} please check`;

  await callApi(jonas, 'POST', `/conversations/${task.conversationId}/messages`, { text });

  await expect.poll(() => listPushBodies(page)).toEqual([text]);
  await page.getByRole('button', { name: /^Fix login, New, Jonas: @Olena please check/ }).click();
  await expect(page.getByRole('tab', { name: /^Thread/, selected: true })).toBeVisible();
  await expect(page.getByText('please check').filter({ visible: true })).toBeVisible();
});
