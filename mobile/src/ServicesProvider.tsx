import { QueryClientProvider } from '@tanstack/react-query';
import { cloneElement, type ReactElement, type ReactNode } from 'react';

import { DeviceProvider } from '@/core/device/deviceContext';
import { DiagnosticsProvider } from '@/core/diagnostics/diagnostics';
import { ApiProvider } from '@/core/http/apiClient';
import { RealtimeProvider } from '@/core/realtime/realtimeClient';
import { ServerClockProvider } from '@/core/time/serverClock';
import { AccountProvider } from '@/features/account/application/accountService';
import { AuthProvider } from '@/features/auth/application/authService';
import { AvailabilityProvider } from '@/features/availability/application/availabilityService';
import { BiddingProvider } from '@/features/bidding/application/biddingService';
import { ConnectionProvider } from '@/features/connection/application/connectionService';
import { NavigationProvider } from '@/features/navigation/application/navigationService';
import { PreferencesProvider } from '@/features/settings/application/preferencesService';
import { TrackingProvider } from '@/features/tracking/application/trackingService';
import { TripProvider } from '@/features/trip/application/tripService';

import type { Services } from './createServices';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Each service has its own context, so that a feature can reach only those it may import. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const providers = [
    <DeviceProvider key="device" value={services.device} />,
    <ApiProvider key="api" value={services.api} />,
    <DiagnosticsProvider key="diagnostics" value={services.diagnostics} />,
    <RealtimeProvider key="realtime" value={services.realtime} />,
    <ServerClockProvider key="clock" value={services.clock} />,
    <PreferencesProvider key="preferences" value={services.preferences} />,
    <AuthProvider key="auth" value={services.auth} />,
    <AccountProvider key="account" value={services.account} />,
    <TrackingProvider key="tracking" value={services.tracking} />,
    <NavigationProvider key="navigation" value={services.navigation} />,
    <TripProvider key="trip" value={services.trip} />,
    <BiddingProvider key="bidding" value={services.bidding} />,
    <AvailabilityProvider key="availability" value={services.availability} />,
    <ConnectionProvider key="connection" value={services.connection} />,
  ];
  return providers.reduce(
    (content, provider) => cloneElement(provider, {}, content),
    <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>,
  );
}
