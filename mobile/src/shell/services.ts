import type { QueryClient } from '@tanstack/react-query';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import type { ApiClient } from '@/core/http/apiClient';
import type { RealtimeClient } from '@/core/realtime/realtimeClient';
import type { ResyncTrigger } from '@/core/resync/resyncTrigger';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import type { AccountService } from '@/features/account/application/accountService';
import type { AuthService } from '@/features/auth/application/authService';
import type { AvailabilityService } from '@/features/availability/application/availabilityService';
import type { BiddingService } from '@/features/bidding/application/biddingService';
import type { EarningsService } from '@/features/earnings/application/earningsService';
import type { NavigationService } from '@/features/navigation/application/navigationService';
import type { SosService } from '@/features/safety/application/sosService';
import type { PreferencesService } from '@/features/settings/application/preferencesService';
import type { SyncQueue } from '@/features/sync/application/syncQueue';
import type { TrackingService } from '@/features/tracking/application/trackingService';
import type { TripService } from '@/features/trip/application/tripService';

import type { AppUpdateService } from './appUpdateService';
import type { ConnectionService } from './connectionService';

/** They live outside React, so the background task shares them with the screens. */
export interface Services {
  device: DeviceAdapters;
  api: ApiClient;
  queryClient: QueryClient;
  records: RecordStorage;
  realtime: RealtimeClient;
  resyncTrigger: ResyncTrigger;
  clock: ServerClock;
  diagnostics: Diagnostics;
  preferences: PreferencesService;
  auth: AuthService;
  account: AccountService;
  sos: SosService;
  syncQueue: SyncQueue;
  tracking: TrackingService;
  navigation: NavigationService;
  trip: TripService;
  earnings: EarningsService;
  bidding: BiddingService;
  availability: AvailabilityService;
  appUpdate: AppUpdateService;
  connection: ConnectionService;
}

/** The services that `connection` keeps consistent with the server. */
export type ConnectedServices = Omit<Services, 'connection'>;
