import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Skeleton } from '@/shared/components/Skeleton';

const BAR_HEIGHTS = [48, 72, 40, 88, 64, 80, 56];

/** The shape of a card with a main figure and the two amounts from which it results. */
export function TotalsSkeleton({ hasChart = false }: { hasChart?: boolean }): ReactNode {
  return (
    <Card>
      <Skeleton height={14} width="35%" />
      <Skeleton height={40} width="55%" />
      {hasChart && (
        <>
          <View style={styles.row}>
            {BAR_HEIGHTS.map((height) => (
              <Skeleton key={height} height={height} width="11%" />
            ))}
          </View>
          <Skeleton height={48} radius={radii.inner} />
        </>
      )}
      <View style={styles.row}>
        <Skeleton height={42} width="48%" />
        <Skeleton height={42} width="48%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
