import type { DeviceAdapters } from '@/core/device/adapters';
import { createDiagnostics } from '@/core/diagnostics/diagnostics';
import { createApiClient } from '@/core/http/apiClient';
import { createQueryClient } from '@/core/http/createQueryClient';
import { createRealtimeClient } from '@/core/realtime/realtimeClient';
import { createServerClock } from '@/core/time/serverClock';
import { createAccountService } from '@/features/account/application/accountService';
import { createAuthService } from '@/features/auth/application/authService';
import { createAvailabilityService } from '@/features/availability/application/availabilityService';
import { createBiddingService } from '@/features/bidding/application/biddingService';
import type { ConnectedServices } from '@/features/connection/application/connectedServices';
import {
  startConnectionService,
  type ConnectionService,
} from '@/features/connection/application/connectionService';
import { createNavigationService } from '@/features/navigation/application/navigationService';
import { createPreferencesService } from '@/features/settings/application/preferencesService';
import { createSyncQueue } from '@/features/sync/application/syncQueue';
import { createQueueTransport } from '@/features/sync/data/queueTransport';
import { createTrackingService } from '@/features/tracking/application/trackingService';
import { createTripService } from '@/features/trip/application/tripService';

export interface Services extends ConnectedServices {
  connection: ConnectionService;
}

/** Builds and starts the services. They live outside React, so the background task shares them. */
export function createServices(device: DeviceAdapters): Services {
  const { configuration, network, storage } = device;

  const api = createApiClient(configuration.apiUrl, network.httpAdapter);
  const queryClient = createQueryClient();
  const diagnostics = createDiagnostics(device, api);
  const realtime = createRealtimeClient(configuration.apiUrl, network, diagnostics);
  const clock = createServerClock(storage);

  const preferences = createPreferencesService(storage);
  const auth = createAuthService(device, api, clock);
  const account = createAccountService(storage, api, auth);
  const syncQueue = createSyncQueue(
    storage,
    createQueueTransport(api, realtime, device.appLifecycle),
  );
  const tracking = createTrackingService({ device, diagnostics, clock, syncQueue });
  const navigation = createNavigationService({
    device,
    api,
    realtime,
    preferences,
    account,
    tracking,
  });
  const trip = createTripService({ device, api, clock, syncQueue, tracking });
  const bidding = createBiddingService({ device, api, clock, preferences });
  const availability = createAvailabilityService({ device, api, account, tracking, trip });

  const services: ConnectedServices = {
    device,
    api,
    queryClient,
    diagnostics,
    realtime,
    clock,
    preferences,
    auth,
    account,
    syncQueue,
    tracking,
    navigation,
    trip,
    bidding,
    availability,
  };
  return { ...services, connection: startConnectionService(services) };
}
