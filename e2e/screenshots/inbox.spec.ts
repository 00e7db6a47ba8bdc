import { expect, type Page } from '@playwright/test';

import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

const LONG_PRESS = { delay: 700 };

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

test('Inbox', async ({ demo, signIn, saveScreenshot, t }) => {
  const { nadia } = demo.accounts;
  const updateSettings = (name: string, settings: object) =>
    callApi(nadia, 'PATCH', `/conversations/${demo.conversationIds[name]}/settings`, settings);
  await updateSettings('Design crew', { isPinned: true });
  await updateSettings('Website relaunch', { isMuted: true });
  const page = await signIn(nadia, `/conversations/${demo.conversationIds['nadia+jonas']}`);
  await page.getByRole('textbox').fill('About the invoice');
  await page.getByRole('button', { name: t('ui:back') }).click();
  await expect(getRow(page, 'Design crew')).toBeVisible();
  await saveScreenshot(page, 'inbox-all');

  await getRow(page, 'Design crew').click(LONG_PRESS);
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'inbox-menu');
  await page.getByRole('button', { name: t('ui:close') }).click();

  await page.getByRole('radio', { name: t('inbox:filters.chats') }).click();
  await expect(getRow(page, 'Jonas Weber')).toBeVisible();
  await saveScreenshot(page, 'inbox-chats');

  await page.getByRole('radio', { name: t('inbox:filters.mentions') }).click();
  await expect(page.getByText('@Nadia').first()).toBeVisible();
  await saveScreenshot(page, 'inbox-mentions');

  await page.getByRole('radio', { name: t('inbox:filters.all') }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('ui:offlineBanner'))).toBeVisible();
  await saveScreenshot(page, 'inbox-offline');
});

test('Inbox states', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.grace);
  await expect(page.getByText(t('inbox:empty.all.title'))).toBeVisible();
  await saveScreenshot(page, 'inbox-empty');

  await page.getByRole('radio', { name: t('inbox:filters.mentions') }).click();
  await expect(page.getByText(t('inbox:empty.mentions.title'))).toBeVisible();
  await saveScreenshot(page, 'inbox-mentions-empty');

  await page.route(`${SERVER_URL}/conversations?filter=tasks`, () => undefined);
  await page.getByRole('radio', { name: t('inbox:filters.tasks') }).click();
  await saveScreenshot(page, 'inbox-loading');

  await page.route(`${SERVER_URL}/conversations?filter=chats`, (route) => route.abort());
  await page.getByRole('radio', { name: t('inbox:filters.chats') }).click();
  await expect(page.getByRole('button', { name: t('ui:retry') })).toBeVisible();
  await saveScreenshot(page, 'inbox-error');
});

test('Search', async ({ demo, signIn, saveScreenshot, t }) => {
  const page = await signIn(demo.accounts.nadia);

  await page.getByRole('searchbox').fill('log');
  await expect(page.getByRole('heading', { name: t('search:kinds.task') })).toBeVisible();
  await saveScreenshot(page, 'search-results');

  await page.getByRole('radio', { name: t('search:kinds.message') }).click();
  await expect(page.getByLabel(t('ui:loading'))).toBeHidden();
  await saveScreenshot(page, 'search-messages');

  await page.getByRole('radio', { name: t('search:kinds.all') }).click();
  await page.getByRole('searchbox').fill('rel');
  await expect(page.getByRole('heading', { name: t('search:kinds.conversation') })).toBeVisible();
  await saveScreenshot(page, 'search-all-kinds');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText(t('search:empty.title'))).toBeVisible();
  await saveScreenshot(page, 'search-empty');
});

test('New chat', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.nadia);
  const createButton = page.getByRole('button', { name: t('common:actions.create') });
  await page.getByRole('button', { name: t('inbox:newChat.title') }).click();
  await expect(getRow(page, 'Olena Melnyk')).toBeVisible();
  await saveScreenshot(page, 'new-chat-direct');

  await page.getByRole('tab', { name: t('inbox:kinds.group') }).click();
  await createButton.click();
  await expect(page.getByText(t('inbox:errors.group_name_required'))).toBeVisible();
  await saveScreenshot(page, 'new-chat-errors');

  await page.getByLabel(t('inbox:groupName')).fill('Launch team');
  await page.getByRole('checkbox', { name: /^Jonas/ }).click();
  await page.getByRole('checkbox', { name: /^Grace/ }).click();
  await saveScreenshot(page, 'new-chat-group');

  await createButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'new-chat-client-warning');
});

test('Conversation info', async ({ demo, signIn, saveScreenshot, t }) => {
  const page = await signIn(demo.accounts.nadia);
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  async function openInfo(title: string): Promise<void> {
    await getRow(page, title).click(LONG_PRESS);
    await pressButton(t('inbox:info.title'));
    await expect(page.getByRole('switch', { name: t('inbox:menu.pin') })).toBeVisible();
  }

  await page.getByRole('radio', { name: t('inbox:filters.chats') }).click();
  await openInfo('Design crew');
  await saveScreenshot(page, 'conversation-info-group');

  await pressButton(t('inbox:info.addPeople'));
  await page.getByRole('checkbox', { name: /^Grace/ }).click();
  await saveScreenshot(page, 'conversation-info-add');
  await pressButton(t('ui:close'));

  await getRow(page, t('inbox:groupName')).click();
  await saveScreenshot(page, 'conversation-info-rename');
  await pressButton(t('ui:close'));

  await getRow(page, 'Olena Melnyk').click();
  await saveScreenshot(page, 'conversation-info-member');
  await pressButton(t('ui:close'));

  await pressButton(t('ui:back'));
  await openInfo('Olena Melnyk');
  await saveScreenshot(page, 'conversation-info-direct');

  await pressButton(t('ui:back'));
  await openInfo('Website relaunch');
  await saveScreenshot(page, 'conversation-info-project');
});
