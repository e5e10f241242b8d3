import { replyWith } from '@test/FakeServer';
import { flushPromises, launchApp } from '@test/launchApp';
import { ZodError } from 'zod';

const SNAPSHOT_ROUTE = /^GET \/me$/;

test.each([
  ["a carrier's page", '<html>Top up your balance</html>'],
  ['a truncated body', '{"driver":{"id":"1111'],
  ['an empty body', ''],
  ['a null body', 'null'],
])('%s with status 200 counts as no response', async (_, data) => {
  const { services, server } = await launchApp();
  server.setHandler(SNAPSHOT_ROUTE, () => ({ status: 200, data }));

  const expected = { status: 0, code: 'unexpected_response' };
  await expect(services.api.getMe()).rejects.toMatchObject(expected);
});

test('an object that fails its schema rejects with a ZodError', async () => {
  const { services, server } = await launchApp();
  server.updateDriver({ status: 'suspended' });

  await expect(services.api.getMe()).rejects.toBeInstanceOf(ZodError);
});

test('a response for the previous session is rejected', async () => {
  const { services, server } = await launchApp();
  const sendReply = server.holdReply(SNAPSHOT_ROUTE);
  const call = services.api.getMe();
  await flushPromises();

  services.api.setToken("another driver's token");
  sendReply(replyWith(server.buildSnapshot()));

  await expect(call).rejects.toMatchObject({ code: 'network_unavailable' });
});
