import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

test('translation states', async ({ demo, signIn, saveScreenshot, t }) => {
  const { nadia, lucia } = demo.accounts;
  const path = `/conversations/${demo.conversationIds['Design crew']}`;
  await callApi(lucia, 'PATCH', '/me', { readLanguage: 'es' });
  await callApi(lucia, 'POST', `${path}/messages`, { text: '¿Alguien tiene un cargador?' });
  const page = await signIn(nadia, path);
  const findButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });

  await expect(page.getByText(t('translation:unavailable'))).toBeVisible();
  await saveScreenshot(page, 'translation-chat');

  await page.goto(`/tasks/${demo.taskIds['Diseñar las bolsas de café']}`);
  await expect(findButton('translation:showOriginal')).toBeVisible();
  await saveScreenshot(page, 'translation-task');

  await findButton('translation:showOriginal').click();
  await saveScreenshot(page, 'translation-task-original');
});
