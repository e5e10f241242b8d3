import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';

import { FARE_STEP_LKR, stepFare } from '../domain/fare';

interface FareStepperProps {
  fareLkr: number;
  onChange: (fareLkr: number) => void;
  /** The field between the two buttons. */
  children: ReactNode;
}

export function FareStepper({ children, ...buttonProps }: FareStepperProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <StepButton direction={-1} {...buttonProps} />
      <View style={styles.field}>{children}</View>
      <StepButton direction={1} {...buttonProps} />
    </View>
  );
}

interface StepButtonProps extends Omit<FareStepperProps, 'children'> {
  direction: -1 | 1;
}

function StepButton({ direction, fareLkr, onChange }: StepButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const nextFareLkr = stepFare(fareLkr, direction);
  const labelKey = direction > 0 ? 'alert.increaseFare' : 'alert.decreaseFare';

  return (
    <Touchable
      aria-label={t(labelKey, { amount: formatMoney(FARE_STEP_LKR) })}
      disabled={nextFareLkr === null}
      haptic="selection"
      onPress={() => onChange(nextFareLkr ?? fareLkr)}
      style={[styles.button, nextFareLkr === null && styles.disabled]}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} size={28} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mainAction,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.inner,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.4 },
}));
