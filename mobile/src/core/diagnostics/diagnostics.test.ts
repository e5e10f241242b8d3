import { flushPromises, launchApp } from '@test/launchApp';

const UPLOAD_REPORT = /^POST \/diagnostics$/;

test('a fatal error is reported after the restart', async () => {
  const app = await launchApp();
  app.services.diagnostics.reportError(new TypeError('undefined is not a function'), true);
  await flushPromises();

  const { server } = await app.restart();

  const expected = { name: 'TypeError', isFatal: true, stack: expect.stringContaining('at ') };
  expect(server.listCalls(UPLOAD_REPORT)).toMatchObject([{ body: expected }]);
});

test("a report omits the error's message", async () => {
  const { services, server } = await launchApp();

  services.diagnostics.reportError(new Error('Fathima waits\n  at +94771234567'));
  await services.diagnostics.uploadReports();

  const [{ body }] = server.listCalls(UPLOAD_REPORT);
  expect(JSON.stringify(body)).not.toMatch(/Fathima|771234567/);
});

test('a launch reports at most five non-fatal errors', async () => {
  const { services, server } = await launchApp();

  for (let errorIndex = 0; errorIndex < 8; errorIndex++) {
    services.diagnostics.reportError(new Error());
    await services.diagnostics.uploadReports();
  }

  expect(server.listCalls(UPLOAD_REPORT)).toHaveLength(5);
});

test('a fatal error is reported after five others', async () => {
  const { services, server } = await launchApp();
  for (let errorIndex = 0; errorIndex < 5; errorIndex++) {
    services.diagnostics.reportError(new Error());
  }

  services.diagnostics.reportError(new Error(), true);
  await services.diagnostics.uploadReports();

  expect(server.listCalls(UPLOAD_REPORT).at(-1).body.isFatal).toBe(true);
});
