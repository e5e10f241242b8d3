import type { ReactNode } from 'react';

import type { ApiError } from '@/core/http/apiError';
import type { Trip } from '@/core/http/generated/types.gen';
import { describeError } from '@/core/i18n/describeError';
import { useTrustedFix } from '@/features/tracking/application/trackingService';
import { Banner } from '@/shared/components/Banner';

import { checkPickupDistance } from '../domain/tripRules';

/** Says why the app or the server rejected the driver's latest command. */
export function CommandErrorBanner({ trip, error }: { trip: Trip; error: ApiError }): ReactNode {
  const isAboutPosition = ['too_far_from_pickup', 'location_required'].includes(error.code);
  return isAboutPosition ? (
    <PickupDistanceBanner trip={trip} />
  ) : (
    <Banner tone="danger" message={describeError(error)} />
  );
}

/** Counts the distance down as the driver approaches, and disappears at the pickup. */
function PickupDistanceBanner({ trip }: { trip: Trip }): ReactNode {
  const error = checkPickupDistance(trip, useTrustedFix() ?? undefined);
  return error && <Banner tone="danger" message={describeError(error)} />;
}
