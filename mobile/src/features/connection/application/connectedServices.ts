import type { QueryClient } from '@tanstack/react-query';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import type { ApiClient } from '@/core/http/apiClient';
import type { RealtimeClient } from '@/core/realtime/realtimeClient';
import type { ServerClock } from '@/core/time/serverClock';
import type { AccountService } from '@/features/account/application/accountService';
import type { AuthService } from '@/features/auth/application/authService';
import type { AvailabilityService } from '@/features/availability/application/availabilityService';
import type { BiddingService } from '@/features/bidding/application/biddingService';
import type { NavigationService } from '@/features/navigation/application/navigationService';
import type { PreferencesService } from '@/features/settings/application/preferencesService';
import type { SyncQueue } from '@/features/sync/application/syncQueue';
import type { TrackingService } from '@/features/tracking/application/trackingService';
import type { TripService } from '@/features/trip/application/tripService';

/** The services that the connection feature keeps in step with the server and with each other. */
export interface ConnectedServices {
  device: DeviceAdapters;
  api: ApiClient;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  clock: ServerClock;
  diagnostics: Diagnostics;
  preferences: PreferencesService;
  auth: AuthService;
  account: AccountService;
  syncQueue: SyncQueue;
  tracking: TrackingService;
  navigation: NavigationService;
  trip: TripService;
  bidding: BiddingService;
  availability: AvailabilityService;
}
