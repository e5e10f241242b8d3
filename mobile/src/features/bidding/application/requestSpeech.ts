import type { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Language, RideRequest } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import type { ServerClock } from '@/core/time/serverClock';
import type { AccountService } from '@/features/account/application/accountService';
import { describeDistance } from '@/features/navigation/application/instructions';
import { listActiveClosures } from '@/features/navigation/domain/closures';
import type { PreferencesService } from '@/features/settings/application/preferencesService';
import type { TrackingService } from '@/features/tracking/application/trackingService';

import { getCachedPickupRoute } from '../data/pickupRouteQuery';
import { createRequestPreview, type PickupLeg } from '../domain/requestPreview';

export interface SpeechDependencies {
  device: DeviceAdapters;
  queryClient: QueryClient;
  clock: ServerClock;
  preferences: PreferencesService;
  account: AccountService;
  tracking: TrackingService;
}

function describePickup(t: TFunction, { pickup }: RideRequest, leg: PickupLeg | null): string {
  if (!leg) return t('alert.speech.pickup', { pickup: pickup.label });
  return t(leg.route ? 'alert.speech.pickupDistance' : 'alert.speech.approximatePickupDistance', {
    pickup: pickup.label,
    distance: describeDistance(t, leg.distanceKm * 1000),
  });
}

/** Words `request` in the app's language, or in English if the phone has no voice for that. */
export async function prepareRequestSpeech(
  { device, queryClient, clock, preferences, account, tracking }: SpeechDependencies,
  request: RideRequest,
): Promise<{ text: string; language: Language }> {
  const appLanguage = preferences.getLanguage();
  const language = (await device.speech.hasVoice(appLanguage)) ? appLanguage : 'en';
  const t = i18n.getFixedT(language);
  const { pickupLeg, tripClosure } = createRequestPreview(request, {
    pickupRoute: getCachedPickupRoute(queryClient, request),
    hasRecentFix: tracking.getRecentFix() !== null,
    roadClosures: listActiveClosures(account.store.getState().roadClosures, clock.now()),
  });
  const sentences = [
    describePickup(t, request, pickupLeg),
    t('alert.speech.dropoff', { dropoff: request.dropoff.label }),
    t('alert.speech.fare', { amount: request.suggestedFare.defaultLkr }),
  ];
  if (tripClosure) sentences.unshift(t(`alert.speech.closure.${tripClosure.part}`));
  return { text: sentences.join(' '), language };
}
