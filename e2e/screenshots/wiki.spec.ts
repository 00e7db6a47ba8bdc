import { expect, type Page } from '@playwright/test';

import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { buildSectionPath } from '../support/wiki';
import { callApi, type Workspace } from '../support/workspace';

async function findPageId(demo: Workspace, title: string): Promise<string> {
  const { items } = await callApi<{ items: { id: string; title: string }[] }>(
    demo.accounts.nadia,
    'GET',
    '/wiki',
  );
  return items.find((item) => item.title === title)?.id ?? '';
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('list', async ({ demo, signIn, t, saveScreenshot }) => {
  const page = await signIn(demo.accounts.nadia);
  await page.getByRole('tab', { name: t('common:tabs.wiki') }).click();
  await page.getByText(t('wiki:sharedWithClient')).waitFor();
  await saveScreenshot(page, 'wiki-list');

  await page.getByRole('searchbox', { name: t('wiki:list.search') }).fill('zebra');
  await page.getByText(t('wiki:list.noMatchTitle')).waitFor();
  await saveScreenshot(page, 'wiki-list-no-match');
});

test('empty wiki', async ({ team, signIn, t, saveScreenshot }) => {
  const page = await signIn(team.accounts.nadia);
  await page.getByRole('tab', { name: t('common:tabs.wiki') }).click();
  await page.getByText(t('wiki:list.emptyTitle')).waitFor();
  await saveScreenshot(page, 'wiki-list-empty');

  await pressButton(page, t('wiki:list.createFirst'));
  await pressButton(page, t('ui:save'));
  await page.getByText(t('wiki:errors.wiki_title_required')).waitFor();
  await saveScreenshot(page, 'wiki-editor-new');

  await page.getByLabel(t('wiki:editor.titleLabel')).fill('Meeting notes');
  await pressButton(page, t('ui:save'));
  await page.getByText(t('wiki:page.emptyTitle')).waitFor();
  await saveScreenshot(page, 'wiki-page-empty');
});

test('page', async ({ demo, signIn, t, saveScreenshot }) => {
  const pageId = await findPageId(demo, 'Release handbook');
  const page = await signIn(demo.accounts.nadia, `/wiki/${pageId}`);
  await page.getByRole('table').waitFor();
  await saveScreenshot(page, 'wiki-page');

  await pressButton(page, t('wiki:contents.title'));
  await saveScreenshot(page, 'wiki-contents');

  await page.goto(buildSectionPath(pageId, 'deploy'));
  await expect(page.getByTestId('highlighted-heading')).toBeInViewport();
  await saveScreenshot(page, 'wiki-page-section');

  await page.goto(buildSectionPath(pageId, 'removed'));
  await page.getByText(t('wiki:sectionMissing')).waitFor();
  await saveScreenshot(page, 'wiki-page-section-missing');

  await pressButton(page, t('wiki:page.menu'));
  await saveScreenshot(page, 'wiki-page-menu');

  await pressButton(page, t('wiki:delete.action'));
  await saveScreenshot(page, 'wiki-page-delete');
});

test('shared and translated pages', async ({ demo, signIn, t, saveScreenshot }) => {
  const sharedPath = `/wiki/${await findPageId(demo, 'Photo guidelines')}`;
  const page = await signIn(demo.accounts.nadia, sharedPath);
  await page.getByText(t('wiki:sharedWithClient')).waitFor();
  await saveScreenshot(page, 'wiki-page-shared');

  await page.goto(`/wiki/${await findPageId(demo, 'Neue Kunden aufnehmen')}`);
  await page.getByRole('list').waitFor();
  await saveScreenshot(page, 'wiki-page-translated');

  const clientPage = await signIn(demo.accounts.grace, sharedPath);
  await clientPage.getByRole('table').waitFor();
  await saveScreenshot(clientPage, 'wiki-page-client');
});

test('page states', async ({ team, signIn, t, saveScreenshot }) => {
  const path = '/wiki/00000000-0000-4000-8000-000000000000';
  const page = await signIn(team.accounts.nadia, path);
  await page.getByText(t('wiki:page.unavailable')).waitFor();
  await saveScreenshot(page, 'wiki-page-unavailable');

  await page.route(SERVER_URL + path, () => undefined);
  await page.goto(path);
  await page.getByRole('heading', { name: t('wiki:title') }).waitFor();
  await saveScreenshot(page, 'wiki-page-loading');

  await page.route(SERVER_URL + path, (route) => route.abort());
  await page.goto(path);
  await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
  await saveScreenshot(page, 'wiki-page-error');
});

test('editor', async ({ demo, signIn, t, saveScreenshot }) => {
  const pageId = await findPageId(demo, 'Release handbook');
  const page = await signIn(demo.accounts.nadia, `/wiki/${pageId}`);
  await pressButton(page, t('wiki:editor.editTitle'));
  await page.getByLabel(t('wiki:editor.titleLabel')).fill('Release handbook 2027');
  await saveScreenshot(page, 'wiki-editor');

  await page.getByRole('tab', { name: t('wiki:editor.preview') }).click();
  await saveScreenshot(page, 'wiki-editor-preview');

  await pressButton(page, t('ui:close'));
  await saveScreenshot(page, 'wiki-editor-leave');

  await pressButton(page, t('wiki:leave.keep'));
  await pressButton(page, t('wiki:editor.editTitle'));
  await page.getByText(t('wiki:editor.draftRestored')).waitFor();
  await saveScreenshot(page, 'wiki-editor-draft');

  const changes = { title: 'Releases', revisionNumber: 3 };
  await callApi(demo.accounts.jonas, 'PATCH', `/wiki/${pageId}`, changes);
  await pressButton(page, t('wiki:conflict.resolve'));
  await saveScreenshot(page, 'wiki-editor-conflict');
});

test('history', async ({ demo, signIn, t, saveScreenshot }) => {
  const pageId = await findPageId(demo, 'Release handbook');
  const page = await signIn(demo.accounts.nadia, `/wiki/${pageId}`);
  await pressButton(page, t('wiki:page.menu'));
  await pressButton(page, t('wiki:history.title'));
  await page.getByText(t('wiki:history.current')).waitFor();
  await saveScreenshot(page, 'wiki-history');

  await page.getByText(t('wiki:history.revision', { revisionNumber: 1 })).click();
  await page.getByRole('button', { name: t('wiki:restore.action') }).waitFor();
  await saveScreenshot(page, 'wiki-revision');
});

test('attaching a link', async ({ demo, signIn, t, saveScreenshot }) => {
  const taskId = demo.taskIds['Choose photos for the team page'];
  const page = await signIn(demo.accounts.nadia, `/tasks/${taskId}`);
  await pressButton(page, t('tasks:detail.edit'));
  await pressButton(page, t('wiki:links.attach'));
  const pageRow = page.getByRole('dialog').getByRole('button', { name: /Nadia/ }).first();
  await pageRow.waitFor();
  await saveScreenshot(page, 'wiki-attach-pages');

  await pageRow.click();
  await page.getByText(t('wiki:links.sections')).waitFor();
  await saveScreenshot(page, 'wiki-attach-sections');

  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByText(t('wiki:links.shareTitle')).waitFor();
  await saveScreenshot(page, 'wiki-attach-sharing');

  await pressButton(page, t('wiki:links.shareConfirm'));
  await page.getByText(t('wiki:links.sharedHint')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'wiki-attach-field');
});
