import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Actor } from '@valhallajs/valhallajs';

const HOST = '127.0.0.1';
const TILE_PATH_PATTERN = /^\/tiles\/(\d+)\/(\d+)\/(\d+)\.mvt$/;

/** The error that an Actor rejects with. A failure outside the engine has only a message. */
interface ValhallaError {
  message: string;
  code?: number;
  httpCode?: number;
  httpMessage?: string;
}

const UNKNOWN_PATH_ERROR: ValhallaError = {
  message: "Try any of: '/route' '/locate' '/status' '/tiles/{z}/{x}/{y}.mvt'",
  code: 106,
  httpCode: 404,
  httpMessage: 'Not Found',
};

/** Serves the engine on loopback under Valhalla's own paths. Port 0 picks a free port. */
export async function startValhallaServer(
  actor: Actor,
  port: number,
): Promise<{ server: Server; url: string }> {
  const server = createServer((request, response) => {
    handleRequest(actor, request, response).catch((error) => sendError(response, error));
  });
  await once(server.listen(port, HOST), 'listening');
  return { server, url: `http://${HOST}:${(server.address() as AddressInfo).port}` };
}

async function handleRequest(
  actor: Actor,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname, searchParams } = new URL(request.url ?? '/', `http://${HOST}`);
  const tileMatch = TILE_PATH_PATTERN.exec(pathname);
  if (pathname === '/route') {
    sendJson(response, 200, await actor.route(searchParams.get('json') ?? (await text(request))));
  } else if (pathname === '/locate') {
    sendJson(response, 200, await actor.locate(await text(request)));
  } else if (pathname === '/status') {
    sendJson(response, 200, await actor.status({}));
  } else if (tileMatch) {
    const [z, x, y] = tileMatch.slice(1).map(Number);
    send(
      response,
      200,
      'application/vnd.mapbox-vector-tile',
      await actor.tile({ tile: { z, x, y } }),
    );
  } else {
    sendError(response, UNKNOWN_PATH_ERROR);
  }
}

function sendError(response: ServerResponse, error: ValhallaError): void {
  const { message, code = 199, httpCode = 500, httpMessage = 'Internal Server Error' } = error;
  const body = { error_code: code, error: message, status_code: httpCode, status: httpMessage };
  sendJson(response, httpCode, body);
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  send(response, status, 'application/json', JSON.stringify(body));
}

function send(
  response: ServerResponse,
  status: number,
  contentType: string,
  body: string | Buffer,
): void {
  // The fake map loads tiles from Metro's origin.
  response.writeHead(status, { 'Content-Type': contentType, 'Access-Control-Allow-Origin': '*' });
  response.end(body);
}
