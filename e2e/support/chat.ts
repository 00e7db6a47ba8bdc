import type { Locator, Page } from '@playwright/test';

import { type Account, callApi, type Workspace } from './workspace';

/** Creates a group of Nadia, Jonas and Tom, and returns its id. */
export async function createGroup({ accounts }: Workspace): Promise<string> {
  const body = {
    kind: 'group',
    name: 'Launch crew',
    memberIds: [accounts.jonas.id, accounts.tom.id],
  };
  return (await callApi(accounts.nadia, 'POST', '/conversations', body)).id;
}

export async function postMessage(
  author: Account,
  conversationId: string,
  text: string,
): Promise<string> {
  return (await callApi(author, 'POST', `/conversations/${conversationId}/messages`, { text })).id;
}

export function getBubble(page: Page, text: string | RegExp): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export async function submitMessage(page: Page, text: string, label = 'Message'): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Holds the pointer on `target` until `result` is visible. */
export async function pressUntilVisible(target: Locator, result: Locator): Promise<void> {
  await target.hover({ position: { x: 6, y: 12 } });
  await target.page().mouse.down();
  await result.waitFor();
  await target.page().mouse.up();
}
