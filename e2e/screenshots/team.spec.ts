import { expect, type Page } from '@playwright/test';

import {
  createFirstAccount,
  generateEmail,
  NEW_PASSWORD,
  pressButton,
  waitForEmailLink,
} from '../support/accounts';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { type Account, callApi } from '../support/workspace';

async function pressRow(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: label }).first().click();
}

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').last().getByRole('button').first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function inviteMember(owner: Account, email: string, role: string): Promise<{ acceptUrl: string }> {
  return callApi(owner, 'POST', '/invitations', { email, role });
}

test('first run', async ({ signIn, readLanguage, t, saveScreenshot }) => {
  const page = await signIn(await createFirstAccount(readLanguage));
  await saveScreenshot(page, 'team-create-workspace');
  await page.getByLabel(t('auth:workspace.name')).fill('Foster & Co');
  await pressButton(page, t('auth:workspace.submit'));
  await page.getByText(t('projects:empty.ownerTitle')).waitFor();
  await saveScreenshot(page, 'projects-first-run');
  await pressButton(page, t('projects:create.title'));
  await page.getByLabel(t('projects:fields.name'), { exact: true }).fill('Shop launch');
  await saveScreenshot(page, 'projects-new');
  await pressButton(page, t('projects:create.submit'));
  await pressButton(page, t('ui:back'));
  await page.getByText(t('team:firstInvitation.title')).waitFor();
  await saveScreenshot(page, 'projects-first-invitation');
});

test('projects', async ({ demo, signIn, t, saveScreenshot }) => {
  const { nadia } = demo.accounts;
  const name = 'Annual report 2026 for the Northern Harbour Authority and its partners';
  const { id } = await callApi(nadia, 'POST', '/projects', { name, language: 'es' });
  await callApi(nadia, 'PATCH', `/projects/${id}`, { archived: true });
  const page = await signIn(nadia);
  await openTab(page, t('common:tabs.projects'));
  await page.getByRole('progressbar').first().waitFor();
  await saveScreenshot(page, 'projects-list');
  await pressButton(page, /^Harbour Coffee brand, /);
  await pressRow(page, t('tasks:board.openSettings'));
  await saveScreenshot(page, 'projects-settings');
  await pressButton(page, t('projects:members.add'));
  await page.getByRole('checkbox').first().click();
  await saveScreenshot(page, 'projects-add-members');
  await closeSheet(page);
  await pressButton(page, t('projects:archive.action'));
  await saveScreenshot(page, 'projects-archive-confirmation');
  await pressButton(page, t('projects:archive.confirm'));
  await page
    .getByRole('status')
    .filter({ hasText: t('projects:archive.notice') })
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'projects-settings-archived');
});

test('projects without data', async ({ team, signIn, t, saveScreenshot }) => {
  const { nadia, felix } = team.accounts;
  for (const projectId of Object.values(team.projectIds)) {
    await callApi(nadia, 'DELETE', `/projects/${projectId}/members/${felix.id}`);
  }
  const page = await signIn(felix);
  await openTab(page, t('common:tabs.projects'));
  await page.getByText(t('projects:empty.message')).waitFor();
  await saveScreenshot(page, 'projects-empty');
  await openTab(page, t('common:tabs.profile'));
  await page.context().setOffline(true);
  await saveScreenshot(page, 'profile-client-offline');
});

test('loading and error states', async ({ team, openPhone, t, saveScreenshot }) => {
  const { email, password } = team.accounts.nadia;
  const page = await openPhone();
  const listPattern = new RegExp(`^${SERVER_URL}/(projects|members)`);
  // The handler never answers, which keeps the requests pending.
  await page.route(listPattern, () => undefined);
  await page.getByLabel(t('auth:signIn.email'), { exact: true }).fill(email);
  await page.getByLabel(t('auth:signIn.password'), { exact: true }).fill(password);
  await pressButton(page, t('auth:signIn.submit'));
  await openTab(page, t('common:tabs.projects'));
  await saveScreenshot(page, 'projects-loading');
  await pressButton(page, t('team:members.title'));
  await saveScreenshot(page, 'team-members-loading');

  await page.route(listPattern, (route) => route.abort());
  await page.reload();
  await openTab(page, t('common:tabs.projects'));
  await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
  await saveScreenshot(page, 'projects-error');
});

