import type { Speech } from '@/core/device/adapters';
import { i18n } from '@/core/i18n/i18n';
import { hasElapsed } from '@/core/time/hasElapsed';
import type { PreferencesService } from '@/features/settings/application/preferencesService';

import type { Leg } from './itinerary';
import { describeEffect, type SpokenEffect } from './spokenEffects';

/** Keeps guidance audible if the speech engine never reports the end of a warning. */
const MAX_WARNING_DURATION_MS = 10_000;

/** A new instruction interrupts the previous one, but waits for a warning about a closure. */
export interface VoiceGuidance {
  speakEffects: (effects: SpokenEffect[], leg: Leg) => void;
  stopSpeaking: () => void;
}

function isWarning({ type }: SpokenEffect): boolean {
  return type === 'closure' || type === 'diversion' || type === 'noWayRound';
}

/** Equal for a retried reroute, and for an instruction that a refetched route repeats. */
function getEffectKey(effect: SpokenEffect): string {
  if (effect.type !== 'announce') return effect.type;
  const { maneuver, lat, lng } = effect.step;
  return [effect.phase, maneuver, lat, lng].join();
}

export function createVoiceGuidance(
  speech: Speech,
  preferences: PreferencesService,
): VoiceGuidance {
  let pendingEffects: SpokenEffect[] = [];
  let pendingLeg: Leg = 'pickup';
  let latestInstructionKey: string | null = null;
  let warningStartedAt = -Infinity;

  function speakEffects(effects: SpokenEffect[], leg: Leg): void {
    if (preferences.getValues().isVoiceMuted) return;
    pendingLeg = leg;
    for (const effect of effects) {
      if (isWarning(effect)) {
        pendingEffects.push(effect);
      } else if (getEffectKey(effect) !== latestInstructionKey) {
        latestInstructionKey = getEffectKey(effect);
        pendingEffects = [...pendingEffects.filter(isWarning), effect];
      }
    }
    if (pendingEffects.length > 0) void speakPendingEffects();
  }

  async function speakPendingEffects(): Promise<void> {
    const appLanguage = preferences.getLanguage();
    const voiceLanguage = (await speech.hasVoice(appLanguage)) ? appLanguage : 'en';
    // Another call, muting or the end of the leg may have come during the voice lookup.
    if (pendingEffects.length === 0) return;
    if (!hasElapsed(warningStartedAt, MAX_WARNING_DURATION_MS)) return;

    const effects = pendingEffects.splice(0);
    const t = i18n.getFixedT(voiceLanguage);
    const text = effects.map((effect) => describeEffect(t, effect, pendingLeg)).join(' ');
    const utterance = speech.speak(text, voiceLanguage);
    if (!effects.some(isWarning)) return;

    warningStartedAt = Date.now();
    await utterance;
    warningStartedAt = -Infinity;
    await speakPendingEffects();
  }

  function stopSpeaking(): void {
    if (latestInstructionKey !== null || warningStartedAt > -Infinity) speech.stop();
    pendingEffects = [];
    latestInstructionKey = null;
  }

  preferences.driverStore.subscribe(({ isVoiceMuted }) => {
    if (isVoiceMuted) stopSpeaking();
  });

  return { speakEffects, stopSpeaking };
}
