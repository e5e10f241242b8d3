import type { RideRequest } from '@/core/http/generated/types.gen';

import {
  findActiveBid,
  findById,
  listAvailableRequests,
  type BiddingState,
  type RequestAlert,
  type RequestStage,
} from './biddingState';

export const ALERT_DURATION_MS = 30_000;

/** Far more than can arrive within the 90 s for which a request is open. */
const MAX_STAGE_COUNT = 200;

function setStage(state: BiddingState, requestId: string, stage: RequestStage): BiddingState {
  const entries = Object.entries({ ...state.requestStages, [requestId]: stage });
  return { ...state, requestStages: Object.fromEntries(entries.slice(-MAX_STAGE_COUNT)) };
}

function createAlert(request: RideRequest, now: number): RequestAlert {
  const endsAt = Math.min(now + ALERT_DURATION_MS, Date.parse(request.expiresAt));
  return { request, startedAt: now, endsAt, shouldRing: true };
}

/** Returns `values` itself if it keeps every element, so that an unchanged list is not stored again. */
function retainElements<Value>(values: Value[], isKept: (value: Value) => unknown): Value[] {
  return values.every(isKept) ? values : values.filter(isKept);
}

/** Lists `request` without an alert. */
export function addRequest(state: BiddingState, request: RideRequest): BiddingState {
  const otherRequests = state.openRequests.filter(({ id }) => id !== request.id);
  return { ...state, openRequests: [...otherRequests, request] };
}

/** Lists a request that has just been created, and queues its only alert. */
export function queueRequest(state: BiddingState, request: RideRequest): BiddingState {
  const nextState = addRequest(state, request);
  // A snapshot can overtake the event, so a request that is already listed still rings.
  const stage = state.requestStages[request.id] ?? 'listed';
  if (!state.isAcceptingRequests || stage !== 'listed') return nextState;
  const queuedRequests = [...state.queuedRequests, request];
  return setStage({ ...nextState, queuedRequests }, request.id, 'alerted');
}

export function closeRequest(state: BiddingState, requestId: string): BiddingState {
  return setStage(state, requestId, 'closed');
}

export function openRequest(state: BiddingState, requestId: string, now: number): BiddingState {
  const request = findById(listAvailableRequests(state), requestId);
  if (!request || state.alert) return state;
  return { ...state, alert: { ...createAlert(request, now), shouldRing: false } };
}

export function skipRequest(state: BiddingState, requestId: string): BiddingState {
  return state.alert?.request.id === requestId ? { ...state, alert: null } : state;
}

/** Removes the closed and expired requests, then brings the alerts and the notice up to date. */
export function advanceRequests(state: BiddingState, now: number): BiddingState {
  const openRequests = retainElements(
    state.openRequests,
    ({ id, expiresAt }) => state.requestStages[id] !== 'closed' && now < Date.parse(expiresAt),
  );
  return advanceNotice(advanceAlerts({ ...state, openRequests }, now));
}

function advanceAlerts(state: BiddingState, now: number): BiddingState {
  const needsAlert = ({ id }: RideRequest): boolean =>
    state.isAcceptingRequests &&
    findById(state.openRequests, id) !== undefined &&
    !findActiveBid(state, id)?.openBid;
  const waitingRequests = retainElements(state.queuedRequests, needsAlert);
  if (state.alert && now < state.alert.endsAt && needsAlert(state.alert.request)) {
    return { ...state, queuedRequests: waitingRequests };
  }
  const [request, ...queuedRequests] = waitingRequests;
  if (!request) return { ...state, alert: null, queuedRequests: waitingRequests };
  return { ...state, alert: createAlert(request, now), queuedRequests };
}

/** Moves the missed requests to the stage `listed`. Their notice waits for an open alert to end. */
function advanceNotice(state: BiddingState): BiddingState {
  const requests = listAvailableRequests(state);
  if (requests.length === 0) return { ...state, hasPendingNotice: false };
  const missedRequests = requests.filter(({ id }) => !(id in state.requestStages));
  if (state.alert || missedRequests.length === 0) return state;
  return missedRequests.reduce<BiddingState>(
    (nextState, { id }) => setStage(nextState, id, 'listed'),
    { ...state, hasPendingNotice: true },
  );
}

/** Returns the next time at which `advanceRequests` changes `state`, or Infinity. */
export function getNextDeadline({ alert, openRequests }: BiddingState): number {
  const expiryTimes = openRequests.map(({ expiresAt }) => Date.parse(expiresAt));
  return Math.min(alert?.endsAt ?? Infinity, ...expiryTimes);
}
