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
import type { FareField } from './useFareField';

export function SuggestedRange({ request }: { request: RideRequest }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatNumber } = useFormatters();
  const { suggestedFare, medianFareLkr } = request;
  const range = { min: formatMoney(suggestedFare.minLkr), max: formatNumber(suggestedFare.maxLkr) };

  return (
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
  );
}

interface FarePresetsProps {
  request: RideRequest;
  field: FareField;
}

export function FarePresets({ request, field }: FarePresetsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatNumber } = useFormatters();

  return (
    <>
      <SuggestedRange request={request} />
      <View role="radiogroup" aria-label={t('alert.presets')} style={styles.presets}>
        {listFarePresets(request.suggestedFare).map((fareLkr) => {
          const isSelected = fareLkr === field.fareLkr;
          return (
            <Touchable
              key={fareLkr}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatMoney(fareLkr)}
              haptic="selection"
              onPress={() => field.setFare(fareLkr)}
              style={[styles.preset, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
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
