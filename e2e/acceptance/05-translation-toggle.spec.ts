import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

const ENGLISH_TEXT = 'Launch moves to Friday.';
const GERMAN_TEXT = 'Der Launch wird auf Freitag verschoben.';

test('a German reader sees the translation and can reveal the English original', async ({
  team,
  signIn,
}) => {
  const { nadia, jonas } = team.accounts;
  const { conversationId } = await callApi<{ conversationId: string }>(nadia, 'POST', '/projects', {
    name: 'Spring campaign',
    language: 'en',
  });
  await callApi(nadia, 'POST', `/conversations/${conversationId}/messages`, { text: ENGLISH_TEXT });
  await callApi(jonas, 'PATCH', '/me', { readLanguage: 'de' });
  const page = await signIn(jonas, `/conversations/${conversationId}`);
  const findText = (text: string) => page.getByText(text).filter({ visible: true });

  await expect(findText(GERMAN_TEXT)).toBeVisible();
  await expect(findText(ENGLISH_TEXT)).toBeHidden();

  await page.getByRole('button', { name: 'Original anzeigen', exact: true }).click();

  await expect(findText(ENGLISH_TEXT)).toBeVisible();
  await expect(findText(GERMAN_TEXT)).toBeHidden();
});
