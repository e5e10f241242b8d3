import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';

interface BrandFiguresProps {
  figures: { label: string; amountLkr: number }[];
}

/** The amounts from which a brand card's main figure results. They stack when they do not fit. */
export function BrandFigures({ figures }: BrandFiguresProps): ReactNode {
  const { formatMoney } = useFormatters();

  return (
    <View style={styles.figures}>
      {figures.map(({ label, amountLkr }) => (
        <View key={label} accessible testID="figure" style={styles.figure}>
          <Text variant="caption" color="onBrandSecondary">
            {label}
          </Text>
          <Text variant="largeStrong" color="onBrand" maxFontSizeMultiplier={1.5}>
            {formatMoney(amountLkr)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
