import { expect } from '@playwright/test';

import { createTextFile, getButton, getImageWidth, setPickResult } from '../support/attachments';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

test('a message waits for its failed upload and reaches the reader after a retry', async ({
  team,
  signIn,
}) => {
  const chatPath = `/conversations/${team.conversationIds['Website relaunch']}`;
  const [author, reader] = await Promise.all([
    signIn(team.accounts.olena, chatPath),
    signIn(team.accounts.tom, chatPath),
  ]);
  await author.route(`${SERVER_URL}/attachments`, (route) => route.abort(), { times: 1 });
  await author.getByRole('textbox', { name: 'Message' }).fill('Notes from today');
  await getButton(author, 'Attach').click();
  await getButton(author, 'Camera').click();

  await getButton(author, 'Send').click();

  await expect(author.getByText('A file didn’t upload')).toBeVisible();
  expect(await callApi(team.accounts.tom, 'GET', `${chatPath}/messages`)).toMatchObject({
    items: [],
  });

  await getButton(author, 'Retry uploading whiteboard.jpg').click();
  await getButton(author, 'Send').click();

  await expect(reader.getByText('Notes from today').last()).toBeVisible();
  await expect.poll(() => getImageWidth(getButton(reader, 'Open image whiteboard.jpg'))).toBe(720);
});

test('a document added in the task editor opens under its own name', async ({ team, signIn }) => {
  const fileName = 'Звіт Größe 50%.txt';
  const task = await callApi(team.accounts.jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Check the report',
  });
  const page = await signIn(team.accounts.jonas, `/tasks/${task.id}`);
  await getButton(page, 'Edit task').click();
  await getButton(page, 'Add attachment').click();
  const files = [createTextFile(fileName, 'Figures')];
  await setPickResult(page, 'documents', { status: 'picked', files });
  await getButton(page, 'Document').click();
  await getButton(page, 'Save').click();

  await getButton(page, `Open ${fileName}, 1 KB`).click();

  await expect
    .poll(() => page.evaluate(() => globalThis.crewlineFakes.fileOpener.openedFiles))
    .toMatchObject([{ name: fileName, mimeType: 'text/plain' }]);
});

test('a new profile photo is shown on the profile', async ({ team, signIn }) => {
  const page = await signIn(team.accounts.lucia);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Change profile photo').click();

  await getButton(page, 'Photo library').click();

  await expect.poll(() => getImageWidth(getButton(page, 'Change profile photo'))).toBe(720);
});
