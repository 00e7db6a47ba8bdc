import { expect, type Page } from '@playwright/test';

import { createGroup, getBubble, postMessage, submitMessage } from '../support/chat';
import { test } from '../support/fixtures';
import { type Account, callApi } from '../support/workspace';

/** Posts "Note 1." to "Note <count>." and returns their ids. */
async function postNotes(author: Account, groupId: string, count: number): Promise<string[]> {
  const ids = [];
  for (let number = 1; number <= count; number++) {
    ids.push(await postMessage(author, groupId, `Note ${number}.`));
  }
  return ids;
}

async function scrollUntilVisible(page: Page, text: string, deltaY: number): Promise<void> {
  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(getBubble(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('typing, a message and a reaction appear live on a second phone', async ({ team, signIn }) => {
  const groupId = await createGroup(team);
  const sender = await signIn(team.accounts.nadia, `/conversations/${groupId}`);
  const reader = await signIn(team.accounts.tom, `/conversations/${groupId}`);

  await expect(async () => {
    await sender.getByRole('textbox', { name: 'Message' }).press('a');
    await expect(reader.getByText('Nadia is typing…')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await submitMessage(sender, 'We are live');
  await reader.getByRole('button', { name: /^Message actions/ }).click();
  await reader.getByRole('button', { name: 'Add reaction' }).click();
  await reader.getByRole('searchbox', { name: 'Search emoji' }).fill('rocket');
  await reader.getByText('🚀', { exact: true }).click();

  await expect(sender.getByRole('checkbox', { name: '🚀 1' })).toBeVisible();
});

test('a long chat opens at the first unread message and pages both ways', async ({
  team,
  signIn,
}) => {
  const { nadia, tom } = team.accounts;
  const groupId = await createGroup(team);
  await postNotes(tom, groupId, 170);
  await callApi(nadia, 'PUT', `/conversations/${groupId}/read-state`, { sequenceNumber: 85 });

  const page = await signIn(nadia, `/conversations/${groupId}`);

  await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  await expect(getBubble(page, 'Note 86.')).toBeInViewport();
  await scrollUntilVisible(page, 'Note 1.', -600);
  await scrollUntilVisible(page, 'Note 170.', 600);
  expect(await page.getByTestId('message-row').count()).toBeLessThan(60);
});

test('the list holds its position while an older page loads', async ({ team, signIn }) => {
  const groupId = await createGroup(team);
  await postNotes(team.accounts.nadia, groupId, 100);
  const page = await signIn(team.accounts.nadia, `/conversations/${groupId}`);
  await expect(getBubble(page, 'Note 100.')).toBeInViewport();
  let releaseOlderPage = () => {};
  const olderPageReleased = new Promise<void>((resolve) => (releaseOlderPage = resolve));
  await page.route(/messages\?.*cursor=/, (route) =>
    olderPageReleased.then(() => route.continue()),
  );
  await scrollUntilVisible(page, 'Note 51.', -600);

  releaseOlderPage();

  await expect(getBubble(page, 'Note 49.')).toBeAttached();
  await expect(getBubble(page, 'Note 52.')).toBeInViewport();
});

test('a linked old message is shown, and sending returns to the latest', async ({
  team,
  signIn,
}) => {
  const groupId = await createGroup(team);
  const ids = await postNotes(team.accounts.tom, groupId, 120);
  const page = await signIn(team.accounts.nadia, `/conversations/${groupId}?messageId=${ids[9]}`);
  await expect(getBubble(page, 'Note 10.')).toBeInViewport();

  await submitMessage(page, 'Back to today');

  await expect(getBubble(page, 'Back to today')).toBeInViewport();
});

test('messages and an edit made while disconnected appear once and in order', async ({
  team,
  signIn,
}) => {
  const { nadia, tom } = team.accounts;
  const groupId = await createGroup(team);
  const editedId = await postMessage(tom, groupId, 'Launch on Tuesday');
  const page = await signIn(nadia, `/conversations/${groupId}`);
  await expect(getBubble(page, 'Launch on Tuesday')).toBeVisible();
  await page.context().setOffline(true);
  await postNotes(tom, groupId, 60);
  await callApi(tom, 'PATCH', `/messages/${editedId}`, { text: 'Launch on Friday' });

  await page.context().setOffline(false);
  await postMessage(tom, groupId, 'Note 61.');

  await scrollUntilVisible(page, 'Note 61.', 600);
  await expect(getBubble(page, 'Note 60.')).toHaveCount(1);
  await scrollUntilVisible(page, 'Launch on Friday', -600);
});

test('a button leads to a new reply whose parent is off screen', async ({ team, signIn }) => {
  const { nadia, tom } = team.accounts;
  const groupId = await createGroup(team);
  const [parentId] = await postNotes(nadia, groupId, 30);
  const reply = { text: 'Late answer', parentId };
  await callApi(tom, 'POST', `/conversations/${groupId}/messages`, reply);
  const page = await signIn(nadia, `/conversations/${groupId}`);

  await page.getByRole('button', { name: 'New reply from Tom' }).click();

  await expect(getBubble(page, 'Late answer')).toBeVisible();
});

test('a swipe to the left opens the reply thread', async ({ team, signIn }) => {
  const groupId = await createGroup(team);
  await postMessage(team.accounts.nadia, groupId, 'Who takes the notes?');
  const page = await signIn(team.accounts.nadia, `/conversations/${groupId}`);
  const { y, height } = (await getBubble(page, 'Who takes the notes?').boundingBox())!;

  await page.mouse.move(130, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(10, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'No replies yet' })).toBeVisible();
});
