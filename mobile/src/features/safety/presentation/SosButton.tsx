import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

import { useSos } from '../application/sosService';

interface SosButtonProps {
  /** Floats in the screen's top right corner. Otherwise the parent positions the button. */
  isInCorner?: boolean;
}

export function SosButton({ isInCorner = false }: SosButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheetStore } = useSos();

  return (
    <Touchable
      aria-label={t('sos.buttonLabel')}
      onPress={() => sheetStore.setState({ isOpen: true })}
      style={[styles.button, isInCorner && [styles.corner, { top: insets.top + spacing.sm }]]}
    >
      <Text variant="bodyStrong" color="onEmergency" allowFontScaling={false}>
        {t('sos.button')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
    boxShadow: shadows.floating,
  },
  corner: { position: 'absolute', right: spacing.lg },
}));
