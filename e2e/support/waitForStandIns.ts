import { expect } from '@playwright/test';

import { STAND_IN_URL } from './environment';

export default async function waitForStandIns(): Promise<void> {
  await expect(() => fetch(STAND_IN_URL)).toPass({ timeout: 60_000 });
}
