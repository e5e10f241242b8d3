import * as schemas from '@/core/http/generated/zod.gen';

import samples from '../../../../server/api/testdata/samples.json';
import { parseServerEvent, SERVER_EVENT_SCHEMAS } from './serverEvents';

test('the server has samples of exactly the events that the app knows', () => {
  expect(Object.keys(samples.events).sort()).toEqual(Object.keys(SERVER_EVENT_SCHEMAS).sort());
});

test.each(Object.entries(samples.events))(
  "the server's %s events parse whole",
  (name, payloads) => {
    expect(payloads.map((payload) => parseServerEvent(name, payload).payload)).toEqual(payloads);
  },
);

test.each(Object.entries(samples.responses))(
  "the server's %s responses parse whole",
  (name, bodies) => {
    expect(bodies.map((body) => schemas[`z${name}`].parse(body))).toEqual(bodies);
  },
);