test('members', async ({ team, signIn, t, saveScreenshot }) => {
  const { nadia } = team.accounts;
  await inviteMember(nadia, 'priya@northlight.example', 'manager');
  const page = await signIn(nadia);
  await openTab(page, t('common:tabs.profile'));
  await pressRow(page, t('team:members.title'));
  await page.getByText('priya@northlight.example').waitFor();
  await saveScreenshot(page, 'team-members');
  await pressRow(page, 'priya@northlight.example');
  await saveScreenshot(page, 'team-invitation-actions');
  await closeSheet(page);
  await pressRow(page, 'Jonas Weber');
  await saveScreenshot(page, 'team-member-actions');
  await pressButton(page, t('team:member.changeRole'));
  await saveScreenshot(page, 'team-roles');
  await page.getByRole('radio', { name: t('common:roles.client') }).click();
  await saveScreenshot(page, 'team-role-confirmation');
  await pressButton(page, t('common:actions.cancel'));

  await pressButton(page, t('team:invite.title'));
  await saveScreenshot(page, 'team-invite');
  const emailField = page.getByLabel(t('auth:signIn.email'), { exact: true });
  await emailField.fill('priya@northlight.example');
  await pressButton(page, t('team:invite.submit'));
  await page.getByText(t('team:errors.already_invited')).waitFor();
  await saveScreenshot(page, 'team-invite-duplicate');
  await emailField.fill('sam@northlight.example');
  await pressButton(page, t('team:invite.submit'));
  await page.getByText(t('team:invite.emailed.title')).waitFor();
  await saveScreenshot(page, 'team-invite-sent');
});

test('profile', async ({ team, signIn, t, saveScreenshot }) => {
  const page = await signIn(team.accounts.nadia);
  await openTab(page, t('common:tabs.profile'));
  await saveScreenshot(page, 'profile');
  await pressRow(page, t('settings:profile.readLanguage'));
  await saveScreenshot(page, 'profile-language');
  await closeSheet(page);
  await pressButton(page, `${t('settings:profile.displayName')}, Nadia Karim`);
  await saveScreenshot(page, 'profile-name');
  await closeSheet(page);
  await pressButton(page, t('settings:deletion.title'));
  await saveScreenshot(page, 'profile-delete-only-owner');
  await callApi(team.accounts.nadia, 'PATCH', `/members/${team.accounts.jonas.id}`, {
    role: 'owner',
  });
  await page.getByLabel(t('settings:deletion.password')).waitFor();
  await saveScreenshot(page, 'profile-delete');
  await pressButton(page, t('ui:back'));
  await pressButton(page, t('settings:password.title'));
  await page.getByLabel(t('settings:password.new'), { exact: true }).fill('short');
  await pressButton(page, t('common:actions.save'));
  await saveScreenshot(page, 'profile-password-errors');
});

test('sign in and password reset', async ({ team, openPhone, page, t, saveScreenshot }) => {
  const { email } = team.accounts.nadia;
  const phone = await openPhone();
  await phone.getByText(t('auth:signIn.tagline')).waitFor();
  await saveScreenshot(phone, 'auth-sign-in');
  await phone.getByLabel(t('auth:signIn.email'), { exact: true }).fill(email);
  await phone.getByLabel(t('auth:signIn.password'), { exact: true }).fill('not the password');
  await pressButton(phone, t('auth:signIn.submit'));
  await phone.getByText(t('auth:errors.wrong_credentials')).waitFor();
  await saveScreenshot(phone, 'auth-wrong-credentials');
  await phone.route(`${SERVER_URL}/auth/login`, (route) => route.abort());
  await pressButton(phone, t('auth:signIn.submit'));
  await phone.getByText(t('auth:signIn.noConnectionHint')).waitFor();
  await saveScreenshot(phone, 'auth-no-connection');
  await pressButton(phone, t('auth:signIn.forgotPassword'));
  await saveScreenshot(phone, 'auth-forgot-password');
  await pressButton(phone, t('auth:reset.submit'));
  await phone.getByText(t('auth:reset.sentTitle')).waitFor();
  await saveScreenshot(phone, 'auth-reset-requested');
  await page.goto(await waitForEmailLink(email));
  await saveScreenshot(page, 'web-reset');
});

test('invitation pages', async ({ team, page, saveScreenshot }) => {
  const { acceptUrl } = await inviteMember(team.accounts.nadia, generateEmail('nora'), 'executor');
  await page.goto(acceptUrl);
  await saveScreenshot(page, 'web-join');
  await page.locator('#displayName').fill('Nora Novak');
  await page.locator('#password').fill(NEW_PASSWORD);
  await page.locator('#password').press('Enter');
  await page.getByRole('definition').first().waitFor();
  await saveScreenshot(page, 'web-joined');
  await page.goto(acceptUrl);
  await saveScreenshot(page, 'web-link-used');
});
