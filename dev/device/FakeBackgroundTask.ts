import type { BackgroundTask } from '@/device/backgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;

  private handler: (() => Promise<void>) | null = null;

  defineTask = (handler: () => Promise<void>): void => {
    this.handler = handler;
  };

  registerTask = async (): Promise<void> => {
    this.isRegistered = true;
  };

  unregisterTask = async (): Promise<void> => {
    this.isRegistered = false;
  };

  /** Runs the handler as the operating system would: only while the task is registered. */
  async runTask(): Promise<void> {
    if (this.isRegistered) {
      await this.handler?.();
    }
  }
}
