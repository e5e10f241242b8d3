import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

import { listFarePresets } from '../domain/fare';

interface FarePresetsProps {
  request: RideRequest;
  selectedFareLkr: number | null;
  onSelect: (fareLkr: number) => void;
}

export function FarePresets({ request, selectedFareLkr, onSelect }: FarePresetsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatNumber } = useFormatters();
  const { suggestedFare, medianFareLkr } = request;
  const range = { min: formatMoney(suggestedFare.minLkr), max: formatNumber(suggestedFare.maxLkr) };

  return (
    <>
      <View style={styles.captions}>
        <Text variant="small" color="textSecondary">
          {t('alert.suggested', range)}
        </Text>
        {medianFareLkr !== undefined && (
          <Text variant="small" color="textSecondary">
            {t('alert.median', { amount: formatMoney(medianFareLkr) })}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={t('alert.suggested', range)} style={styles.presets}>
        {listFarePresets(suggestedFare).map((fareLkr) => {
          const isSelected = fareLkr === selectedFareLkr;
          return (
            <Touchable
              key={fareLkr}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatMoney(fareLkr)}
              haptic="selection"
              onPress={() => onSelect(fareLkr)}
              style={[styles.preset, isSelected && styles.selected]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'primary' : 'text'}
                maxFontSizeMultiplier={1.3}
              >
                {formatNumber(fareLkr)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  presets: { flexDirection: 'row', gap: spacing.sm },
  preset: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
