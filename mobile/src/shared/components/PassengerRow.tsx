import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';

import { Badge } from './Badge';
import { InitialAvatar } from './InitialAvatar';
import { Text } from './Text';

interface PassengerRowProps {
  name: string;
  isVerified: boolean;
  detail?: string;
  trailing?: ReactNode;
}

export function PassengerRow({ name, isVerified, detail, trailing }: PassengerRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <InitialAvatar name={name} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          {isVerified && (
            <Badge tone="success" icon="checkmark-circle" label={t('common.verified')} />
          )}
        </View>
        {detail !== undefined && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
