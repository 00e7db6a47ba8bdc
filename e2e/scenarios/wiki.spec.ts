import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { buildSectionPath, createWikiPage, FILLER_PARAGRAPHS } from '../support/wiki';
import { callApi, type Workspace } from '../support/workspace';

function createTask(team: Workspace, fields: object = {}) {
  const projectId = team.projectIds['Website relaunch'];
  return callApi(team.accounts.jonas, 'POST', '/tasks', {
    projectId,
    title: 'Fix login',
    ...fields,
  });
}

const SECTIONS = [
  { source: 'Deploy', slug: 'deploy' },
  { source: 'Deploy', slug: 'deploy-1' },
  { source: 'Розгортання', slug: 'розгортання' },
  { source: '¿Qué pasa? (CI/CD)', slug: '¿qué-pasa?-(ci/cd)' },
  { source: '**Roll** back', slug: 'roll-back' },
];

test('each kind of slug opens its section from a cold start', async ({ team, signIn }) => {
  const body = SECTIONS.map(
    ({ source, slug }) => `${FILLER_PARAGRAPHS}## ${source}\n\nBelow ${slug}\n\n`,
  ).join('');
  const pageId = await createWikiPage(team.accounts.jonas, body);
  const page = await signIn(team.accounts.tom);

  for (const { slug } of SECTIONS) {
    await test.step(slug, async () => {
      await page.goto(buildSectionPath(pageId, slug));

      await expect(page.getByTestId('highlighted-heading')).toBeInViewport();
      await expect(page.getByText(`Below ${slug}`, { exact: true })).toBeInViewport();
    });
  }
});

test('a page of 200,000 characters mounts only the blocks near a section', async ({
  team,
  signIn,
}) => {
  const sections = Array.from({ length: 2000 }, (_, index) =>
    `## Step ${index}\n\nSome **text**`.padEnd(98, ' and more'),
  );
  const pageId = await createWikiPage(team.accounts.jonas, `${sections.join('\n\n')}\n\n`);

  const page = await signIn(team.accounts.tom, buildSectionPath(pageId, 'step-1900'));

  await expect(page.getByRole('heading', { name: 'Step 1900' })).toBeInViewport();
  expect(await page.getByRole('heading', { name: /^Step/ }).count()).toBeLessThan(60);
});

test('a task link follows the status while the page is open', async ({ team, signIn }) => {
  const task = await createTask(team);
  const pageId = await createWikiPage(
    team.accounts.jonas,
    `[Fix login](crewline://tasks/${task.id})`,
  );
  const page = await signIn(team.accounts.tom, `/wiki/${pageId}`);
  await expect(page.getByRole('link', { name: 'Fix login, To do' })).toBeVisible();

  await callApi(team.accounts.jonas, 'PATCH', `/tasks/${task.id}`, { status: 'in_progress' });

  await expect(page.getByRole('link', { name: 'Fix login, In progress' })).toBeVisible();
});

test('a manager writes a page with the toolbar and Insert task', async ({ team, signIn }) => {
  await createTask(team);
  const page = await signIn(team.accounts.jonas);
  await page.getByRole('tab', { name: 'Wiki' }).click();
  await page.getByRole('button', { name: 'New page' }).click();

  await page.getByLabel('Page title').fill('Releases');
  await page.getByRole('button', { name: 'Bold' }).click();
  await page.keyboard.type('First');
  await page.keyboard.press('End');
  await page.getByRole('button', { name: 'Insert task' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Fix login/ })
    .click();
  await expect(page.getByLabel('Page text')).toHaveValue(/^\*\*First\*\* \[Fix login\]/);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('link', { name: 'Fix login, To do' })).toBeVisible();
});

test('a draft survives a restart', async ({ team, signIn }) => {
  const pageId = await createWikiPage(team.accounts.jonas, 'Original');
  const page = await signIn(team.accounts.jonas, `/wiki/${pageId}`);
  await page.getByRole('button', { name: 'Edit page' }).click();
  await page.getByLabel('Page text').fill('Unsaved words');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Unsaved words'));

  await page.goto(`/wiki/${pageId}`);
  await page.getByRole('button', { name: 'Edit page' }).click();

  await expect(page.getByLabel('Page text')).toHaveValue('Unsaved words');
});

test('an open page closes for a client who is unassigned', async ({ team, signIn }) => {
  const { jonas, grace } = team.accounts;
  const pageId = await createWikiPage(jonas, 'Shared words');
  const task = await createTask(team, { assigneeIds: [grace.id], wikiLinks: [{ pageId }] });
  const page = await signIn(grace, `/wiki/${pageId}`);
  await expect(page.getByText('Shared words')).toBeVisible();

  await callApi(jonas, 'PATCH', `/tasks/${task.id}`, { assigneeIds: [] });

  await expect(page.getByText('This page is no longer available')).toBeVisible();
});

test('a manager attaches a section in the task editor', async ({ team, signIn }) => {
  await createWikiPage(team.accounts.jonas, '## Deploy');
  const task = await createTask(team);
  const page = await signIn(team.accounts.jonas, `/tasks/${task.id}`);

  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('button', { name: 'Attach wiki link' }).click();
  await page.getByRole('button', { name: /^Release handbook/ }).click();
  await page.getByRole('button', { name: 'Deploy' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Deploy, Release handbook' })).toBeVisible();
});
