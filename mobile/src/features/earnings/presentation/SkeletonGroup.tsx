import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Skeleton } from '@/shared/components/Skeleton';

interface SkeletonGroupProps {
  rowCount: number;
  /** The placeholder of the card or map that precedes the rows. */
  children?: ReactNode;
}

export function SkeletonGroup({ rowCount, children }: SkeletonGroupProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {children}
      <Card style={styles.rows}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.texts}>
              <Skeleton height={16} width={index % 2 === 0 ? '60%' : '45%'} />
              <Skeleton height={12} width="80%" />
            </View>
            <Skeleton height={20} width={64} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  rows: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.sm },
});
