import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

/** Keeps two tiles side by side at 320 dp, so that the actions below them stay in view. */
const MAX_FONT_SCALE = 1.15;

interface EmergencyCallTileProps {
  service: string;
  number: string;
  icon: IconName;
}

export function EmergencyCallTile({ service, number, icon }: EmergencyCallTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();

  return (
    <Touchable
      aria-label={t('sos.callService', { service, number })}
      haptic="impact"
      onPress={() => openUrl(`tel:${number}`)}
      style={styles.tile}
    >
      <View style={styles.icons}>
        <Icon name={icon} size={26} color="onEmergency" />
        <Icon name="call" size={18} color="onEmergency" />
      </View>
      <Text variant="figureLarge" color="onEmergency">
        {number}
      </Text>
      <Text variant="bodyStrong" color="onEmergency" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {service}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.emergency,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
}));
