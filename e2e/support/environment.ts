import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The runner chooses the port, and its workers inherit the variable.
process.env.E2E_API_PORT ??= String(21_000 + (process.pid % 1000));
const apiPort = Number(process.env.E2E_API_PORT);

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/');
databaseUrl.pathname = `/crewline_e2e_${apiPort}`;

export const SERVER_URL = `http://127.0.0.1:${apiPort}`;
export const STAND_IN_URL = `http://127.0.0.1:${apiPort + 1000}`;
/** Nothing listens here: `servePreview` answers the browser's requests from the exported files. */
export const PREVIEW_URL = 'http://localhost:8081';

export const SERVER_ENVIRONMENT = {
  API_HOST: '127.0.0.1',
  API_PORT: String(apiPort),
  PUBLIC_URL: SERVER_URL,
  DATABASE_URL: databaseUrl.href,
};

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}
