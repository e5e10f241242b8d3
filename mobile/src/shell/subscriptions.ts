import { applyDuty, applyTrackingMode } from './applyDuty';
import { applyServerEvent } from './applyServerEvent';
import { RETRY_INTERVAL_MS } from './connectionService';
import type { Services } from './services';
import { endSession, openDriverStorage, startSession } from './session';

const DEVICE_STATUS_INTERVAL_MS = 5_000;

export function subscribeToSession(services: Services): void {
  const { diagnostics, auth, account } = services;
  auth.events.on('signedIn', (token) => startSession(services, token));
  auth.events.on('signedOut', () => endSession(services));
  // A driver who registers gets an ID without a new snapshot.
  account.store.subscribe(({ driver }) => {
    if (driver) openDriverStorage(services, driver.id).catch(diagnostics.reportError);
  });
}

export function subscribeToDuty(services: Services): void {
  for (const { store } of [services.account, services.availability, services.trip]) {
    store.subscribe(() => applyDuty(services));
  }
  for (const { store } of [services.bidding, services.realtime]) {
    store.subscribe(() => applyTrackingMode(services));
  }
}

export function subscribeToServer(services: Services): void {
  const { api, realtime, account, syncQueue, navigation, earnings, connection } = services;
  realtime.events.on('serverEvent', (event) => applyServerEvent(services, event));
  // The resync's 401 ends the session, with the server's reason.
  realtime.events.on('unauthorized', connection.requestResync);
  realtime.store.subscribe(({ status }) => {
    if (status !== 'connected') return;
    connection.requestResync();
    navigation.retryRoutes();
    earnings.refetchStaleQueries();
  });
  api.events.on('errorResponse', ({ status }) => {
    // Each of these shows that the app's state is behind the server's.
    if (status === 403 || status === 409) void connection.resync();
  });
  // No event closes the requests for the previous vehicle type.
  account.store.subscribe(({ driver }, { driver: previousDriver }) => {
    if (driver && previousDriver && driver.vehicleType !== previousDriver.vehicleType) {
      connection.requestResync();
    }
  });
  syncQueue.events.on('commandRejected', connection.requestResync);
  services.resyncTrigger.onRequest(connection.requestResync);
}

export function subscribeToDevice(services: Services): void {
  const { device, diagnostics, realtime, tracking, earnings, bidding, connection } = services;

  function refreshDeviceStatus(): void {
    tracking.refreshDeviceStatus().catch(diagnostics.reportError);
  }

  device.alertChannel.onMessage(bidding.applyRequest);
  device.network.onChange(() => {
    realtime.restart();
    services.syncQueue.abandonUpload();
    connection.requestResync();
  });
  device.appLifecycle.onChange(() => {
    refreshDeviceStatus();
    if (!device.appLifecycle.isForeground()) return;
    connection.requestResync();
    earnings.refetchStaleQueries();
  });
  // Android reports no event when GPS is switched off from the quick settings.
  refreshDeviceStatus();
  setInterval(refreshDeviceStatus, DEVICE_STATUS_INTERVAL_MS);
  setInterval(connection.retryPendingWork, RETRY_INTERVAL_MS);
}
