import { expect } from '@playwright/test';

import {
  createGroup,
  getBubble,
  postMessage,
  pressUntilVisible,
  submitMessage,
} from '../support/chat';
import { test } from '../support/fixtures';

test('two replies are listed in the thread and counted on their parent', async ({
  team,
  signIn,
}) => {
  const groupId = await createGroup(team);
  await postMessage(team.accounts.tom, groupId, 'Which font do we use?');
  const page = await signIn(team.accounts.nadia, `/conversations/${groupId}`);
  const replyButton = page.getByRole('button', { name: 'Reply', exact: true });

  await pressUntilVisible(getBubble(page, 'Which font do we use?'), replyButton);
  await replyButton.click();
  await submitMessage(page, 'Inter for the text', 'Reply');
  await submitMessage(page, 'And for the headings', 'Reply');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: '2 replies' }).click();

  await expect(getBubble(page, 'Inter for the text')).toBeVisible();
  await expect(getBubble(page, 'And for the headings')).toBeVisible();
});
