import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import type { RideRequest } from '@/core/http/generated/types.gen';
import { getFormatters } from '@/core/i18n/formatters';
import { i18n } from '@/core/i18n/i18n';
import { dismissToast, showToast, toastStore } from '@/core/toast/toastStore';

import {
  countAvailableRequests,
  findActiveBid,
  findById,
  type BiddingState,
} from '../domain/biddingState';
import { listBidChanges, type BidChange } from '../domain/bidOutcome';

/** Three bids and the request on screen can close at once. */
const MAX_TOAST_LINE_COUNT = 4;

interface ToastLine {
  requestId: string;
  message: string;
}

export interface Announcer {
  /** The toast has one line for each request, so that no outcome hides another. */
  showMessage: (requestId: string, message: string) => void;
  /** Dismisses the toast if it has a line about the request. */
  dismissMessage: (requestId: string) => void;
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

function joinLines(lines: ToastLine[]): string {
  return lines.map(({ message }) => message).join('\n');
}

export function createAnnouncer(device: DeviceAdapters): Announcer {
  let toastLines: ToastLine[] = [];

  function listVisibleLines(): ToastLine[] {
    return toastStore.getState().toast?.message === joinLines(toastLines) ? toastLines : [];
  }

  function showMessage(requestId: string, message: string): void {
    const otherLines = listVisibleLines().filter((line) => line.requestId !== requestId);
    toastLines = [...otherLines, { requestId, message }].slice(-MAX_TOAST_LINE_COUNT);
    showToast(joinLines(toastLines));
  }

  function dismissMessage(requestId: string): void {
    if (listVisibleLines().some((line) => line.requestId === requestId)) dismissToast();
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
      if (message) showMessage(change.request.id, message);
    }
    const request = findInterruptedRequest(state, previousState);
    if (request) showMessage(request.id, describeClosedRequest(request));
    announceMissedRequests(state, previousState);
  }

  return { showMessage, dismissMessage, announceChanges };
}
