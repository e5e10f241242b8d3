import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Bid } from '@/core/http/generated/types.gen';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { useServerClock } from '@/core/time/serverClock';
import { overlayStore } from '@/shared/overlayStore';

import { useBidding } from '../application/biddingService';
import { useRequestPreviews } from '../application/useRequestPreviews';
import { listAvailableRequests, type ActiveBid } from '../domain/biddingState';
import { listBidResults } from '../domain/bidOutcome';
import { comparePreviews, type RequestPreview } from '../domain/requestPreview';

interface Row {
  /** Describes the row and everything above it, so it changes whenever the row may have moved. */
  layoutKey: string;
}

export type BidRow = Row & ActiveBid;
export type RequestRow = Row & RequestPreview;

/** Everything that decides where a row of the Bids tab is. */
export interface BidsLayout {
  isReconnecting: boolean;
  bidRows: BidRow[];
  requestRows: RequestRow[];
  results: Bid[];
}

function addLayoutKeys<Value>(
  values: Value[],
  keyAbove: string,
  getKey: (value: Value) => string,
): (Value & Row)[] {
  return values.map((value, index) => ({
    ...value,
    layoutKey: [keyAbove, ...values.slice(0, index + 1).map(getKey)].join(),
  }));
}

export function useBidsLayout(): BidsLayout {
  const { store } = useBidding();
  const clock = useServerClock();
  const isReconnecting = useIsReconnecting();
  // An alert or a sheet that closes by itself exposes the rows to a tap that was meant for it.
  const isCovered = useStore(overlayStore, ({ modalCount }) => modalCount > 0);
  const activeBids = useStore(store, (state) => state.activeBids);
  const requests = useStore(store, useShallow(listAvailableRequests));
  const results = useStore(
    store,
    useShallow((state) => listBidResults(state, clock.now())),
  );
  const previews = useRequestPreviews(requests, useIsFocused());

  const topKey = [isReconnecting, isCovered].join();
  const bidRows = addLayoutKeys(activeBids, topKey, ({ request, write }) =>
    [request.id, write?.isSending].join(),
  );
  const requestRows = addLayoutKeys(
    [...previews].sort(comparePreviews),
    bidRows.at(-1)?.layoutKey ?? topKey,
    ({ request, tripClosure }) => [request.id, tripClosure?.closure.id].join(),
  );
  return { isReconnecting, bidRows, requestRows, results };
}
