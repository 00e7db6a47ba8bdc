import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function openBoard(
  page: Page,
  t: TFunction,
  projectName = 'Website relaunch',
): Promise<void> {
  await page.getByRole('tab', { name: t('common:tabs.projects') }).click();
  await page.getByRole('button', { name: projectName }).click();
}
