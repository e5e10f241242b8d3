import type { DeviceAdapters } from '@/core/device/adapters';
import { guardOutputs } from '@/core/device/guardOutputs';
import { createDiagnostics } from '@/core/diagnostics/diagnostics';
import { createApiClient } from '@/core/http/apiClient';
import { createQueryClient } from '@/core/http/createQueryClient';
import { createRealtimeClient } from '@/core/realtime/realtimeClient';
import { createResyncTrigger } from '@/core/resync/resyncTrigger';
import { createRecordStorage } from '@/core/storage/recordStorage';
import { createServerClock } from '@/core/time/serverClock';
import { createAccountService } from '@/features/account/application/accountService';
import { createAuthService } from '@/features/auth/application/authService';
import { createAvailabilityService } from '@/features/availability/application/availabilityService';
import { createBiddingService } from '@/features/bidding/application/biddingService';
import { createEarningsService } from '@/features/earnings/application/earningsService';
import { createNavigationService } from '@/features/navigation/application/navigationService';
import { createSosService } from '@/features/safety/application/sosService';
import { createPreferencesService } from '@/features/settings/application/preferencesService';
import { createSyncQueue } from '@/features/sync/application/syncQueue';
import { createQueueTransport } from '@/features/sync/data/queueTransport';
import { createTrackingService } from '@/features/tracking/application/trackingService';
import { createTripService } from '@/features/trip/application/tripService';
import { createAppUpdateService } from '@/shell/appUpdateService';
import { createConnectionService } from '@/shell/connectionService';
import type { ConnectedServices } from '@/shell/services';
import { startServices, type RunningServices } from '@/shell/startServices';

/** Builds and starts the services. */
export function createServices(adapters: DeviceAdapters): RunningServices {
  const device = guardOutputs(adapters, (error): void => diagnostics.reportError(error));
  const api = createApiClient({ device });
  const queryClient = createQueryClient();
  const records = createRecordStorage(device.storage, (error): void =>
    diagnostics.reportError(error),
  );
  const diagnostics = createDiagnostics({ device, api, records });
  const realtime = createRealtimeClient({ device, diagnostics });
  const clock = createServerClock({ device, records });
  const resyncTrigger = createResyncTrigger();
  const core = { device, api, queryClient, records, diagnostics, realtime, resyncTrigger, clock };

  const preferences = createPreferencesService(core);
  const auth = createAuthService(core);
  const account = createAccountService({ ...core, auth });
  const sos = createSosService(core);
  const sendItem = createQueueTransport(core);
  const syncQueue = createSyncQueue({
    ...core,
    sendItem: (item) => sos.sendPendingAlert().then(() => sendItem(item)),
  });
  const tracking = createTrackingService({ ...core, syncQueue });
  const navigation = createNavigationService({ ...core, preferences, account, tracking });
  const trip = createTripService({ ...core, syncQueue, tracking });
  const earnings = createEarningsService({ ...core, trip });
  const bidding = createBiddingService({ ...core, preferences, account, tracking, trip });
  const availability = createAvailabilityService({ ...core, auth, account, tracking, trip });
  const appUpdate = createAppUpdateService({ ...core, account, trip, availability });

  const services: ConnectedServices = {
    ...core,
    preferences,
    auth,
    account,
    sos,
    syncQueue,
    tracking,
    navigation,
    trip,
    earnings,
    bidding,
    availability,
    appUpdate,
  };
  return startServices({ ...services, connection: createConnectionService(services) });
}
