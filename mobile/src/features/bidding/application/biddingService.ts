import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode } from '@/core/http/apiError';
import type {
  Bid,
  ClosedRequest,
  CreateBidBody,
  RideRequest,
} from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import type { ApplySnapshot, SnapshotConsumer } from '@/core/resync/snapshotConsumer';
import { createServiceHook } from '@/core/services/servicesContext';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';
import type { PreferencesService } from '@/features/settings/application/preferencesService';

import * as reducers from '../domain/biddingReducers';
import { INITIAL_BIDDING_STATE, listOpenBids, type BiddingState } from '../domain/biddingState';
import { announceBidOutcomes, createAlertSignaler } from './biddingEffects';

export interface BiddingService extends SnapshotConsumer {
  store: StoreApi<BiddingState>;
  reset: () => void;
  applyRequest: (request: RideRequest) => void;
  applyClosedRequest: (closedRequest: ClosedRequest) => void;
  applyBid: (bid: Bid) => void;
  /** Ends an overdue alert whose timer was frozen. */
  expireAlert: () => void;
  /** False closes every alert and ignores new requests. */
  setAcceptingRequests: (isAccepting: boolean) => void;
  skipRequest: (requestId: string) => void;
  /** Opens the alert again, without ringing, to replace a withdrawn bid. */
  reopenRequest: (request: RideRequest) => void;
  /** Resolves to null if the request has closed. Rejects, with the alert open, on other failures. */
  submitBid: (requestId: string, fareLkr: number) => Promise<Bid | null>;
  withdrawBid: (bidId: string) => Promise<void>;
}

export const useBidding = createServiceHook('bidding');

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  clock: ServerClock;
  preferences: PreferencesService;
}

export function createBiddingService(dependencies: Dependencies): BiddingService {
  const { device, api, clock, preferences } = dependencies;
  const store = createStore(() => INITIAL_BIDDING_STATE);
  const signalAlert = createAlertSignaler(device);
  let alertTimeoutId: ReturnType<typeof setTimeout> | undefined;
  /** The latest bid without a response. A retry reuses its ID, so it cannot create a second bid. */
  let unconfirmedBid: CreateBidBody | null = null;

  function updateState(reduce: (state: BiddingState) => BiddingState): void {
    const previousState = store.getState();
    const state = reducers.advanceAlerts(reduce(previousState), clock.now());
    store.setState(state);
    announceBidOutcomes(state, previousState);
    if (state.alert === previousState.alert) return;
    signalAlert(state.alert, preferences.getValues());
    scheduleAlertExpiry();
  }

  function expireAlert(): void {
    updateState((state) => state);
    scheduleAlertExpiry();
  }

  function scheduleAlertExpiry(): void {
    clearTimeout(alertTimeoutId);
    const { alert } = store.getState();
    if (alert) alertTimeoutId = setTimeout(expireAlert, alert.endsAt - clock.now());
  }

  function applyBid(bid: Bid): void {
    updateState((state) => reducers.mergeBid(state, bid));
  }

  function prepareForSnapshot(): ApplySnapshot {
    const bidsBeforeFetch = listOpenBids(store.getState());
    return (snapshot) =>
      updateState((state) => reducers.mergeSnapshot(state, snapshot, bidsBeforeFetch));
  }

  function skipRequest(requestId: string): void {
    updateState((state) => reducers.removeAlert(state, requestId));
  }

  function applyClosedRequest(closedRequest: ClosedRequest): void {
    const isOnScreen = store.getState().alert?.request.id === closedRequest.id;
    updateState((state) => reducers.closeRequest(state, closedRequest));
    if (isOnScreen) showToast(i18n.t('events.requestClosed'));
  }

  function getBidBody(requestId: string, fareLkr: number): CreateBidBody {
    const isRetry = unconfirmedBid?.requestId === requestId && unconfirmedBid.fareLkr === fareLkr;
    if (!unconfirmedBid || !isRetry || unconfirmedBid.id in store.getState().bids) {
      unconfirmedBid = { id: randomUUID(), requestId, fareLkr };
    }
    return unconfirmedBid;
  }

  async function submitBid(requestId: string, fareLkr: number): Promise<Bid | null> {
    try {
      const { data: bid } = await api.createBid({ body: getBidBody(requestId, fareLkr) });
      applyBid(bid);
      return bid;
    } catch (error) {
      if (!hasErrorCode(error, 'request_closed')) throw error;
      skipRequest(requestId);
      showToast(i18n.t('events.requestClosed'));
      return null;
    }
  }

  async function withdrawBid(bidId: string): Promise<void> {
    try {
      applyBid((await api.withdrawBid({ path: { id: bidId } })).data);
    } catch (error) {
      if (!hasErrorCode(error, 'bid_already_won')) throw error;
      showToast(i18n.t('events.bid.wonBeforeWithdrawal'));
    }
  }

  function reset(): void {
    unconfirmedBid = null;
    updateState(() => INITIAL_BIDDING_STATE);
  }

  device.alertChannel.onDismiss(() => device.soundPlayer.stopRingtone());

  return {
    store,
    reset,
    applyRequest: (request) => updateState((state) => reducers.queueRequest(state, request)),
    applyClosedRequest,
    applyBid,
    prepareForSnapshot,
    expireAlert,
    setAcceptingRequests: (isAccepting) =>
      updateState((state) => reducers.setAcceptingRequests(state, isAccepting)),
    skipRequest,
    reopenRequest: (request) =>
      updateState((state) => reducers.reopenRequest(state, request, clock.now())),
    submitBid,
    withdrawBid,
  };
}
