import { expect, type Locator, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

/** Screens beneath the top one stay mounted, and can hold the same text. */
function findText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('a new reading language updates the open chat and its controls', async ({ demo, signIn }) => {
  const { nadia } = demo.accounts;
  const page = await signIn(nadia, `/conversations/${demo.conversationIds['nadia+olena']}`);
  await expect(findText(page, 'The new logo is ready to review.')).toBeVisible();

  await callApi(nadia, 'PATCH', '/me', { readLanguage: 'es' });

  await expect(findText(page, 'El nuevo logo está listo para revisar.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ver original', exact: true })).toBeVisible();
});

test.describe('a German reader', () => {
  test.use({ readLanguage: 'de', locale: 'de-DE' });

  test('reads the original with a label when the translation fails', async ({ demo, signIn }) => {
    const { nadia, olena } = demo.accounts;
    const path = `/conversations/${demo.conversationIds['nadia+olena']}`;
    await callApi(olena, 'PATCH', '/me', { readLanguage: 'en' });
    const page = await signIn(nadia, path);

    await callApi(olena, 'POST', `${path}/messages`, { text: 'Not in the phrase table' });

    await expect(findText(page, 'Keine Übersetzung')).toBeVisible();
    await expect(findText(page, 'Not in the phrase table')).toBeVisible();
  });

  test('edits the original of a translated task', async ({ demo, signIn, t }) => {
    const page = await signIn(demo.accounts.jonas, `/tasks/${demo.taskIds['Fix login']}`);
    await expect(findText(page, 'Anmeldung reparieren').first()).toBeVisible();

    await page.getByRole('button', { name: t('tasks:detail.edit') }).click();

    await expect(page.getByRole('textbox').first()).toHaveValue('Fix login');
  });

  test('switches a new wiki page between translation and original', async ({ team, signIn }) => {
    const { nadia, jonas } = team.accounts;
    await callApi(jonas, 'PATCH', '/me', { readLanguage: 'en' });
    const wikiPage = await callApi(jonas, 'POST', '/wiki', {
      title: 'Release handbook',
      body: '## Deploy\n\n- Tag the release on main.',
    });
    const page = await signIn(nadia, `/wiki/${wikiPage.id}`);
    await expect(findText(page, 'Tagge das Release auf main.')).toBeVisible();

    await page.getByRole('button', { name: 'Original anzeigen', exact: true }).click();

    await expect(findText(page, 'Tag the release on main.')).toBeVisible();
  });
});
