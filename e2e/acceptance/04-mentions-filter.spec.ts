import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

test('a mention in a task thread appears in the Mentions filter and opens in its thread', async ({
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

  await callApi(jonas, 'POST', `/conversations/${task.conversationId}/messages`, {
    text: '@Olena please check',
  });
  await page.getByRole('button', { name: /^Fix login, New, Jonas: @Olena please check/ }).click();

  await expect(page.getByRole('tab', { name: /^Thread/, selected: true })).toBeVisible();
  await expect(page.getByText('please check').filter({ visible: true })).toBeVisible();
});
