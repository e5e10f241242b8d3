import { cancelAllTimers, flushPromises, launchApp } from '@test/launchApp';
import { buildFix, buildRequest, getTimeAfter, PICKUP } from '@test/records';

import { FIRST_RING_MS, MAX_SPEECH_MS } from './alertSignaler';

async function receiveRequest(prepare?) {
  const app = await launchApp();
  app.phone.sendFix(buildFix(PICKUP));
  await prepare?.(app);
  const request = app.server.createRequest(buildRequest());
  await jest.advanceTimersByTimeAsync(FIRST_RING_MS);
  return { ...app, request, spokenText: (app.device.speech.speak.mock.lastCall as unknown[])?.[0] };
}

function stallSpeech({ device }) {
  device.speech.speak.mockReturnValue(new Promise(() => {}));
}

test('a request is said once', async () => {
  const { device } = await receiveRequest();

  await jest.advanceTimersByTimeAsync(30_000);

  const expected =
    'Pick up at Grand Mosque, about 700 metres away. Going to Deegala Temple. Suggested fare 350 rupees.';
  expect(device.speech.speak.mock.calls).toEqual([[expected, 'en']]);
});

test('a closure is said first', async () => {
  const { id } = buildRequest();
  const closure = {
    id,
    location: PICKUP,
    radiusM: 50,
    label: 'Flood',
    expiresAt: getTimeAfter(60_000),
  };

  const { spokenText } = await receiveRequest(({ server }) =>
    server.sendEvent('road-closures:update', { roadClosures: [closure] }),
  );

  expect(spokenText).toMatch(/^Road closed at the pickup\. Pick up/);
});

test('the distance from an old position is not said', async () => {
  const { spokenText } = await receiveRequest(() => jest.advanceTimersByTimeAsync(121_000));

  expect(spokenText).toMatch(/^Pick up at Grand Mosque\. Going/);
});

test('a phone without a Tamil voice says the request in English', async () => {
  const { device, services } = await receiveRequest(({ device, services }) => {
    services.preferences.update({ language: 'ta' });
    device.speech.hasVoice.mockResolvedValue(false);
  });
  services.preferences.update({ language: 'en' });

  expect(device.speech.speak).toHaveBeenCalledWith(expect.stringMatching(/^Pick up/), 'en');
});

test('the setting turns the speech off', async () => {
  const { spokenText } = await receiveRequest(({ services }) =>
    services.preferences.update({ isRequestSpoken: false }),
  );

  expect(spokenText).toBeUndefined();
});

test.each([
  ['ends', undefined, 0],
  ['fails', ({ device }) => device.speech.speak.mockRejectedValue(new Error('No engine')), 0],
  ['never ends', stallSpeech, MAX_SPEECH_MS],
])(
  'the ringtone resumes for the rest of the alert if the speech %s',
  async (_, prepare, delayMs) => {
    const { device } = await receiveRequest(prepare);

    await jest.advanceTimersByTimeAsync(delayMs);

    expect(device.soundPlayer.startRingtone).toHaveBeenLastCalledWith(
      expect.objectContaining({ timeoutMs: 30_000 - FIRST_RING_MS - delayMs }),
    );
  },
);

test('the ringtone does not pause for speech that would be inaudible', async () => {
  const { device } = await receiveRequest((app) =>
    app.device.speech.isAudible.mockReturnValue(false),
  );

  expect(device.soundPlayer.stopRingtone).not.toHaveBeenCalled();
});

test('a touch during the speech ends it, and the ringtone does not resume', async () => {
  const { services, device } = await receiveRequest(stallSpeech);

  services.bidding.silenceAlert();
  await jest.advanceTimersByTimeAsync(MAX_SPEECH_MS);

  expect(device.speech.stop).toHaveBeenCalledTimes(1);
  expect(device.soundPlayer.startRingtone).toHaveBeenCalledTimes(1);
});

test('a request is said, and rings again, while JavaScript timers are frozen', async () => {
  const { server, device } = await launchApp();
  let fireNativeTimer;
  device.startNativeTimer.mockReturnValueOnce(
    new Promise((resolve) => (fireNativeTimer = resolve)),
  );
  server.createRequest(buildRequest());
  cancelAllTimers();

  fireNativeTimer();
  await flushPromises();

  expect(device.speech.speak).toHaveBeenCalledTimes(1);
  expect(device.soundPlayer.startRingtone).toHaveBeenCalledTimes(2);
});
