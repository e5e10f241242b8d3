import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listDevCommands } from './devCommands';

const OPTIONS = { databaseUrl: 'postgres://', metroPort: 8081, apiPort: 8080, valhallaUrl: '' };

test('the server and Metro listen on loopback by default', () => {
  const [server, metro] = listDevCommands({ ...OPTIONS, isForPhone: false });

  assert.equal(server?.env?.LISTEN_ADDRESS, '127.0.0.1:8080');
  assert.match(metro?.command ?? '', /--host localhost/);
});

test('the server and Metro listen on every interface for a phone', () => {
  const [server, metro] = listDevCommands({ ...OPTIONS, isForPhone: true });

  assert.equal(server?.env?.LISTEN_ADDRESS, ':8080');
  assert.match(metro?.command ?? '', /--host lan/);
});
