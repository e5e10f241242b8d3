import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';

import { describeStep } from '../application/instructions';
import type { Leg } from '../application/itinerary';
import { useLegState } from '../application/navigationService';
import { ManeuverIcon } from './ManeuverIcon';

/** Shows the maneuver that closely follows the banner's, or the next one if the banner has none. */
export function ThenHint({ leg }: { leg: Leg }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const step = useLegState(({ guidance, hasNoWayRound, closureWarning }) => {
    if (!guidance || guidance.isOffRoute || guidance.hasArrived) return null;
    if (guidance.gpsSignal === 'lost') return null;
    if ((closureWarning?.distanceM ?? Infinity) < guidance.nextStepDistanceM) return null;
    return hasNoWayRound ? guidance.nextStep : guidance.thenSteps[0];
  });
  const distanceM = useLegState(({ guidance, hasNoWayRound }) =>
    hasNoWayRound ? guidance?.nextStepDistanceM : undefined,
  );
  if (!step) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('navigation.thenLabel', { instruction: describeStep(t, step, leg) })}
      style={styles.hint}
    >
      <Text variant="smallStrong" color="onBrand">
        {distanceM === undefined ? t('navigation.then') : formatDistance(distanceM)}
      </Text>
      <ManeuverIcon step={step} size={22} color="accent" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
}));
