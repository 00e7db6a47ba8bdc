import { expect } from '@playwright/test';

import { createGroup, getBubble, postMessage, pressUntilVisible } from '../support/chat';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

const isHistoryUrl = (url: URL) => url.origin === SERVER_URL && url.pathname.endsWith('/messages');

test('conversation and its sheets', async ({ demo, signIn, saveScreenshot, t }) => {
  const page = await signIn(
    demo.accounts.nadia,
    `/conversations/${demo.conversationIds['Website relaunch']}`,
  );
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const ownActions = getButton(new RegExp(`^${t('chat:actions.title')}, Nadia`));
  const reaction = page.getByRole('checkbox', { name: '👍 2' });
  await expect(reaction).toBeVisible();
  await saveScreenshot(page, 'chat-conversation');

  await pressUntilVisible(reaction, page.getByRole('dialog'));
  await saveScreenshot(page, 'chat-reactors');
  await getButton(t('ui:close')).click();

  await page.getByRole('textbox').fill('Thanks @');
  await expect(getButton('Jonas Weber')).toBeVisible();
  await saveScreenshot(page, 'chat-mention-suggestions');
  await getButton('Jonas Weber').click();
  await getButton(t('chat:composer.send')).click();

  await expect(getButton(new RegExp(`${t('chat:message.sending')}$`))).toBeHidden();
  await getBubble(page, 'Thanks @Jonas').locator(ownActions).click();
  await saveScreenshot(page, 'chat-actions');
  await page
    .getByRole('dialog')
    .locator(getButton(t('chat:reactions.add')))
    .click();
  await expect(page.getByText('😀', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'chat-emoji-picker');
  await getButton(t('ui:close')).click();

  await getBubble(page, 'Thanks @Jonas').locator(ownActions).click();
  await getButton(t('common:actions.edit')).click();
  await saveScreenshot(page, 'chat-editing');
});

test('threads', async ({ demo, signIn, saveScreenshot, t }) => {
  const page = await signIn(
    demo.accounts.nadia,
    `/conversations/${demo.conversationIds['Fix login']}`,
  );
  const repliesLink = page.getByRole('button', { name: t('chat:thread.replies', { count: 2 }) });
  await expect(repliesLink).toBeVisible();
  await saveScreenshot(page, 'chat-unread');

  await repliesLink.click();
  await expect(getBubble(page, 'Tom Ellison')).toBeVisible();
  await saveScreenshot(page, 'chat-reply-thread');

  await page.goto(`/conversations/${demo.conversationIds['Choose photos for the team page']}`);
  await expect(getBubble(page, 'Grace Whitfield').first()).toBeVisible();
  await page.context().setOffline(true);
  await saveScreenshot(page, 'chat-client-thread-offline');
});

test('long, deleted and failed messages', async ({ team, signIn, saveScreenshot, t }) => {
  const { nadia, jonas, tom } = team.accounts;
  const groupId = await createGroup(team);
  const longId = await postMessage(
    jonas,
    groupId,
    'The launch checklist needs one more pass before Friday. '.repeat(20),
  );
  await postMessage(tom, groupId, `https://example.com/${'a-very-long-address/'.repeat(4)}`);
  await callApi(tom, 'DELETE', `/messages/${await postMessage(tom, groupId, 'Wrong chat')}`);
  await postMessage(nadia, groupId, '🎉');
  const page = await signIn(nadia, `/conversations/${groupId}?messageId=${longId}`);
  await expect(getBubble(page, 'Jonas Weber')).toBeVisible();
  await saveScreenshot(page, 'chat-highlighted-long-text');

  await page.route(isHistoryUrl, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.getByRole('textbox').fill('See you at ten');
  await page.getByRole('button', { name: t('chat:composer.send'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('chat:message.discard') })).toBeInViewport();
  await saveScreenshot(page, 'chat-failed-message');

  await page.getByRole('textbox').fill('Far too long. '.repeat(720));
  await saveScreenshot(page, 'chat-text-too-long');

  await page.getByRole('button', { name: t('ui:back') }).click();
  await expect(page.getByText(t('inbox:row.notSent'))).toBeVisible();
  await saveScreenshot(page, 'inbox-unsent-message');
});

test('a new reply to an old message', async ({ team, signIn, saveScreenshot, t }) => {
  const { nadia, tom } = team.accounts;
  const groupId = await createGroup(team);
  const parentId = await postMessage(nadia, groupId, 'Who takes the notes?');
  for (let number = 1; number <= 15; number++) {
    await postMessage(nadia, groupId, `Agenda item ${number}\nTen minutes`);
  }
  await callApi(tom, 'POST', `/conversations/${groupId}/messages`, { text: 'I do', parentId });

  const page = await signIn(nadia, `/conversations/${groupId}`);

  await expect(page.getByText(t('chat:thread.newReply', { name: 'Tom' }))).toBeVisible();
  await saveScreenshot(page, 'chat-new-reply');
});

test('states', async ({ team, signIn, saveScreenshot, t }) => {
  const groupId = await createGroup(team);
  const page = await signIn(team.accounts.nadia);
  let failRequests = () => {};
  const requestsFailed = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(isHistoryUrl, (route) => requestsFailed.then(() => route.abort()));
  await page.goto(`/conversations/${groupId}`);
  await expect(page.getByRole('textbox')).toBeVisible();
  await saveScreenshot(page, 'chat-loading');

  failRequests();
  const retryButton = page.getByRole('button', { name: t('ui:retry') });
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, 'chat-error');

  await page.unrouteAll();
  await retryButton.click();
  await expect(page.getByText(t('chat:timeline.emptyMessage'))).toBeVisible();
  await saveScreenshot(page, 'chat-empty');

  await page.goto(`/conversations/${team.conversationIds['Website relaunch']}`);
  await callApi(team.accounts.nadia, 'PATCH', `/projects/${team.projectIds['Website relaunch']}`, {
    archived: true,
  });
  await expect(page.getByText(t('chat:composer.archived'))).toBeVisible();
  await saveScreenshot(page, 'chat-archived');

  await page.goto(`/conversations/${team.accounts.nadia.id}`);
  await expect(page.getByText(t('ui:unavailable.title'))).toBeVisible();
  await saveScreenshot(page, 'chat-unavailable');
});
