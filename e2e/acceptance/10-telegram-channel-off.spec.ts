import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { listPushBodies, openNotificationSettings, TelegramChat } from '../support/notifications';
import { callApi } from '../support/workspace';

test('with Telegram off for status changes, only the push arrives', async ({ team, signIn, t }) => {
  const { jonas, olena } = team.accounts;
  const chat = new TelegramChat();
  await chat.connect(olena);
  await callApi(olena, 'PATCH', '/prefs', {
    topicChannels: [{ topic: 'status', channel: 'telegram', enabled: true }],
  });
  const task = await callApi(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Fix login',
  });
  await callApi(olena, 'PUT', `/tasks/${task.id}/follow`);
  const page = await signIn(olena);
  await openNotificationSettings(page, t);
  const saving = page.waitForResponse(
    (response) => response.request().method() === 'PATCH' && response.url().endsWith('/prefs'),
  );
  await page.getByRole('checkbox', { name: 'Status changes, Telegram', checked: true }).click();
  await saving;

  await callApi(jonas, 'PATCH', `/tasks/${task.id}`, { status: 'in_progress' });

  await expect
    .poll(() => listPushBodies(page))
    .toEqual([`${jonas.displayName} changed the status to “In progress”`]);
  // Telegram messages keep their order, so a status message would precede this assignment.
  await callApi(jonas, 'PATCH', `/tasks/${task.id}`, { assigneeIds: [olena.id] });
  await expect
    .poll(() => chat.listTexts())
    .toEqual([expect.stringContaining('Connected'), expect.stringContaining('assigned this task')]);
});
