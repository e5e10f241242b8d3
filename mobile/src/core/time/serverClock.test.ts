import { flushPromises, launchApp } from '@test/launchApp';

const HOUR_MS = 3_600_000;

/** Returns the app without signal, and the server's time. */
async function launchWithoutSignal() {
  const app = await launchApp({ serverState: { clockOffsetMs: 600_000 } });
  app.server.setReachable(false);
  await flushPromises();
  return { app, expected: Date.now() + 600_000 };
}

test.each([HOUR_MS, -HOUR_MS])(
  "ignores a change of the phone's clock by %d ms",
  async (shiftMs) => {
    const { app, expected } = await launchWithoutSignal();

    app.phone.shiftClock(shiftMs);

    expect(app.services.clock.now()).toBe(expected);
  },
);

test("ignores a change of the phone's clock between two launches", async () => {
  const { app, expected } = await launchWithoutSignal();

  const { services } = await app.restart(({ phone }) => phone.shiftClock(HOUR_MS));

  expect(services.clock.now()).toBe(expected);
});

test("continues from the phone's changed clock after a reboot", async () => {
  const { app, expected } = await launchWithoutSignal();
  app.phone.shiftClock(HOUR_MS);
  await jest.advanceTimersByTimeAsync(5_000);

  const { services } = await app.restart(({ device }) => {
    device.monotonicClock = { now: () => 0, originId: 'next boot' };
  });

  expect(services.clock.now()).toBe(expected + 5_000);
});
