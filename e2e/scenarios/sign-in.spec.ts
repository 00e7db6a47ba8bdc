import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a member signs in and arrives in the Inbox', async ({ team, signIn }) => {
  const page = await signIn(team.accounts.nadia);

  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

test('the session survives a restart without a network', async ({ team, signIn }) => {
  const page = await signIn(team.accounts.nadia, '/');
  await page.context().setOffline(true);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a wrong password is reported', async ({ team, openPhone }) => {
  const page = await openPhone();
  await page.getByLabel('E-mail').fill(team.accounts.nadia.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');

  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('Wrong credentials')).toBeVisible();
});
