import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { StatTile } from '@/shared/components/StatTile';

import { useIsTripUnsynced } from '../application/useIsTripUnsynced';

interface TripStatsProps {
  trip: Trip;
  variant: 'muted' | 'outlined';
}

export function TripStats({ trip, variant }: TripStatsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const isUnsynced = useIsTripUnsynced(trip.id);
  const distance = isUnsynced ? t('earnings.notMeasured') : formatDistance(trip.distanceKm * 1000);
  const duration = formatDuration(trip.durationMin);

  return (
    <View style={styles.tiles}>
      <StatTile variant={variant} label={t('common.distance')} value={distance} />
      <StatTile variant={variant} label={t('common.duration')} value={duration} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
