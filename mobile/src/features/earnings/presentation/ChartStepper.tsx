import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';

import { StepButton } from './StepButton';

interface ChartStepperProps {
  title: string;
  value: string;
  /** Undefined disables the button. */
  onEarlier?: () => void;
  onLater?: () => void;
}

/** The selected bar's figures, between full-size buttons that move the selection. */
export function ChartStepper({ title, value, onEarlier, onLater }: ChartStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.stepper}>
      <StepButton
        fill="brand"
        icon="chevron-back"
        label={t('earnings.chart.earlier')}
        onPress={onEarlier}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="caption" color="onBrandSecondary" align="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="smallStrong" color="accent" align="center" maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      </View>
      <StepButton
        fill="brand"
        icon="chevron-forward"
        label={t('earnings.chart.later')}
        onPress={onLater}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: { flexDirection: 'row', borderRadius: radii.inner, backgroundColor: colors.brandDeep },
  // Extends over the buttons' empty sides, so that an hour range fits on one line at 320 dp.
  texts: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
}));
