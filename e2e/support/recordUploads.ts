import type { Page } from '@playwright/test';

import type { Ping, TripAction } from '@/core/http/generated/types.gen';

const SOCKET_EVENT_PATTERN = /^42\d*(\[.*)$/s;
const TRIP_COMMAND_URL_PATTERN = /\/trips\/[^/]+\/(\w+)$/;

export type Upload = Ping | { action: TripAction };

/** Returns a growing list of the app's pings and trip commands, in their order on the network. */
export function recordUploads(page: Page): Upload[] {
  const uploads: Upload[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', (frame) => {
      const event = SOCKET_EVENT_PATTERN.exec(String(frame.payload))?.[1];
      if (!event) return;
      const [name, payload] = JSON.parse(event);
      if (name === 'ping') uploads.push(...payload.pings);
      if (name === 'trip:state') uploads.push({ action: payload.action });
    }),
  );
  page.on('request', (request) => {
    if (request.method() !== 'POST') return;
    if (request.url().endsWith('/pings')) uploads.push(...request.postDataJSON().pings);
    const action = TRIP_COMMAND_URL_PATTERN.exec(request.url())?.[1];
    if (action) uploads.push({ action: action as TripAction });
  });
  return uploads;
}
