import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** An IPv4 header and a TCP header with timestamps. */
const SEGMENT_HEADER_BYTES = 52;
const MAX_SEGMENT_BYTES = 1400;
const TLS_RECORD_HEADER_BYTES = 22;
/** Each direction of a resumed TLS 1.3 handshake. */
const TLS_HANDSHAKE_BYTES = 700;
/** A FIN and its acknowledgement in each direction. */
const TEARDOWN_BYTES = 4 * SEGMENT_HEADER_BYTES;
const FIRST_RETRANSMISSION_DELAY_MS = 1000;

type Direction = 'uplink' | 'downlink';

/** During an outage a new connection either fails at once or gets no answer. */
export type OutageKind = 'refusing' | 'unresponsive';

export interface LinkShape {
  roundTripMs: number;
  /** For each direction, shared by all connections. */
  bitsPerSecond: number;
}

interface Connection {
  phoneSocket: Socket;
  serverSocket?: Socket;
  isWebSocket: boolean;
  /** In these directions nothing arrives any more, not even the connection's end. */
  droppedDirections: Set<Direction>;
}

async function sleepUntil(time: number): Promise<void> {
  if (time > performance.now()) await sleep(time - performance.now());
}

/** A TCP proxy on loopback that behaves like one phone's mobile link. */
export class FaultyLink {
  shape: LinkShape = { roundTripMs: 0, bitsPerSecond: Infinity };
  /** Includes an estimate of the TLS and TCP/IP overhead. */
  byteCount = 0;
  outageKind: OutageKind | null = null;
  heldResponseCount = 0;

  private readonly connections = new Set<Connection>();
  private readonly listener = createServer({ noDelay: true }, (socket) =>
    this.acceptSocket(socket),
  );
  private readonly busyUntil = { uplink: 0, downlink: 0 };
  private responseLoss: { requestPattern: RegExp; connection?: Connection } | null = null;
  private responseHold: Promise<void> | null = null;

  constructor(private readonly serverUrl: string) {}

  /** Returns the URL at which the phone reaches the server. */
  async startListening(): Promise<string> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  stopListening(): void {
    this.resetConnections();
    this.listener.close();
  }

  startOutage(kind: OutageKind = 'refusing'): void {
    this.outageKind = kind;
    this.responseLoss = null;
    this.resetConnections();
  }

  endOutage(): void {
    this.outageKind = null;
    if (!this.responseLoss?.connection) this.responseLoss = null;
  }

  /** Drops the WebSocket's packets without telling either end. */
  dropWebSockets(directions: Direction[] = ['uplink', 'downlink']): void {
    for (const connection of this.connections) {
      if (connection.isWebSocket) connection.droppedDirections = new Set(directions);
    }
  }

  /** Drops every open connection without telling either end, as a carrier does. */
  dropConnections(): void {
    this.connections.forEach(({ droppedDirections }) =>
      droppedDirections.add('uplink').add('downlink'),
    );
  }

  /** Delivers the next request that matches, loses its events and its response, and starts an outage. */
  loseResponse(requestPattern: RegExp): void {
    this.responseLoss ??= { requestPattern };
  }

  /** Delays HTTP responses until the returned function is called. */
  holdResponses(): () => void {
    let releaseResponses: () => void;
    this.responseHold = new Promise((resolve) => (releaseResponses = resolve));
    return () => {
      this.responseHold = null;
      releaseResponses();
    };
  }

  resetConnections(): void {
    this.connections.forEach((connection) => this.closeConnection(connection));
  }

  private closeConnection(connection: Connection): void {
    connection.phoneSocket.destroy();
    connection.serverSocket?.destroy();
    this.connections.delete(connection);
    if (this.responseLoss?.connection === connection) this.startOutage();
  }

  private async acceptSocket(phoneSocket: Socket): Promise<void> {
    const connection: Connection = {
      phoneSocket,
      isWebSocket: false,
      droppedDirections: new Set(),
    };
    // Each error is followed by `close`, which is forwarded.
    phoneSocket.on('error', () => {});
    this.connections.add(connection);
    if (this.outageKind === 'refusing') return this.closeConnection(connection);

    await this.simulateHandshake(phoneSocket);
    if (phoneSocket.destroyed) return this.closeConnection(connection);
    const port = Number(new URL(this.serverUrl).port);
    const serverSocket = connect({ port, host: '127.0.0.1', noDelay: true }).on('error', () => {});
    connection.serverSocket = serverSocket;
    this.byteCount += TEARDOWN_BYTES;
    this.forwardData(connection, 'uplink', phoneSocket, serverSocket);
    this.forwardData(connection, 'downlink', serverSocket, phoneSocket);
  }

  /** Repeats the SYN with exponential backoff, then takes a round trip each for TCP and TLS. */
  private async simulateHandshake(phoneSocket: Socket): Promise<void> {
    let delayMs = FIRST_RETRANSMISSION_DELAY_MS;
    while (this.outageKind && !phoneSocket.destroyed) {
      // A long outage raises delayMs to minutes, which must not keep the process alive.
      await sleep(delayMs, undefined, { ref: false });
      delayMs *= 2;
    }
    for (const payloadBytes of [0, TLS_HANDSHAKE_BYTES]) {
      await sleepUntil(this.reserveLink('uplink', payloadBytes));
      await sleepUntil(this.reserveLink('downlink', payloadBytes));
    }
  }

  /** Returns the payload's arrival time. The server's acknowledgements travel with its replies. */
  private reserveLink(direction: Direction, payloadBytes: number): number {
    const recordBytes = payloadBytes + TLS_RECORD_HEADER_BYTES;
    const byteCount =
      recordBytes + Math.ceil(recordBytes / MAX_SEGMENT_BYTES) * SEGMENT_HEADER_BYTES;
    this.byteCount += byteCount + (direction === 'downlink' ? SEGMENT_HEADER_BYTES : 0);
    const startTime = Math.max(performance.now(), this.busyUntil[direction]);
    this.busyUntil[direction] = startTime + (8000 * byteCount) / this.shape.bitsPerSecond;
    return this.busyUntil[direction] + this.shape.roundTripMs / 2;
  }

  private inspectRequest(connection: Connection, text: string): void {
    if (!this.responseLoss?.requestPattern.test(text)) return;
    this.responseLoss.connection ??= connection;
    this.connections.forEach(({ droppedDirections }) => droppedDirections.add('downlink'));
  }

  private forwardData(
    connection: Connection,
    direction: Direction,
    from: Socket,
    to: Socket,
  ): void {
    let deliveries = Promise.resolve();
    from.on('data', (chunk: Buffer) => {
      const text = chunk.toString('latin1');
      if (direction === 'uplink') this.inspectRequest(connection, text);
      else if (this.responseLoss?.connection === connection) return this.startOutage();
      if (connection.droppedDirections.has(direction)) return;

      const arrivalTime = this.reserveLink(direction, chunk.length);
      const hold = direction === 'downlink' && !connection.isWebSocket ? this.responseHold : null;
      if (hold) this.heldResponseCount += 1;
      if (text.startsWith('HTTP/1.1 101 ')) connection.isWebSocket = true;
      deliveries = Promise.all([deliveries, hold, sleepUntil(arrivalTime)]).then(() => {
        to.write(chunk);
      });
    });
    from.on('close', async () => {
      await deliveries;
      if (!connection.droppedDirections.has(direction)) this.closeConnection(connection);
    });
  }
}
