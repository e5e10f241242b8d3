import type { RequestAlert } from '../domain/biddingState';
import { prepareRequestSpeech, type SpeechDependencies } from './requestSpeech';

export const FIRST_RING_MS = 3_000;
/** A speech engine that never reports its end must not silence the rest of the alert. */
export const MAX_SPEECH_MS = 12_000;

export interface AlertSignaler {
  /** Makes the ringtone, the speech and the notification match `alert`. */
  signalAlert: (alert: RequestAlert | null) => void;
  silenceAlert: () => void;
}

export function createAlertSignaler(dependencies: SpeechDependencies): AlertSignaler {
  const { device, clock, preferences } = dependencies;
  let audibleAlert: RequestAlert | null = null;
  let isSpeaking = false;
  let isNotificationShown = false;

  function startRingtone(timeoutMs: number): void {
    const { ringtone, volume } = preferences.getValues();
    if (timeoutMs > 0) device.soundPlayer.startRingtone({ ringtone, volume, timeoutMs });
  }

  function stopSpeaking(): void {
    // Guidance shares the speech engine, and must not be interrupted.
    if (isSpeaking) device.speech.stop();
    isSpeaking = false;
  }

  function silenceAlert(): void {
    audibleAlert = null;
    device.soundPlayer.stopRingtone();
    stopSpeaking();
  }

  /** Uses native timers, because JavaScript timers are frozen in the background. */
  async function speakBetweenRings(alert: RequestAlert): Promise<void> {
    await device.startNativeTimer(FIRST_RING_MS);
    const { text, language } = await prepareRequestSpeech(dependencies, alert.request);
    if (audibleAlert !== alert) return;
    device.soundPlayer.stopRingtone();
    isSpeaking = true;
    await Promise.race([
      device.speech.speak(text, language),
      device.startNativeTimer(MAX_SPEECH_MS),
    ]);
    if (audibleAlert !== alert) return;
    stopSpeaking();
    startRingtone(alert.endsAt - clock.now());
  }

  function signalAlert(alert: RequestAlert | null): void {
    if (!alert?.shouldRing) {
      silenceAlert();
      isNotificationShown = false;
      void device.alertChannel.dismiss();
      return;
    }
    const timeoutMs = alert.endsAt - alert.startedAt;
    audibleAlert = alert;
    stopSpeaking();
    startRingtone(timeoutMs);
    // On screen, a notification would only cover the countdown. But it also keeps the app over the
    // lock screen until `timeoutMs`, so an alert that directly follows a notified one needs its own.
    isNotificationShown ||= !device.appLifecycle.isForeground();
    if (isNotificationShown) void device.alertChannel.show(alert.request, timeoutMs);
    const shouldSpeak = preferences.getValues().isRequestSpoken && device.speech.isAudible();
    if (shouldSpeak) void speakBetweenRings(alert);
  }

  return { signalAlert, silenceAlert };
}
