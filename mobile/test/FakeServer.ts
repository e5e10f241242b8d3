import { createNanoEvents } from 'nanoevents';

import type { Network } from '@/core/device/adapters';
import type {
  Bid,
  Driver,
  ErrorCode,
  RideRequest,
  SosAlert,
  Trip,
} from '@/core/http/generated/types.gen';
import { isTripActive } from '@/features/trip/domain/tripRules';

import { FakeSocket } from './FakeSocket';
import { buildBid, buildDriver, getTimeAfter, SETTINGS } from './records';

interface Call {
  /** The method and path, such as `POST /bids`. */
  route: string;
  body?: any;
  params?: any;
  transport: 'http' | 'socket';
}

interface Reply {
  status: number;
  data: unknown;
}

type Handler = (call: Call) => Reply | Promise<Reply>;

const NEXT_STATES = {
  arrive: 'arrived',
  start: 'in_progress',
  complete: 'completed',
  cancel: 'cancelled',
};

export function replyWith(data: unknown = ''): Reply {
  return { status: data === '' ? 204 : 200, data };
}

export function rejectWith(status: number, code: ErrorCode, details = {}): Reply {
  return { status, data: { code, message: code, ...details } };
}

/** Stands in for the server of one driver. It enforces no rules; a test scripts each error. */
export class FakeServer {
  driver: Driver | undefined = buildDriver();
  trip: Trip | undefined;
  sosAlert: SosAlert | undefined;
  balanceVersion: number | undefined;
  openBids: Bid[] = [];
  bidRequests: RideRequest[] = [];
  openRequests: RideRequest[] = [];
  recentBids: Bid[] = [];
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;
  isReachable = true;
  /** Calls take effect, but the app sees a network failure. */
  isLosingReplies = false;
  isTokenValid = true;
  socket: FakeSocket | undefined;

  private readonly calls: Call[] = [];
  private readonly events = createNanoEvents();
  private readonly handlers: [RegExp, Handler][] = [
    [/^GET \/me$/, () => replyWith(this.buildSnapshot())],
    [/^POST \/online$/, () => replyWith(this.updateDriver({ online: true }))],
    [/^POST \/offline$/, () => replyWith(this.updateDriver({ online: false }))],
    [/^POST \/bids$/, ({ body }) => replyWith(this.createBid(body))],
    [/^DELETE \/bids\//, ({ route }) => replyWith(this.withdrawBid(route.split('/').at(-1)))],
    [/^POST \/sos-alerts$/, (call) => replyWith(this.createSosAlert(call))],
    [/^GET \/trips\//, () => replyWith(this.trip)],
    [/^POST \/trips\//, (call) => replyWith(this.applyCommand(call))],
    [/^POST \/(pings|diagnostics|auth\/sign-out)$|^DELETE \/me$/, () => replyWith()],
    [/./, () => rejectWith(503, 'service_unavailable')],
  ];

  readonly network = {
    onChange: (listener) => this.events.on('networkChange', listener),
    openSocket: () => (this.socket = new FakeSocket(this)),
    httpAdapter: async (config) => {
      const { pathname, searchParams } = new URL(config.url);
      const route = `${config.method.toUpperCase()} ${pathname}`;
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const params = Object.fromEntries(searchParams);
      return { ...(await this.handleCall({ route, body, params, transport: 'http' })), config };
    },
  } as unknown as Network;

  /** Answers the routes that match `pattern` with `handler` from now on. */
  setHandler(pattern: RegExp, handler: Handler) {
    this.handlers.unshift([pattern, handler]);
  }

  /** Leaves the routes that match `pattern` unanswered until the returned function is called. */
  holdReply(pattern: RegExp) {
    let sendReply: (reply: Reply) => void;
    const reply = new Promise<Reply>((resolve) => (sendReply = resolve));
    this.setHandler(pattern, () => reply);
    return sendReply!;
  }

  listCalls(pattern: RegExp) {
    return this.calls.filter(({ route }) => pattern.test(route));
  }

  async handleCall(call: Call) {
    if (!this.isReachable) throw new Error('Network Error');
    this.calls.push(call);
    if (!this.isTokenValid) return rejectWith(401, 'unauthorized');
    const [, handler] = this.handlers.find(([pattern]) => pattern.test(call.route))!;
    const reply = handler(call);
    if (this.isLosingReplies) throw new Error('Network Error');
    return reply;
  }

  sendEvent(name: string, payload: unknown) {
    if (this.socket?.connected) this.socket.emit('server_event', name, payload);
  }

  /** Cuts or restores the network, and tells the phone as NetInfo would. */
  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    this.events.emit('networkChange');
  }

  updateDriver(changes: Partial<Driver>) {
    this.driver = { ...this.driver!, ...changes, version: this.driver!.version + 1 };
    return this.driver;
  }

  updateTrip(changes: Partial<Trip>) {
    this.trip = { ...this.trip!, ...changes, version: this.trip!.version + 1 };
    return this.trip;
  }

  /** Lists `request` in later snapshots, and sends its event. */
  createRequest(request: RideRequest) {
    this.openRequests = [...this.openRequests, request];
    this.sendEvent('request:new', request);
    return request;
  }

  setBidResult(bidId: string, result: Partial<Bid>) {
    const bid = { ...this.openBids.find(({ id }) => id === bidId)!, ...result };
    this.openBids = this.openBids.filter(({ id }) => id !== bidId);
    this.recentBids = [bid, ...this.recentBids];
    return bid;
  }

  acknowledgeSosAlert() {
    this.sosAlert = { ...this.sosAlert!, acknowledgedAt: getTimeAfter(0) };
    return this.sosAlert;
  }

  buildSnapshot() {
    return {
      driver: this.driver,
      openBids: this.openBids,
      bidRequests: this.bidRequests,
      openRequests: this.openRequests,
      recentBids: this.recentBids,
      activeTrip: this.trip && isTripActive(this.trip) ? this.trip : undefined,
      settings: SETTINGS,
      sosAlert: this.sosAlert,
      balanceVersion: this.balanceVersion,
      roadClosures: [],
      serverTime: getTimeAfter(this.clockOffsetMs),
    };
  }

  private createBid({ replacesBidId, ...body }) {
    const earlierBid = this.openBids.find(({ id }) => id === body.id);
    if (earlierBid) return earlierBid;
    if (replacesBidId) this.withdrawBid(replacesBidId);
    this.openBids = [...this.openBids, buildBid(body)];
    this.bidRequests = this.openRequests;
    return this.openBids.at(-1);
  }

  private withdrawBid(bidId: string) {
    const bid = this.setBidResult(bidId, { status: 'withdrawn' });
    if (!this.isLosingReplies) this.sendEvent('bid:update', bid);
    return bid;
  }

  private createSosAlert({ body: { id, at, location } }: Call) {
    const driverId = this.driver!.id;
    this.sosAlert = { id, driverId, at, receivedAt: at, location: location && { ...location, at } };
    return this.sosAlert;
  }

  private applyCommand({ route }: Call) {
    const action = route.split('/').at(-1);
    const cancelledBy = action === 'cancel' ? 'driver' : undefined;
    return this.updateTrip({ state: NEXT_STATES[action], cancelledBy });
  }
}
