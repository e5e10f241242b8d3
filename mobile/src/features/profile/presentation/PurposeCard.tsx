import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

interface PurposeCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Says what the form below it is for. */
export function PurposeCard({ icon, title, message }: PurposeCardProps): ReactNode {
  return (
    <Card accessible variant="brand" style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} size={28} color="accent" />
        <Text
          variant="figureSmall"
          color="onBrand"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text variant="small" color="onBrandSecondary">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
