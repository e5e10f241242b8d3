import { persistTodayEarnings } from '@/features/earnings/data/persistTodayEarnings';

import type { ConnectedServices } from './connectedServices';

/** Loads what the previous process stored, so that the app resumes without signal. */
export async function loadStoredState(services: ConnectedServices): Promise<void> {
  const { preferences, clock, diagnostics, availability, account, syncQueue, trip } = services;
  await Promise.all([
    preferences.store.load(),
    clock.load(),
    diagnostics.load(),
    availability.load(),
    services.auth.deliveryStore.load(),
    account.store.load(),
    account.draftStore.load(),
    persistTodayEarnings(services.device.storage, services.queryClient),
    services.navigation.load(),
  ]);
  // Without its queued commands, a trip that ended without signal would look active.
  const { driver } = account.store.getState();
  if (driver) await syncQueue.open(driver.id);
  await trip.load();
}

/** Removes the driver's data from the phone, except for the unsent queue. */
export function clearDriverState(services: ConnectedServices): void {
  services.account.store.reset();
  services.account.draftStore.reset();
  services.trip.reset();
  services.syncQueue.close();
  services.bidding.reset();
  services.availability.reset();
  services.queryClient.clear();
}
