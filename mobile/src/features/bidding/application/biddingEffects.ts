import type { DeviceAdapters } from '@/core/device/adapters';
import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/core/toast/toastStore';
import type { Preferences } from '@/features/settings/application/preferencesService';

import type { BiddingState, RequestAlert } from '../domain/biddingState';

type AlertSignaler = (alert: RequestAlert | null, preferences: Preferences) => void;

/** Returns a function that makes the ringtone and the notification match the current alert. */
export function createAlertSignaler(device: DeviceAdapters): AlertSignaler {
  let isNotificationShown = false;

  return function signalAlert(alert, { ringtone, volume }) {
    if (!alert?.shouldRing) {
      isNotificationShown = false;
      device.soundPlayer.stopRingtone();
      void device.alertChannel.dismiss();
      return;
    }
    const timeoutMs = alert.endsAt - alert.startedAt;
    device.soundPlayer.startRingtone({ ringtone, volume, timeoutMs });
    // On screen, a notification would only cover the countdown. But it also keeps the app over the
    // lock screen until `timeoutMs`, so an alert that directly follows a notified one needs its own.
    isNotificationShown ||= !device.appLifecycle.isForeground();
    if (isNotificationShown) void device.alertChannel.show(alert.request, timeoutMs);
  };
}

/** Shows a toast for each bid that has just been lost or has expired. */
export function announceBidOutcomes(state: BiddingState, previousState: BiddingState): void {
  for (const { id, requestId, status } of Object.values(state.bids)) {
    const hasChanged = status !== previousState.bids[id]?.status;
    const name = state.requests[requestId]?.passengerFirstName;
    if (!hasChanged || !name || (status !== 'lost' && status !== 'expired')) continue;
    const isCancelled = state.closedRequests[requestId]?.status === 'cancelled';
    showToast(i18n.t(`events.bid.${isCancelled ? 'cancelled' : status}`, { name }));
  }
}
