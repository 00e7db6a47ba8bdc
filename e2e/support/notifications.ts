import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomInt } from 'node:crypto';

import type {} from '../../dev/device/fakeDeviceAdapters';
import { type Account, callApi, callStandIn } from './workspace';

const LINK_CODE_PATTERN = /^[2-9A-Z]{8}$/;

/** A user's chat with the bot in the Telegram stand-in. */
export class TelegramChat {
  private readonly path = `/telegram/chats/${randomInt(1, 2 ** 40)}/messages`;

  async sendLinkCode(linkCode: string): Promise<void> {
    await callStandIn('POST', this.path, { text: `/start ${linkCode}` });
    await expect.poll(() => this.listTexts()).toHaveLength(1);
  }

  async connect(account: Account): Promise<void> {
    const { linkCode } = await callApi<{ linkCode: string }>(account, 'POST', '/telegram/code');
    await this.sendLinkCode(linkCode);
  }

  /** What the bot has sent, beginning with its reply to the link code. */
  async listTexts(): Promise<string[]> {
    const messages = await callStandIn<{ text: string }[]>('GET', this.path);
    return messages.map(({ text }) => text);
  }
}

export function readLinkCode(page: Page): Promise<string> {
  return page.getByRole('dialog').getByText(LINK_CODE_PATTERN).innerText();
}

export function listPushBodies(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    globalThis.crewlineFakes.notificationDisplay.displayedNotifications.map(({ body }) => body),
  );
}

export function tapNotification(page: Page, notificationId: string): Promise<void> {
  return page.evaluate(
    (id) => globalThis.crewlineFakes.notificationDisplay.tapNotification(id),
    notificationId,
  );
}

export async function openNotificationSettings(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
  await page.getByRole('button', { name: t('settings:profile.notifications') }).click();
}
