import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServerClock } from '@/core/time/serverClock';
import { useAvailability } from '@/features/availability/application/availabilityService';
import { usePosition } from '@/features/tracking/application/trackingService';
import { MAX_RECENT_FIX_AGE_MS } from '@/features/tracking/domain/positionRule';
import { Banner } from '@/shared/components/Banner';

/** Warns an online driver that requests are chosen by a position that may no longer be true. */
export function OldPositionBanner(): ReactNode {
  const { t } = useTranslation();
  const clock = useServerClock();
  // A launch while online begins without a fix, which is no cause for a warning yet.
  const [mountedAt] = useState(clock.now);
  const isOnline = useStore(useAvailability().store, ({ status }) => status === 'online');
  const isPositionOld = usePosition(
    ({ store }) =>
      clock.now() - (store.getState().accurateFix?.at ?? mountedAt) > MAX_RECENT_FIX_AGE_MS,
  );
  if (!isOnline || !isPositionOld) return null;

  return (
    <Banner
      tone="warning"
      icon="locate"
      title={t('home.oldPosition.title')}
      message={t('home.oldPosition.message')}
    />
  );
}
