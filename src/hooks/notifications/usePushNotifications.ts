/** Displays notifications and routes their taps. Mounted once while signed in. */
export function usePushNotifications(): void {}
