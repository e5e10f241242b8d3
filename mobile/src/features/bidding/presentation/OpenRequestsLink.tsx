import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useBidding } from '../application/biddingService';
import { useOpenBidsTab } from '../application/useOpenBidsTab';
import { countAvailableRequests } from '../domain/biddingState';

/** Counts the requests that the driver can still bid on, and opens their list. */
export function OpenRequestsLink(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useStore(useBidding().store, countAvailableRequests);
  const openBidsTab = useOpenBidsTab();
  const isGuarded = useTapGuard(String(count > 0));
  if (count === 0) return null;

  return (
    <Touchable disabled={isGuarded} onPress={openBidsTab} style={styles.link}>
      <Text
        variant="largeStrong"
        color="onAccent"
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {t('bids.nearby.count', { count })}
      </Text>
      <Icon name="chevron-forward" size={20} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
  label: { flex: 1 },
}));
