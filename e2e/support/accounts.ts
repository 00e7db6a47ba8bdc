import { expect, type Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { SERVER_ENVIRONMENT } from './environment';
import { callStandIn } from './workspace';

export const NEW_PASSWORD = 'a long enough password';

export function generateEmail(name: string): string {
  return `${name}@${randomUUID().slice(0, 6)}.example`;
}

/** Runs the operator's `crewline create-account` against the test server's database. */
export async function createFirstAccount(
  language: string,
): Promise<{ email: string; password: string }> {
  const email = generateEmail('fay');
  const command = ['-C', 'server', 'run', 'python', '-m', 'dev', 'crewline', 'create-account'];
  const options = [
    `--email=${email}`,
    '--name=Fay Foster',
    `--language=${language}`,
    `--password=${NEW_PASSWORD}`,
  ];
  await promisify(execFile)('poetry', [...command, ...options], {
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  return { email, password: NEW_PASSWORD };
}

export async function waitForEmailLink(recipient: string): Promise<string> {
  const path = `/mail/messages?recipient=${encodeURIComponent(recipient)}`;
  const findLink = async () => (await callStandIn<{ links: string[] }[]>('GET', path))[0]?.links[0];
  await expect.poll(findLink).toBeDefined();
  return String(await findLink());
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
