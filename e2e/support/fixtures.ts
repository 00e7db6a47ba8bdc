import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SERVER_URL } from './environment';
import { servePreview } from './preview';
import { createTranslator } from './translate';
import { type Account, createWorkspace, type Workspace } from './workspace';

export interface PhoneOptions {
  readLanguage: string;
}

interface Fixtures {
  /** The demo members and their three projects, without tasks or messages. */
  team: Workspace;
  /** A private copy of the whole demo workspace. */
  demo: Workspace;
  t: TFunction;
  /** Starts the app on a new phone, signed out, with the server address set. */
  openPhone: () => Promise<Page>;
  /** Signs in on a new phone, then starts the app at the deep link `path`, if one is given. */
  signIn: (account: Pick<Account, 'email' | 'password'>, path?: string) => Promise<Page>;
  saveScreenshot: (page: Page, name: string) => Promise<void>;
}

/** Sheets and skeletons animate in JavaScript, so wait until two captures are the same. */
async function waitForStableScreen(page: Page): Promise<void> {
  let previousCapture = '';
  const isUnchanged = async () => {
    const capture = (await page.screenshot({ scale: 'css', type: 'jpeg' })).toString('base64');
    const isSame = capture === previousCapture;
    previousCapture = capture;
    return isSame;
  };
  for (let attempt = 0; attempt < 8 && !(await isUnchanged()); attempt++) {
    await page.waitForTimeout(120);
  }
}

export const test = baseTest.extend<Fixtures & PhoneOptions>({
  readLanguage: ['en', { option: true }],
  team: async ({ readLanguage }, provide) => provide(await createWorkspace(false, readLanguage)),
  demo: async ({ readLanguage }, provide) => provide(await createWorkspace(true, readLanguage)),
  t: async ({ readLanguage }, provide) => provide(await createTranslator(readLanguage)),

  openPhone: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      await servePreview(context);
      // The export is a release build, whose Sign in refuses the test server's HTTP address.
      await context.addInitScript((url) => localStorage.setItem('serverUrl', url), SERVER_URL);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto('/');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },

  signIn: async ({ openPhone, t }, provide) =>
    provide(async ({ email, password }, path) => {
      const page = await openPhone();
      const submitButton = page.getByRole('button', { name: t('auth:signIn.submit'), exact: true });
      await page.getByLabel(t('auth:signIn.email'), { exact: true }).fill(email);
      await page.getByLabel(t('auth:signIn.password'), { exact: true }).fill(password);
      await submitButton.click();
      await expect(page.getByText(t('auth:signIn.tagline'))).toBeHidden();
      if (path) {
        await page.goto(path);
      }
      return page;
    }),

  // Playwright reads a fixture's dependencies from its first parameter, so it must be a pattern.
  // eslint-disable-next-line no-empty-pattern
  saveScreenshot: async ({}, provide, { project }) =>
    provide(async (page, name) => {
      await waitForStableScreen(page);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    }),
});
