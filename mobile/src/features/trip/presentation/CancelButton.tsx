import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

interface CancelButtonProps {
  /** A `pill` is beside the summary, and a `footer` below the main action. */
  variant: 'pill' | 'footer';
  isGuarded: boolean;
  onPress: () => void;
}

/** Has no colour of its own, so that it never competes with the main action or with SOS. */
export function CancelButton({ variant, isGuarded, onPress }: CancelButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPill = variant === 'pill';

  return (
    <Touchable
      aria-label={t('trip.cancel.open')}
      disabled={isGuarded}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Text variant="smallStrong" color="textSecondary">
        {t(isPill ? 'common.cancel' : 'trip.cancel.open')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  pill: { minHeight: 52, backgroundColor: colors.surfaceMuted },
  footer: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
