import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import type { Trip } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';

import { isTripActive } from '../domain/tripRules';

/** Tells the driver of a win, and of a cancellation by the passenger or the operator. */
export function announceTripChange(
  device: DeviceAdapters,
  previousTrip: Trip | undefined,
  trip: Trip,
): void {
  const name = trip.passengerFirstName;
  if (!previousTrip && trip.state === 'to_pickup') {
    notifyDriver(device, 'win', {
      title: i18n.t('events.won.title'),
      body: i18n.t('events.won.body', { name, pickup: trip.pickup.label }),
    });
  }

  const wasActive = previousTrip !== undefined && isTripActive(previousTrip);
  if (wasActive && trip.cancelledBy && trip.cancelledBy !== 'driver') {
    notifyDriver(device, 'cancellation', {
      title: i18n.t('events.cancelled.title'),
      body: i18n.t(`events.cancelled.${trip.cancelledBy}`, { name }),
    });
  }
}
