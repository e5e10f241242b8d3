import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { spacing } from '@/core/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** The current setting. It moves below `title` when both do not fit on one line. */
  value?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  value,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? 'danger' : 'text'} style={styles.shrinkable}>
            {title}
          </Text>
          {typeof value === 'string' ? (
            <Text variant="small" color="textSecondary" style={styles.shrinkable}>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
