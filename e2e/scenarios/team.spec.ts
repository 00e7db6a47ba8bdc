import { expect, type Page } from '@playwright/test';

import {
  createFirstAccount,
  generateEmail,
  NEW_PASSWORD,
  pressButton,
  waitForEmailLink,
} from '../support/accounts';
import { test } from '../support/fixtures';
import { callApi } from '../support/workspace';

async function submitPassword(page: Page): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await pressButton(page, 'Sign in');
}

test('a team goes from the first account to a finished task', async ({
  signIn,
  openPhone,
  page,
}) => {
  const owner = await signIn(await createFirstAccount('en'));
  const invitee = await openPhone();
  const inviteeEmail = generateEmail('nora');

  await test.step('the owner creates the workspace and a project', async () => {
    await owner.getByLabel('Workspace name').fill('Foster & Co');
    await pressButton(owner, 'Create workspace');
    await pressButton(owner, 'New project');
    await owner.getByLabel('Name', { exact: true }).fill('Shop launch');
    await pressButton(owner, 'Create project');
    await expect(owner.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
    await pressButton(owner, 'Back');
  });

  await test.step('the owner invites a colleague to the project', async () => {
    await pressButton(owner, 'Invite people');
    await owner.getByLabel('E-mail').fill(inviteeEmail);
    await expect(owner.getByRole('button', { name: 'Projects, Shop launch' })).toBeVisible();
    await pressButton(owner, 'Send');
    await pressButton(owner, 'Done');
  });

  await test.step('the colleague accepts the e-mailed invitation and signs in', async () => {
    await page.goto(await waitForEmailLink(inviteeEmail));
    await page.getByLabel('Your name').fill('Nora Novak');
    await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
    await pressButton(page, 'Join workspace');
    const appUrl = await page.getByRole('link', { name: 'Open Crewline' }).getAttribute('href');
    await invitee.goto(String(appUrl).replace('crewline://', '/'));
    await expect(invitee.getByLabel('E-mail')).toHaveValue(inviteeEmail);
    await submitPassword(invitee);
  });

  await test.step('the colleague creates a task and finishes it', async () => {
    await invitee.getByRole('tab', { name: 'Projects' }).click();
    await pressButton(invitee, /^Shop launch, 2 members/);
    await invitee.getByRole('button', { name: 'New task' }).first().click();
    await invitee.getByLabel('Title').fill('Order the sign');
    await pressButton(invitee, 'Save');
    await pressButton(invitee, 'Start work');
    await pressButton(invitee, 'Send to review');
    await pressButton(invitee, 'Mark as done');
  });

  await expect(owner.getByText('1 of 1 task done')).toBeVisible();
});

test('a member resets a forgotten password by e-mail', async ({ team, openPhone, page }) => {
  const { email } = team.accounts.tom;
  const phone = await openPhone();
  await phone.getByLabel('E-mail').fill(email);
  await pressButton(phone, 'Forgot password?');
  await pressButton(phone, 'Send link');
  await pressButton(phone, 'Back to sign in');

  await page.goto(await waitForEmailLink(email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await submitPassword(phone);

  await expect(phone.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

test('a demotion to client closes the open task at once', async ({ team, signIn }) => {
  const { nadia, tom } = team.accounts;
  const projectId = team.projectIds['Website relaunch'];
  const task = await callApi(nadia, 'POST', '/tasks', { projectId, title: 'Plan the budget' });
  const phone = await signIn(tom, `/tasks/${task.id}`);
  await expect(phone.getByText('Plan the budget').first()).toBeVisible();

  await callApi(nadia, 'PATCH', `/members/${tom.id}`, { role: 'client' });

  await expect(phone.getByText('No longer available')).toBeVisible();
});

test('a removed member is signed out at once', async ({ team, signIn }) => {
  const { nadia, tom } = team.accounts;
  const phone = await signIn(tom);

  await callApi(nadia, 'DELETE', `/members/${tom.id}`);

  await expect(phone.getByText('You were signed out')).toBeVisible();
});

test('a member deletes their account', async ({ team, signIn }) => {
  const phone = await signIn(team.accounts.tom);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(phone, 'Delete account');
  await phone.getByLabel('Enter your password to confirm').fill(team.accounts.tom.password);

  await pressButton(phone, 'Delete my account');

  await expect(phone.getByText('Your account was deleted.')).toBeVisible();
});
