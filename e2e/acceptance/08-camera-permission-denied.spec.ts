import { expect } from '@playwright/test';

import { getButton, getImageWidth, setPickResult } from '../support/attachments';
import { test } from '../support/fixtures';

test('a denied camera points to the settings, and the photo library still works', async ({
  team,
  signIn,
}) => {
  const chatPath = `/conversations/${team.conversationIds['Website relaunch']}`;
  const page = await signIn(team.accounts.olena, chatPath);
  await getButton(page, 'Attach').click();
  await setPickResult(page, 'camera', { status: 'denied' });

  await getButton(page, 'Camera').click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(
    await page.evaluate(() => globalThis.crewlineFakes.attachmentPicker.openSettingsCount),
  ).toBe(1);

  await getButton(page, 'Photo library').click();
  await getButton(page, 'Send').click();

  await expect.poll(() => getImageWidth(getButton(page, 'Open image lake.jpg'))).toBe(720);
});
