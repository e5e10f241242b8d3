import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Trip } from '@/core/http/generated/types.gen';
import { NavigationView } from '@/features/navigation/presentation/NavigationView';
import { SosButton } from '@/features/safety/presentation/SosButton';

import { getItinerary } from '../application/getItinerary';
import { useTrip } from '../application/tripService';
import { isTripActive } from '../domain/tripRules';
import { CancelledTripView } from './CancelledTripView';
import { TripPanel } from './TripPanel';
import { useIsWinShown } from './useIsWinShown';
import { WinBanner } from './WinBanner';

export function ActiveTripScreen(): ReactNode {
  const trip = useStore(useTrip().store, (state) => state.currentTrip);
  if (!trip) return null;
  if (trip.cancelledBy === 'passenger' || trip.cancelledBy === 'operator') {
    return <CancelledTripView trip={trip} cancelledBy={trip.cancelledBy} />;
  }
  return isTripActive(trip) && <ActiveTripView key={trip.id} trip={trip} />;
}

function ActiveTripView({ trip }: { trip: Trip }): ReactNode {
  const itinerary = getItinerary(trip);
  const winBanner = useIsWinShown(trip) ? <WinBanner trip={trip} /> : undefined;

  return (
    <NavigationView
      itinerary={itinerary}
      banner={winBanner}
      contactPhone={trip.contactPhone}
      sosButton={<SosButton />}
    >
      <TripPanel trip={trip} leg={itinerary.activeLeg} />
    </NavigationView>
  );
}
