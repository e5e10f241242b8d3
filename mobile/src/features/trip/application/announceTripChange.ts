import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import type { Trip } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/core/toast/toastStore';

import { isTripActive } from '../domain/tripRules';

/** Tells the driver of a win, and of a trip that the passenger or the operator ended. */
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
  if (previousTrip && previousTrip.state !== 'completed' && trip.isCompletedByOperator) {
    const title = i18n.t('tripDetail.completedByOperator');
    const body = i18n.t('tripSummary.completedByOperator', { tripNumber: trip.tripNumber });
    // An active trip gives way to its summary, which says the same.
    if (wasActive) notifyDriver(device, 'cancellation', { title, body });
    else showToast(body);
  }
}
