import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTask } from '../backgroundTask';

const TASK_NAME = 'fetch-notifications';

/** The shortest interval that Android allows. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const nativeBackgroundTask: BackgroundTask = {
  defineTask(handler) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await handler();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(`Background task "${TASK_NAME}" failed: ${String(error)}`);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
