import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode, isRejection } from '@/core/http/apiError';
import type { Bid, CreateBidBody, RideRequest } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import type { ResyncTrigger } from '@/core/resync/resyncTrigger';

import { findActiveBid, findById, type BiddingState } from '../domain/biddingState';
import { mergeBid, updateActiveBid } from '../domain/bidReducers';
import { closeRequest } from '../domain/requestReducers';
import { describeClosedRequest, type Announcer } from './announcer';

/** While a write on a request is unconfirmed, a command can only repeat it. */
export interface BidCommands {
  /**
   * Creates a bid, or changes the price of the open one. Resolves to null if the request no longer
   * takes one, and rejects on any other failure.
   */
  submitBid: (requestId: string, fareLkr: number) => Promise<Bid | null>;
  withdrawBid: (bidId: string) => Promise<void>;
}

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  resyncTrigger: ResyncTrigger;
  announcer: Announcer;
  getState: () => BiddingState;
  updateState: (reduce: (state: BiddingState) => BiddingState) => void;
}

export function createBidCommands(dependencies: Dependencies): BidCommands {
  const { device, api, resyncTrigger, announcer, getState, updateState } = dependencies;

  async function sendWrite(
    request: RideRequest,
    body: CreateBidBody | null,
    callApi: () => Promise<{ data: Bid }>,
  ): Promise<Bid> {
    const earlierWrite = findActiveBid(getState(), request.id)?.write ?? null;
    const write = { body, isSending: true };
    announcer.dismissMessage(request.id);
    updateState((state) => updateActiveBid(state, request, { write }));
    try {
      const { data: bid } = await callApi();
      updateState((state) => mergeBid(state, bid));
      // A retry can find its bid won, and the response lacks the trip.
      if (bid.status === 'won') resyncTrigger.requestResync();
      return bid;
    } catch (error) {
      updateState((state) => {
        // An event, a snapshot or the end of the session may have settled the write already.
        if (findActiveBid(state, request.id)?.write !== write) return state;
        if (isRejection(error)) return updateActiveBid(state, request, { write: earlierWrite });
        return {
          ...updateActiveBid(state, request, { write: { body, isSending: false } }),
          lateWriteDeadline: Math.max(state.lateWriteDeadline, Date.parse(request.expiresAt)),
        };
      });
      resyncTrigger.requestResync();
      throw error;
    }
  }

  async function sendBid(request: RideRequest, body: CreateBidBody): Promise<Bid | null> {
    try {
      return await sendWrite(request, body, () => api.createBid({ body }));
    } catch (error) {
      if (hasErrorCode(error, 'bid_already_won')) {
        announcer.showMessage(request.id, i18n.t('bids.events.wonBeforeChange'));
        return null;
      }
      if (!hasErrorCode(error, 'request_closed')) throw error;
      // A closing alert and the outcome of a replaced bid each have their own message.
      const isExplained = getState().alert?.request.id === request.id || body.replacesBidId;
      updateState((state) => closeRequest(state, request.id));
      if (!isExplained) announcer.showMessage(request.id, describeClosedRequest(request));
      return null;
    }
  }

  async function submitBid(requestId: string, fareLkr: number): Promise<Bid | null> {
    const state = getState();
    const {
      request = findById(state.openRequests, requestId),
      openBid,
      write,
    } = findActiveBid(state, requestId) ?? {};
    if (!request || (write && (write.isSending || !write.body))) return null;
    // A retry keeps its ID, so it cannot create a second bid.
    const ids = write?.body ?? {
      id: device.system.createUuid(),
      requestId,
      replacesBidId: openBid?.id,
    };
    const bid = await sendBid(request, { ...ids, fareLkr });
    const hasEarlierFare = write && bid?.status === 'open' && bid.fareLkr !== fareLkr;
    return hasEarlierFare ? submitBid(requestId, fareLkr) : bid;
  }

  async function withdrawBid(bidId: string): Promise<void> {
    const { request, write } =
      getState().activeBids.find(({ openBid }) => openBid?.id === bidId) ?? {};
    if (!request || write?.isSending || write?.body) return;
    try {
      await sendWrite(request, null, () => api.withdrawBid({ path: { id: bidId } }));
    } catch (error) {
      if (!hasErrorCode(error, 'bid_already_won')) throw error;
      announcer.showMessage(request.id, i18n.t('bids.events.wonBeforeWithdrawal'));
    }
  }

  return { submitBid, withdrawBid };
}
