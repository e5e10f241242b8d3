import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';

import { Text } from './Text';

/** The attribution that the road data's licence requires wherever a route is drawn. */
export function MapCredit(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.credit}>
      {t('navigation.credit')}
    </Text>
  );
}

const useStyles = createStyleHook(({ map }) => ({
  credit: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 10,
    lineHeight: 16,
    backgroundColor: map.land,
    pointerEvents: 'none',
  },
}));
