import { replaceEqualDeep } from '@tanstack/react-query';

import type { Snapshot } from '@/core/http/generated/types.gen';

import { findActiveBid, findById, type ActiveBid, type BiddingState } from './biddingState';

/** Returns the records that changed during the fetch, then the snapshot's. */
function replaceRecords<Value extends { id: string }>(
  records: Value[],
  recordsBeforeFetch: Value[],
  snapshotRecords: Value[],
): Value[] {
  const changedRecords = records.filter(
    (record) => !recordsBeforeFetch.includes(record) && !findById(snapshotRecords, record.id),
  );
  // An equal record keeps its identity, so that an overlapping fetch finds it unchanged.
  const confirmedRecords = snapshotRecords.map((record) =>
    replaceEqualDeep(findById(records, record.id), record),
  );
  return [...changedRecords, ...confirmedRecords];
}

/** The fetch started after any lost response, so the snapshot settles that write. */
function replaceActiveBid(activeBid: ActiveBid, snapshot: Snapshot): ActiveBid {
  const { request, write } = activeBid;
  return replaceEqualDeep(activeBid, {
    request,
    openBid: snapshot.openBids.find(({ requestId }) => requestId === request.id) ?? null,
    write: write?.isSending ? write : null,
  });
}

function listUnknownBids(states: BiddingState[], snapshot: Snapshot): ActiveBid[] {
  return snapshot.openBids.flatMap((openBid) => {
    const request = findById(snapshot.bidRequests, openBid.requestId);
    const isKnown = states.some((state) => findActiveBid(state, openBid.requestId));
    return request && !isKnown ? [{ request, openBid, write: null }] : [];
  });
}

/** Replaces each record that has not changed since `stateBeforeFetch`; the others may be newer. */
export function mergeSnapshot(
  state: BiddingState,
  stateBeforeFetch: BiddingState,
  snapshot: Snapshot,
): BiddingState {
  const knownBids = state.activeBids.map((activeBid) =>
    stateBeforeFetch.activeBids.includes(activeBid)
      ? replaceActiveBid(activeBid, snapshot)
      : activeBid,
  );
  return {
    ...state,
    openRequests: replaceRecords(
      state.openRequests,
      stateBeforeFetch.openRequests,
      snapshot.openRequests,
    ),
    activeBids: [...knownBids, ...listUnknownBids([state, stateBeforeFetch], snapshot)],
    closedBids: replaceRecords(state.closedBids, stateBeforeFetch.closedBids, snapshot.recentBids),
  };
}
