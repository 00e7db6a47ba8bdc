import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { nativeBackgroundTask } from './nativeBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function runDefinedTask() {
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return executor({ data: undefined, error: null, executionInfo: { eventId: '1', taskName } });
}

it('registers the task that it defined', async () => {
  nativeBackgroundTask.defineTask(jest.fn());

  await nativeBackgroundTask.registerTask();

  const definedTaskName = jest.mocked(defineTask).mock.lastCall?.[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(definedTaskName, { minimumInterval: 15 });
});

it('reports success when the handler resolves', async () => {
  nativeBackgroundTask.defineTask(() => Promise.resolve());

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the handler rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  nativeBackgroundTask.defineTask(() => Promise.reject(new Error('Network Error')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
