import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { createWikiPage, FILLER_PARAGRAPHS } from '../support/wiki';
import { callApi } from '../support/workspace';

test('a section link opens its heading, on a page that lists the task', async ({
  team,
  signIn,
}) => {
  const { jonas, tom } = team.accounts;
  const pageId = await createWikiPage(jonas, `Intro\n\n${FILLER_PARAGRAPHS}## Deploy\n\nTag it.`);
  const task = await callApi(jonas, 'POST', '/tasks', {
    projectId: team.projectIds['Website relaunch'],
    title: 'Fix login',
    status: 'in_progress',
    wikiLinks: [{ pageId, headingSlug: 'deploy' }],
  });
  const page = await signIn(tom, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Deploy, Release handbook' }).click();

  await expect(page.getByRole('heading', { name: 'Deploy' })).toBeInViewport();
  await expect(page.getByText('Intro')).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Fix login, In progress' })).toBeInViewport();
});
