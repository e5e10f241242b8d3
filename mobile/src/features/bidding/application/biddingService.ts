import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ApiClient } from '@/core/http/apiClient';
import type { Bid, ClosedRequest, RideRequest } from '@/core/http/generated/types.gen';
import type { ResyncTrigger } from '@/core/resync/resyncTrigger';
import type { ApplySnapshot, SnapshotConsumer } from '@/core/resync/snapshotConsumer';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { TripService } from '@/features/trip/application/tripService';

import { BIDDING_RECORD } from '../data/biddingRecord';
import { INITIAL_BIDDING_STATE, type BiddingState } from '../domain/biddingState';
import { markCancelledWins, mergeBid, settleBids } from '../domain/bidReducers';
import { mergeSnapshot } from '../domain/mergeSnapshot';
import * as requestReducers from '../domain/requestReducers';
import { createAlertSignaler } from './alertSignaler';
import { createAnnouncer } from './announcer';
import { createBidCommands, type BidCommands } from './bidCommands';
import type { SpeechDependencies } from './requestSpeech';

export interface BiddingService extends SnapshotConsumer, BidCommands {
  store: StoreApi<BiddingState>;
  reset: () => void;
  /** Takes a request that has just been created. No other request rings. */
  applyRequest: (request: RideRequest) => void;
  applyOpenRequests: (requests: RideRequest[]) => void;
  applyClosedRequest: (closedRequest: ClosedRequest) => void;
  applyBid: (bid: Bid) => void;
  /** Ends an overdue alert and removes the expired requests, in case their timer was frozen. */
  expireAlert: () => void;
  /** False closes every alert and hides the open requests. */
  setAcceptingRequests: (isAcceptingRequests: boolean) => void;
  /** Stops the ringtone and the speech, and leaves the alert open. */
  silenceAlert: () => void;
  /** Closes the request's alert. The request stays in the list. */
  skipRequest: (requestId: string) => void;
  /** Opens the alert of a listed request, without ringing. */
  openRequest: (requestId: string) => void;
  clearPendingNotice: () => void;
}

export const useBidding = createServiceHook('bidding');

interface Dependencies extends SpeechDependencies {
  api: ApiClient;
  records: RecordStorage;
  resyncTrigger: ResyncTrigger;
  trip: TripService;
}

export function createBiddingService(dependencies: Dependencies): BiddingService {
  const { device, records, clock, trip } = dependencies;
  const store = createStore(() => INITIAL_BIDDING_STATE);
  const storedState = records.session.addRecord(BIDDING_RECORD);
  const signaler = createAlertSignaler(dependencies);
  const announcer = createAnnouncer(device);
  let deadlineTimeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Every change passes through here, so each sound and message follows from one transition. */
  function updateState(reduce: (state: BiddingState) => BiddingState): void {
    const previousState = store.getState();
    const reducedState = markCancelledWins(reduce(previousState), trip.store.getState().trips);
    const state = requestReducers.advanceRequests(settleBids(reducedState), clock.now());
    scheduleDeadline(state);
    if (shallow(state, previousState)) return;
    store.setState(state);
    saveState(state);
    if (state.alert !== previousState.alert) signaler.signalAlert(state.alert);
    announcer.announceChanges(state, previousState);
  }

  function saveState({ openRequests, requestStages, activeBids, closedBids }: BiddingState): void {
    const nextState = { openRequests, requestStages, activeBids, closedBids };
    if (!shallow(nextState, storedState.getState())) storedState.setState(nextState);
  }

  function scheduleDeadline(state: BiddingState): void {
    clearTimeout(deadlineTimeoutId);
    const delayMs = requestReducers.getNextDeadline(state) - clock.now();
    if (delayMs < Infinity) deadlineTimeoutId = setTimeout(expireAlert, delayMs);
  }

  function expireAlert(): void {
    updateState((state) => state);
  }

  function setAcceptingRequests(isAcceptingRequests: boolean): void {
    // The shell also calls this from a subscription to `store`, in the middle of an update.
    if (isAcceptingRequests === store.getState().isAcceptingRequests) return;
    updateState((state) => ({ ...state, isAcceptingRequests }));
  }

  function prepareForSnapshot(): ApplySnapshot {
    const stateBeforeFetch = store.getState();
    return (snapshot) => updateState((state) => mergeSnapshot(state, stateBeforeFetch, snapshot));
  }

  storedState.subscribe((state) => store.setState(state));
  device.alertChannel.onDismiss(signaler.silenceAlert);

  return {
    ...createBidCommands({ ...dependencies, announcer, getState: store.getState, updateState }),
    store,
    reset: () => updateState(() => INITIAL_BIDDING_STATE),
    applyRequest: (request) => updateState((state) => requestReducers.queueRequest(state, request)),
    applyOpenRequests: (requests) =>
      updateState((state) => requests.reduce(requestReducers.addRequest, state)),
    applyClosedRequest: ({ id }) => updateState((state) => requestReducers.closeRequest(state, id)),
    applyBid: (bid) => updateState((state) => mergeBid(state, bid)),
    prepareForSnapshot,
    expireAlert,
    setAcceptingRequests,
    silenceAlert: signaler.silenceAlert,
    skipRequest: (id) => updateState((state) => requestReducers.skipRequest(state, id)),
    openRequest: (id) =>
      updateState((state) => requestReducers.openRequest(state, id, clock.now())),
    clearPendingNotice: () => updateState((state) => ({ ...state, hasPendingNotice: false })),
  };
}
