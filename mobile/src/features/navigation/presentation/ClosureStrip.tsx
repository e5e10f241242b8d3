import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

import { useLegState } from '../application/navigationService';

/** Names the most urgent closure, under whichever banner is shown. */
export function ClosureStrip(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const styles = useStyles();
  const warning = useLegState((state) => state.closureWarning);
  if (!warning) return null;

  const { kind, distanceM, closure } = warning;
  const { label } = closure;
  return (
    <View accessible role="alert" style={styles.strip}>
      <Icon name="warning" size={18} color="onStop" />
      <Text variant="bodyStrong" color="onStop" numberOfLines={3} style={styles.text}>
        {kind === 'ahead'
          ? t('navigation.closure.ahead', { label, distance: formatDistance(distanceM) })
          : t(`navigation.closure.${kind}`, { label })}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.dropoff,
  },
  text: { flex: 1 },
}));
