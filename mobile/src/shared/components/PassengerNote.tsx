import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';

import { FirstLineSlot } from './FirstLineSlot';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a note. */
export function PassengerNote({ note }: { note: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!note) return null;

  return (
    <View accessible aria-label={t('alert.note', { note })} style={styles.note}>
      <FirstLineSlot variant="small">
        <Icon name="chatbubble" size={16} color="primary" />
      </FirstLineSlot>
      <Text variant="small" style={styles.text}>
        {note}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.inner,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
}));
