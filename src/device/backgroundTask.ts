/** The periodic task that the operating system runs while the app is not in the foreground. */
export interface BackgroundTask {
  /** Call once from the entry module: a background launch mounts no component. */
  defineTask(handler: () => Promise<void>): void;
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}
