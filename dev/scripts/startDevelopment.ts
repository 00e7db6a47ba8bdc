/** Starts the development server and, for the modes `app` and `phone`, Expo. */
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const EXPO_COMMANDS: Record<string, string | undefined> = {
  app: 'expo start dev --dev-client',
  phone: 'expo start --dev-client',
};

function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
}

function applyDefaultEnvironment(mode: string): void {
  const { env } = process;
  env.API_HOST ??= mode === 'phone' ? '0.0.0.0' : '127.0.0.1';
  env.API_PORT ??= '8000';
  const hostname = env.API_HOST === '0.0.0.0' ? findNetworkAddress() : env.API_HOST;
  env.PUBLIC_URL ??= `http://${hostname ?? '127.0.0.1'}:${env.API_PORT}`;
  env.EXPO_PUBLIC_SERVER_URL ??= env.PUBLIC_URL;
  // Development needs neither an Expo account nor Expo's online version check.
  env.EXPO_OFFLINE ??= '1';
}

function listCommands(mode: string): ConcurrentlyCommandInput[] {
  const expoCommand = EXPO_COMMANDS[mode];
  return [
    { name: 'api', command: `${SERVER_COMMAND} api ${expoCommand ? '--reload' : ''}` },
    { name: 'worker', command: `${SERVER_COMMAND} worker` },
    { name: 'beat', command: `${SERVER_COMMAND} beat` },
    { name: 'stand-ins', command: `${SERVER_COMMAND} stand-ins` },
    { name: 'telegram', command: `${SERVER_COMMAND} crewline poll-telegram` },
    // Raw output keeps Expo's QR code and keyboard shortcuts.
    ...(expoCommand ? [{ name: 'expo', command: expoCommand, raw: true }] : []),
  ];
}

const [mode = 'app', ...prepareOptions] = process.argv.slice(2);
applyDefaultEnvironment(mode);

const preparation = spawnSync([SERVER_COMMAND, 'prepare', ...prepareOptions].join(' '), {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

concurrently(listCommands(mode), {
  killOthersOn: ['success', 'failure'],
  killTimeout: 5000,
  prefixColors: 'auto',
}).result.catch(() => {
  process.exitCode = 1;
});
