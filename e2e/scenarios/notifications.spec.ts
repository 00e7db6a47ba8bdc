import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import {
  listPushBodies,
  openNotificationSettings,
  readLinkCode,
  tapNotification,
  TelegramChat,
} from '../support/notifications';
import { type Account, callApi } from '../support/workspace';

async function createDirectChat(author: Account, reader: Account): Promise<string> {
  const body = { kind: 'direct', memberIds: [reader.id] };
  return (await callApi(author, 'POST', '/conversations', body)).id;
}

function sendMessage(author: Account, conversationId: string, text: string) {
  return callApi(author, 'POST', `/conversations/${conversationId}/messages`, { text });
}

test('Telegram turns to Connected once the bot has the code', async ({ team, signIn, t }) => {
  const page = await signIn(team.accounts.olena);
  await openNotificationSettings(page, t);
  await page.getByRole('switch', { name: 'Telegram' }).click();

  await new TelegramChat().sendLinkCode(await readLinkCode(page));

  await expect(page.getByRole('dialog').getByText('Connected')).toBeVisible();
});

test('a tapped notification opens its conversation', async ({ team, signIn }) => {
  const { jonas, olena } = team.accounts;
  const page = await signIn(olena);
  const message = await sendMessage(jonas, await createDirectChat(jonas, olena), 'Lunch?');
  await expect.poll(() => listPushBodies(page)).toEqual(['Lunch?']);

  await tapNotification(page, message.id);

  await expect(page.getByRole('heading', { name: jonas.displayName })).toBeVisible();
});

test('the open conversation shows no notification', async ({ team, signIn }) => {
  const { jonas, olena, tom } = team.accounts;
  const openChatId = await createDirectChat(jonas, olena);
  const page = await signIn(olena, `/conversations/${openChatId}`);
  await expect(page.getByRole('textbox')).toBeVisible();

  await sendMessage(jonas, openChatId, 'In the open chat');
  await sendMessage(tom, await createDirectChat(tom, olena), 'In another chat');

  await expect.poll(() => listPushBodies(page)).toEqual(['In another chat']);
});

test('deleting a message takes back its notification', async ({ team, signIn }) => {
  const { jonas, olena } = team.accounts;
  const page = await signIn(olena);
  const message = await sendMessage(jonas, await createDirectChat(jonas, olena), 'Lunch?');
  await expect.poll(() => listPushBodies(page)).toEqual(['Lunch?']);

  await callApi(jonas, 'DELETE', `/messages/${message.id}`);

  await expect.poll(() => listPushBodies(page)).toEqual([]);
});

test('a notification sent while offline arrives on reconnect', async ({ team, signIn }) => {
  const { jonas, olena } = team.accounts;
  const page = await signIn(olena);
  await page.context().setOffline(true);
  await sendMessage(jonas, await createDirectChat(jonas, olena), 'Lunch?');
  await expect
    .poll(() => callApi(olena, 'GET', '/notifications'))
    .toMatchObject({ items: [{ body: 'Lunch?' }] });

  await page.context().setOffline(false);

  await expect.poll(() => listPushBodies(page)).toEqual(['Lunch?']);
});

test('after an offline sign-out, the next account gets only its own', async ({ team, signIn }) => {
  const { jonas, olena, tom } = team.accounts;
  const page = await signIn(olena);
  const olenaChatId = await createDirectChat(jonas, olena);
  await sendMessage(jonas, olenaChatId, 'For Olena, before');
  await expect.poll(() => listPushBodies(page)).toHaveLength(1);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('E-mail', { exact: true }).fill(tom.email);
  await page.getByLabel('Password', { exact: true }).fill(tom.password);
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await sendMessage(jonas, olenaChatId, 'For Olena, after');
  await sendMessage(jonas, await createDirectChat(jonas, tom), 'For Tom');

  await expect.poll(() => listPushBodies(page)).toEqual(['For Tom']);
});
