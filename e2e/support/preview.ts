import type { BrowserContext } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_URL } from './environment';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Like an installed app, the preview then also starts while the browser is offline. */
export async function servePreview(context: BrowserContext): Promise<void> {
  await context.grantPermissions(['local-network-access', 'clipboard-read', 'clipboard-write']);
  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
    const isFile = pathname !== '/' && existsSync(filePath);
    return route.fulfill({ path: isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html') });
  });
}
