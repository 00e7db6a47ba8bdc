import { expect } from '@playwright/test';

import { getButton, getImageWidth } from '../support/attachments';
import { test } from '../support/fixtures';

test('an image in a chat is saved to the photos, with a confirmation', async ({ demo, signIn }) => {
  const chatPath = `/conversations/${demo.conversationIds['nadia+olena']}`;
  const page = await signIn(demo.accounts.nadia, chatPath);
  await getButton(page, 'Open image harbour-logo.jpg').click();
  await expect.poll(() => getImageWidth(page.getByTestId('image-viewer-image'))).toBe(1200);

  await getButton(page, 'Save to Photos').click();

  await expect(page.getByRole('dialog').getByText('Saved to Photos')).toBeVisible();
  expect(await page.evaluate(() => globalThis.crewlineFakes.photoSaver.savedPhotos)).toMatchObject([
    { name: 'harbour-logo.jpg', mimeType: 'image/jpeg' },
  ]);
});
