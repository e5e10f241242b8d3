import type { StoreApi } from 'zustand';

import type { Location, RideRequest } from '@/core/http/generated/types.gen';
import type { Preferences } from '@/features/settings/application/preferencesService';
import type { TripsState } from '@/features/trip/application/tripService';

import type { PhoneConditions, PhoneState } from './fakes/phoneState';

/** Everything that the simulator panel and the end-to-end tests can do to the phone. */
export interface PhoneController extends PhoneState {
  /** The app's own trips, which are ahead of the server's while the network is cut. */
  trips: StoreApi<TripsState>;
  setLocation: (location: Location) => void;
  /** Starts driving by road at the `speedKmh` condition. Routing needs a signed-in driver. */
  driveTo: (destination: Location) => Promise<void>;
  /** Starts driving, and leaves the road route to `destination` at the first opportunity. */
  takeWrongTurn: (destination: Location) => Promise<void>;
  stopDriving: () => void;
  /** Delivers a request through the alert channel, as a push service would. */
  pushRequest: (request: RideRequest) => void;
  /** Swipes the full-screen notification away. */
  dismissNotification: () => void;
  /** Returns the app's session token, or null while signed out. */
  getToken: () => string | null;
  setPreferences: (preferences: Partial<Preferences>) => void;
}

export interface LaunchOptions {
  apiUrl: string;
  /** Empty where Valhalla cannot run. The map then has no roads. */
  valhallaUrl: string;
  /** These two describe the phone at its first launch. Stored changes prevail after a reload. */
  conditions?: Partial<PhoneConditions>;
  token?: string;
  isPanelHidden?: boolean;
  isMapBlank?: boolean;
  /** Whether the page draws a status bar and a home indicator, with their safe-area insets. */
  hasSystemBars?: boolean;
}

declare global {
  interface Window {
    /** A test sets this before the page loads. */
    launchOptions?: LaunchOptions;
    /** Absent until the dev entry has started the app. */
    fakePhone: PhoneController;
  }
}
