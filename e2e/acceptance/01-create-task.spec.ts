import { expect } from '@playwright/test';

import { openBoard } from '../support/board';
import { test } from '../support/fixtures';

test('a new task appears under To do on two phones', async ({ team, signIn, t }) => {
  const { jonas, tom } = team.accounts;
  const [managerPage, executorPage] = await Promise.all([signIn(jonas), signIn(tom)]);
  await Promise.all([openBoard(managerPage, t), openBoard(executorPage, t)]);
  await expect(executorPage.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
  const pressButton = (name: string) =>
    managerPage.getByRole('button', { name, exact: true }).click();

  await pressButton('New task');
  await managerPage.getByLabel('Title').fill('Fix login');
  await pressButton('Priority, Normal');
  await managerPage.getByRole('radio', { name: 'High' }).click();
  await pressButton('Due, None');
  await pressButton('Tomorrow');
  await pressButton('Estimate, None');
  await managerPage.getByLabel('Hours').fill('2');
  await pressButton('Done');
  await pressButton('Tags, None');
  await managerPage.getByLabel('Add a tag').fill('bug');
  await pressButton('Done');
  await pressButton('Assignees, None');
  await managerPage.getByRole('checkbox', { name: tom.displayName }).click();
  await pressButton('Done');
  await pressButton('Save');
  await expect(managerPage.getByRole('button', { name: 'Status, To do' })).toBeVisible();
  await pressButton('Back');

  for (const page of [managerPage, executorPage]) {
    const cardName = `Fix login, To do, High, Tomorrow, ${tom.displayName}`;
    await expect(page.getByRole('button', { name: cardName })).toContainText('bug');
    await expect(page.getByRole('button', { name: 'To do, 1 task, 2 h' })).toBeVisible();
  }
});
