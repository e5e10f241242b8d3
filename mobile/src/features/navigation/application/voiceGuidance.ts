import type { Speech } from '@/core/device/adapters';
import { i18n } from '@/core/i18n/i18n';
import type { PreferencesService } from '@/features/settings/application/preferencesService';

import type { NavigationEffect } from '../domain/effects';
import { describeEffect } from './instructions';
import type { Leg } from './itinerary';

export interface VoiceGuidance {
  speakEffect: (effect: NavigationEffect, leg: Leg) => Promise<void>;
  stopSpeaking: () => void;
}

/** Equal for a retried reroute, and for an instruction that a refetched route repeats. */
function getEffectKey(effect: NavigationEffect): string {
  if (effect.type !== 'announce') return effect.type;
  const { maneuver, lat, lng } = effect.step;
  return [effect.phase, maneuver, lat, lng].join();
}

export function createVoiceGuidance(
  speech: Speech,
  preferences: PreferencesService,
): VoiceGuidance {
  let latestEffectKey: string | null = null;

  async function speakEffect(effect: NavigationEffect, leg: Leg): Promise<void> {
    const { isVoiceMuted } = preferences.getValues();
    const effectKey = getEffectKey(effect);
    if (isVoiceMuted || effectKey === latestEffectKey) return;
    latestEffectKey = effectKey;

    const appLanguage = preferences.getLanguage();
    const voiceLanguage = (await speech.hasVoice(appLanguage)) ? appLanguage : 'en';
    // A newer effect, muting or the end of the leg may have come during the voice lookup.
    if (effectKey !== latestEffectKey) return;
    speech.speak(describeEffect(i18n.getFixedT(voiceLanguage), effect, leg), voiceLanguage);
  }

  function stopSpeaking(): void {
    if (latestEffectKey !== null) speech.stop();
    latestEffectKey = null;
  }

  preferences.driverStore.subscribe(({ isVoiceMuted }) => {
    if (isVoiceMuted) stopSpeaking();
  });

  return { speakEffect, stopSpeaking };
}
