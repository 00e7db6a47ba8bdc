import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { type Account, callApi } from '../support/workspace';

async function sendDirectMessage(author: Account, recipient: Account, text: string) {
  const chat = await callApi<{ id: string }>(author, 'POST', '/conversations', {
    kind: 'direct',
    memberIds: [recipient.id],
  });
  await callApi(author, 'POST', `/conversations/${chat.id}/messages`, { text });
  return chat.id;
}

test('reading on one phone clears the unread count on another', async ({ team, signIn }) => {
  const { jonas, olena } = team.accounts;
  const [firstPhone, secondPhone] = await Promise.all([signIn(olena), signIn(olena)]);
  await sendDirectMessage(jonas, olena, 'Lunch?');
  await expect(secondPhone.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  await firstPhone.getByRole('button', { name: /^Jonas Weber, 1 unread, Lunch\?/ }).click();

  await expect(secondPhone.getByRole('button', { name: /^Jonas Weber, Lunch\?/ })).toBeVisible();
  await expect(secondPhone.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a new group appears in the Inbox of its member', async ({ team, signIn }) => {
  const { jonas, olena } = team.accounts;
  const [creatorPhone, memberPhone] = await Promise.all([signIn(jonas), signIn(olena)]);

  await creatorPhone.getByRole('button', { name: 'New chat' }).click();
  await creatorPhone.getByRole('tab', { name: 'Group' }).click();
  await creatorPhone.getByLabel('Group name').fill('Launch team');
  await creatorPhone.getByRole('checkbox', { name: /^Olena/ }).click();
  await creatorPhone.getByRole('button', { name: 'Create' }).click();

  await expect(memberPhone.getByRole('button', { name: /^Launch team/ })).toBeVisible();
});

test('a search result opens an old message in place', async ({ team, signIn }) => {
  const { jonas, olena } = team.accounts;
  const chatId = await sendDirectMessage(jonas, olena, 'Die Größe stimmt');
  for (let index = 0; index < 60; index++) {
    await callApi(jonas, 'POST', `/conversations/${chatId}/messages`, { text: `${index}` });
  }
  await callApi(olena, 'PUT', `/conversations/${chatId}/read-state`, { sequenceNumber: 61 });
  const page = await signIn(olena);

  await page.getByRole('searchbox').fill('GRÖSSE');
  await page.getByRole('button', { name: /Die Größe stimmt/ }).click();

  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(page.getByText('Die Größe stimmt').filter({ visible: true })).toBeInViewport();
});

test('an unassigned client loses the thread and its badge', async ({ team, signIn }) => {
  const { jonas, grace } = team.accounts;
  const task = await callApi<{ id: string; conversationId: string }>(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Choose photos',
    assigneeIds: [grace.id],
  });
  await callApi(jonas, 'POST', `/conversations/${task.conversationId}/messages`, { text: '1' });
  const page = await signIn(grace);
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  await callApi(jonas, 'PATCH', `/tasks/${task.id}`, { assigneeIds: [] });

  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});
