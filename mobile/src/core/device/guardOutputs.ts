import type { DeviceAdapters } from './adapters';

/** Returns `device` with sound, speech and notification calls that never throw or reject. */
export function guardOutputs(
  device: DeviceAdapters,
  reportError: (error: unknown) => void,
): DeviceAdapters {
  const { alertChannel, soundPlayer, speech } = device;

  function guardCall<Arguments extends unknown[], Result>(
    call: (...args: Arguments) => Result,
  ): (...args: Arguments) => Promise<Awaited<Result> | undefined> {
    return async (...args): Promise<Awaited<Result> | undefined> => {
      try {
        return await call(...args);
      } catch (error) {
        reportError(error);
        return undefined;
      }
    };
  }

  return {
    ...device,
    alertChannel: {
      ...alertChannel,
      register: guardCall(alertChannel.register),
      show: guardCall(alertChannel.show),
      showTest: guardCall(alertChannel.showTest),
      dismiss: guardCall(alertChannel.dismiss),
      showNotice: guardCall(alertChannel.showNotice),
      dismissNotice: guardCall(alertChannel.dismissNotice),
      setLockScreenDisplay: guardCall(alertChannel.setLockScreenDisplay),
    },
    soundPlayer: {
      startRingtone: guardCall(soundPlayer.startRingtone),
      stopRingtone: guardCall(soundPlayer.stopRingtone),
      playEventSound: guardCall(soundPlayer.playEventSound),
    },
    speech: {
      ...speech,
      hasVoice: async (language) => (await guardCall(speech.hasVoice)(language)) ?? false,
      speak: guardCall(speech.speak),
      stop: guardCall(speech.stop),
    },
  };
}
