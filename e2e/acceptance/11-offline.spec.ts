import { expect } from '@playwright/test';

import { createGroup, getBubble, postMessage } from '../support/chat';
import { test } from '../support/fixtures';

test('offline, the banner shows and sending is disabled until the network returns', async ({
  team,
  signIn,
  t,
}) => {
  const groupId = await createGroup(team);
  await postMessage(team.accounts.tom, groupId, 'Call at ten?');
  const page = await signIn(team.accounts.nadia, `/conversations/${groupId}`);
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await expect(getBubble(page, 'Call at ten?')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Ten works');

  await expect(page.getByRole('alert', { name: t('ui:offlineBanner') })).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await expect(getBubble(page, 'Call at ten?')).toBeVisible();

  await page.context().setOffline(false);
  await sendButton.click();

  await expect(getBubble(page, 'Ten works')).toBeVisible();
});
