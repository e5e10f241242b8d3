import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import { CANCELLATION_LIMIT, isNextCancellationBlocking } from '../domain/cancellations';
import { SegmentBar } from './SegmentBar';

/** Shows how close the driver is to the automatic block. */
export function CancellationNotice({
  cancellationCount,
}: {
  cancellationCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const limit = CANCELLATION_LIMIT;

  if (isNextCancellationBlocking(cancellationCount)) {
    return (
      <Banner
        tone="danger"
        title={t('trip.cancel.warningTitle')}
        message={t('trip.cancel.warningMessage', { cancellationCount })}
      />
    );
  }
  return (
    <Card accessible variant="muted" style={styles.card}>
      <Text variant="smallStrong">{t('trip.cancel.count', { cancellationCount, limit })}</Text>
      <SegmentBar filledCount={cancellationCount} segmentCount={limit} color="danger" />
      <Text variant="small" color="textSecondary">
        {t('trip.cancel.rule', { limit })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
