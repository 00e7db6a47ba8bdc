import { expect } from '@playwright/test';

import { createTextFile, getButton, setPickResult } from '../support/attachments';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';

const UPLOAD_URL = `${SERVER_URL}/attachments`;

test('image grid and viewer', async ({ demo, signIn, saveScreenshot, t }) => {
  const chatPath = `/conversations/${demo.conversationIds['nadia+olena']}`;
  const page = await signIn(demo.accounts.nadia, chatPath);
  const tile = getButton(page, t('attachments:openImage', { name: 'harbour-cup.jpg' }));
  await expect(tile.locator('img')).toBeVisible();
  await saveScreenshot(page, 'attachments-image-grid');

  await tile.click();
  await expect(page.getByTestId('image-viewer-image').locator('img')).toBeVisible();
  await saveScreenshot(page, 'attachments-viewer');

  await page.context().setOffline(true);
  await expect(page.getByText(t('attachments:viewer.offline'))).toBeVisible();
  await saveScreenshot(page, 'attachments-viewer-offline');
  await page.context().setOffline(false);

  await page.evaluate(() => (globalThis.crewlineFakes.photoSaver.isPermissionGranted = false));
  await getButton(page, t('attachments:viewer.save')).click();
  await expect(getButton(page, t('attachments:permission.openSettings'))).toBeVisible();
  await saveScreenshot(page, 'attachments-viewer-denied');

  await page.evaluate(() => (globalThis.crewlineFakes.photoSaver.isPermissionGranted = true));
  await getButton(page, t('attachments:viewer.save')).click();
  await expect(page.getByText(t('attachments:viewer.saved'))).toBeVisible();
  await saveScreenshot(page, 'attachments-viewer-saved');
});

test('picker and uploads in the composer', async ({ demo, signIn, saveScreenshot, t }) => {
  const chatPath = `/conversations/${demo.conversationIds['Design crew']}`;
  const page = await signIn(demo.accounts.nadia, chatPath);
  const attachButton = getButton(page, t('chat:composer.attach'));
  await attachButton.click();
  await saveScreenshot(page, 'attachments-picker');

  await setPickResult(page, 'camera', { status: 'denied' });
  await getButton(page, t('attachments:picker.sources.camera')).click();
  await expect(getButton(page, t('attachments:permission.openSettings'))).toBeVisible();
  await saveScreenshot(page, 'attachments-camera-denied');

  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });
  await getButton(page, t('attachments:picker.sources.photoLibrary')).click();
  await expect(getButton(page, t('attachments:remove', { name: 'whiteboard.jpg' }))).toBeVisible();
  await page.route(UPLOAD_URL, () => {}, { times: 1 });
  await attachButton.click();
  await getButton(page, t('attachments:picker.sources.documents')).click();
  await saveScreenshot(page, 'attachments-uploads');

  await getButton(page, t('attachments:upload.cancel', { name: 'Project brief.pdf' })).click();
  await getButton(page, t('attachments:upload.retry', { name: 'lake.jpg' })).click();
  await attachButton.click();
  await getButton(page, t('attachments:picker.sources.photoLibrary')).click();
  await attachButton.click();
  await getButton(page, t('attachments:picker.sources.photoLibrary')).click();
  await attachButton.click();
  const files = [createTextFile('Budget for the relaunch, second quarter.csv', 'Hours;Rate')];
  await setPickResult(page, 'documents', { status: 'picked', files });
  await getButton(page, t('attachments:picker.sources.documents')).click();
  await getButton(page, t('chat:composer.send')).click();
  await expect(page.getByText('+2', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'attachments-many-files');

  const oversizeFile = { ...createTextFile('Raw photos.zip', ''), sizeBytes: 80_000_000 };
  await setPickResult(page, 'documents', { status: 'picked', files: [oversizeFile] });
  await attachButton.click();
  await getButton(page, t('attachments:picker.sources.documents')).click();
  await expect(page.getByText(t('attachments:errors.file_too_large'))).toBeVisible();
  await saveScreenshot(page, 'attachments-oversize');
});

test('files of a task', async ({ demo, signIn, saveScreenshot, t }) => {
  const taskPath = `/tasks/${demo.taskIds['Choose photos for the team page']}`;
  const page = await signIn(demo.accounts.nadia, taskPath);
  const tile = getButton(page, t('attachments:openImage', { name: 'portrait-tom.jpg' }));
  await tile.scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'attachments-task');

  await getButton(page, t('tasks:detail.edit')).click();
  const addButton = getButton(page, t('attachments:addAttachment'));
  const files = [createTextFile('Shot list.pdf', 'Not a PDF'), createTextFile('Crew.csv', 'Name')];
  await setPickResult(page, 'documents', { status: 'picked', files });
  await addButton.click();
  await getButton(page, t('attachments:picker.sources.documents')).click();
  await expect(getButton(page, t('attachments:remove', { name: 'Crew.csv' }))).toBeVisible();
  await page.route(UPLOAD_URL, () => {});
  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });
  await addButton.click();
  await getButton(page, t('attachments:picker.sources.photoLibrary')).click();
  await expect(getButton(page, t('attachments:upload.retry', { name: 'lake.jpg' }))).toBeVisible();
  await addButton.scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'attachments-task-editor');
});

test('profile photo', async ({ team, signIn, saveScreenshot, t }) => {
  const page = await signIn(team.accounts.nadia);
  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
  const photoButton = getButton(page, t('attachments:profilePhoto.change'));
  await photoButton.click();
  await getButton(page, t('attachments:picker.sources.photoLibrary')).click();
  await expect(photoButton.locator('img')).toBeVisible();
  await photoButton.click();
  await saveScreenshot(page, 'attachments-profile-photo');
});
