import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceAdapters } from '@dev/device/fakeDeviceAdapters';
import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';

import type { ServerNotification } from '@/services/notifications.service';
import { createServerPushGateway } from '@/services/serverPushGateway';

import { registerBackgroundHandlers } from './backgroundHandlers';

/** Renders the app with the production gateway, and records the body of each alert. */
async function renderWithServerPush(server = new FakeServer()) {
  const deviceAdapters = createFakeDeviceAdapters();
  deviceAdapters.createPushGateway = createServerPushGateway;
  registerBackgroundHandlers(deviceAdapters);
  const displaySpy = jest.spyOn(deviceAdapters.notificationDisplay, 'displayNotification');
  const app = await renderApp({ server, deviceAdapters });
  await waitFor(() => expect(server.http.getRequests('GET /notifications')).not.toEqual([]));

  return {
    ...app,
    listAlerts: () => displaySpy.mock.calls.map(([{ body }]) => body),
    emitNotification: (notification: ServerNotification) =>
      act(async () => server.socket.emitEvent('notification.created', notification)),
  };
}

it('displays a notification from the socket', async () => {
  const { server, emitNotification, listAlerts } = await renderWithServerPush();

  await emitNotification(server.notifications.addNotification({ body: 'Lunch?' }));

  await waitFor(() => expect(listAlerts()).toEqual(['Lunch?']));
});

it('displays the missed notifications on launch, oldest first', async () => {
  const server = new FakeServer();
  server.notifications.addNotification({ body: 'First' });
  server.notifications.addNotification({ body: 'Second' });

  const { listAlerts } = await renderWithServerPush(server);

  await waitFor(() => expect(listAlerts()).toEqual(['First', 'Second']));
});

it('skips a missed notification whose message has been read', async () => {
  const server = new FakeServer();
  server.notifications.addNotification({ body: 'Read', isRead: true });
  server.notifications.addNotification({ body: 'Unread' });

  const { listAlerts } = await renderWithServerPush(server);

  await waitFor(() => expect(listAlerts()).toEqual(['Unread']));
});

it('displays each notification once across the socket and a restart', async () => {
  const { server, emitNotification, listAlerts, restartApp } = await renderWithServerPush();
  server.notifications.addNotification({ body: 'Missed' });
  await emitNotification(server.notifications.addNotification({ body: 'Live' }));

  await restartApp();

  await waitFor(() => expect(listAlerts()).toEqual(['Live', 'Missed']));
});

it('displays missed notifications from the background task', async () => {
  const { server, deviceAdapters, listAlerts } = await renderWithServerPush();
  server.notifications.addNotification({ body: 'Lunch?' });

  await deviceAdapters.backgroundTask.runTask();
  await deviceAdapters.backgroundTask.runTask();

  expect(listAlerts()).toEqual(['Lunch?']);
});

it('displays nothing from a fetch that ends after the sign-out', async () => {
  const { server, deviceAdapters, listAlerts } = await renderWithServerPush();
  server.notifications.addNotification();
  const requestCount = server.http.getRequests('GET /notifications').length;
  const releaseRequest = server.http.delayNextRequest('GET /notifications');
  const backgroundRun = deviceAdapters.backgroundTask.runTask();
  await waitFor(() =>
    expect(server.http.getRequests('GET /notifications')).toHaveLength(requestCount + 1),
  );

  await act(async () => server.socket.emitEvent('session.ended', {}));
  await screen.findByRole('button', { name: 'Sign in' });
  releaseRequest();
  await backgroundRun;

  expect(listAlerts()).toEqual([]);
});
