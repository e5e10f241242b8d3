import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useServerTime } from '@/core/time/useServerTime';
import { RadioRow } from '@/shared/components/RadioRow';

import { getNoShowTime } from '../domain/tripRules';
import { useIsAwayFromPickup } from './useIsAwayFromPickup';

interface NoShowRowProps {
  trip: Trip;
  isSelected: boolean;
  onSelect: () => void;
}

/** The no-show reason, which is locked until the driver has waited at the pickup. */
export function NoShowRow({ trip, isSelected, onSelect }: NoShowRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const now = useServerTime();
  const isAwayFromPickup = useIsAwayFromPickup(trip);

  function describeLock(): string | undefined {
    const noShowTime = getNoShowTime(trip);
    if (noShowTime === null) return t('trip.cancel.noShowNeedsWait');
    if (now < noShowTime) {
      return t('trip.cancel.noShowCountdown', { time: formatCountdown(noShowTime - now) });
    }
    return isAwayFromPickup ? t('trip.cancel.noShowNeedsPickup') : undefined;
  }

  const lockReason = describeLock();
  return (
    <RadioRow
      title={t('trip.cancel.reason.passenger_no_show')}
      subtitle={lockReason}
      isSelected={isSelected}
      isDisabled={lockReason !== undefined}
      onSelect={onSelect}
    />
  );
}
