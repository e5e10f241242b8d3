import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import type { RideRequest } from '@/core/http/generated/types.gen';
import { getFormatters } from '@/core/i18n/formatters';
import { i18n } from '@/core/i18n/i18n';
import { showToast, toastStore } from '@/core/toast/toastStore';

import {
  countAvailableRequests,
  findActiveBid,
  findById,
  type BiddingState,
} from '../domain/biddingState';
import { listBidChanges, type BidChange } from '../domain/bidOutcome';

/** Three bids and the request on screen can close at once. */
const MAX_TOAST_LINE_COUNT = 4;

export interface Announcer {
  /** Adds a line to this announcer's toast if it is showing, so that no outcome hides another. */
  showMessage: (message: string) => void;
  announceChanges: (state: BiddingState, previousState: BiddingState) => void;
}

export function describeClosedRequest({ passengerFirstName, dropoff }: RideRequest): string {
  return i18n.t('bids.events.requestClosed', { name: passengerFirstName, dropoff: dropoff.label });
}

function describeBidChange({ request, kind }: BidChange, state: BiddingState): string | null {
  // The trip announces a win.
  if (kind === 'won') return null;
  const openBid = findActiveBid(state, request.id)?.openBid;
  return i18n.t(`bids.events.${kind}`, {
    name: request.passengerFirstName,
    amount: openBid && getFormatters().formatMoney(openBid.fareLkr),
  });
}

/** Returns the request that closed on screen, unless the result of a bid will explain that. */
function findInterruptedRequest(
  state: BiddingState,
  previousState: BiddingState,
): RideRequest | null {
  const request = previousState.alert?.request;
  if (!request || findActiveBid(previousState, request.id)) return null;
  return state.isAcceptingRequests && !findById(state.openRequests, request.id) ? request : null;
}

export function createAnnouncer(device: DeviceAdapters): Announcer {
  let toastLines: string[] = [];

  function showMessage(message: string): void {
    const isShowing = toastStore.getState().toast?.message === toastLines.join('\n');
    toastLines = [...(isShowing ? toastLines : []), message].slice(-MAX_TOAST_LINE_COUNT);
    showToast(toastLines.join('\n'));
  }

  function announceMissedRequests(state: BiddingState, previousState: BiddingState): void {
    const count = countAvailableRequests(state);
    const hasMissedRequest = state.openRequests.some(
      ({ id }) => state.requestStages[id] === 'listed' && !(id in previousState.requestStages),
    );
    if (hasMissedRequest) {
      notifyDriver(device, 'requests', {
        title: i18n.t('bids.nearby.count', { count }),
        body: i18n.t('bids.nearby.notice'),
      });
    } else if (count === 0 && countAvailableRequests(previousState) > 0) {
      void device.alertChannel.dismissNotice('requests');
    }
  }

  function announceChanges(state: BiddingState, previousState: BiddingState): void {
    for (const change of listBidChanges(state, previousState)) {
      const message = describeBidChange(change, state);
      if (message) showMessage(message);
    }
    const request = findInterruptedRequest(state, previousState);
    if (request) showMessage(describeClosedRequest(request));
    announceMissedRequests(state, previousState);
  }

  return { showMessage, announceChanges };
}
