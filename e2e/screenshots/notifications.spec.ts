import { expect, type Page, type Route } from '@playwright/test';

import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { openNotificationSettings, readLinkCode, TelegramChat } from '../support/notifications';

const PREFS_URL = `${SERVER_URL}/prefs`;

/** Changes the permission as the system settings would, while the app is in the background. */
async function setPermission(page: Page, permission: 'denied' | 'undetermined'): Promise<void> {
  await page.evaluate((value) => {
    globalThis.crewlineFakes.notificationDisplay.permission = value;
    for (const visibilityState of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }, permission);
}

test('notification settings', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.nadia);
  await openNotificationSettings(page, t);
  const telegramSwitch = page.getByRole('switch', { name: 'Telegram' });
  await expect(telegramSwitch).toBeVisible();
  await saveScreenshot(page, 'notifications-settings');

  await telegramSwitch.click();
  const linkCode = await readLinkCode(page);
  await saveScreenshot(page, 'notifications-telegram-code');

  await new TelegramChat().sendLinkCode(linkCode);
  const doneButton = page.getByRole('button', { name: t('common:actions.done') });
  await expect(doneButton).toBeVisible();
  await saveScreenshot(page, 'notifications-telegram-linked');

  await doneButton.click();
  await saveScreenshot(page, 'notifications-settings-connected');

  await page.getByRole('switch', { name: t('notifications:quietHours.switch') }).click();
  const endRow = page.getByRole('button', { name: `${t('notifications:quietHours.end')},` });
  await page.getByText(t('notifications:quietHours.footer')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'notifications-quiet-hours');

  await endRow.click();
  await saveScreenshot(page, 'notifications-quiet-hours-picker');
});

test('notification permission', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.nadia);
  await setPermission(page, 'undetermined');
  const laterButton = page.getByRole('button', { name: t('notifications:permission.later') });
  await expect(laterButton).toBeVisible();
  await saveScreenshot(page, 'notifications-permission-prompt');

  await laterButton.click();
  await openNotificationSettings(page, t);
  await setPermission(page, 'denied');
  await expect(page.getByText(t('notifications:permission.deniedTitle'))).toBeVisible();
  await saveScreenshot(page, 'notifications-permission-denied');

  await page.context().setOffline(true);
  await expect(page.getByRole('switch', { name: 'Push' })).toBeDisabled();
  await saveScreenshot(page, 'notifications-offline');
});

test('notification settings states', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.nadia);
  const pendingRoutes: Route[] = [];
  await page.route(PREFS_URL, (route) => pendingRoutes.push(route));
  await openNotificationSettings(page, t);
  await saveScreenshot(page, 'notifications-loading');

  await page.route(PREFS_URL, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  const retryButton = page.getByRole('button', { name: t('common:actions.retry') });
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, 'notifications-error');

  await page.route(PREFS_URL, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), availableChannels: ['push'] };
    await route.fulfill({ response, json });
  });
  await retryButton.click();
  await expect(page.getByText(t('notifications:channels.unavailableFooter'))).toBeVisible();
  await saveScreenshot(page, 'notifications-unavailable');
});

test('expired Telegram code', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.nadia);
  await page.route(`${SERVER_URL}/telegram/code`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), expiresInSeconds: 0 } });
  });
  await openNotificationSettings(page, t);
  await page.getByRole('switch', { name: 'Telegram' }).click();
  await expect(page.getByText(t('notifications:telegram.expired'))).toBeVisible();
  await saveScreenshot(page, 'notifications-telegram-expired');
});
