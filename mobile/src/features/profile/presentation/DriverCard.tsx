import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Driver } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { useSavedPhoto } from '@/features/account/application/useSavedPhoto';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { VehicleIllustration } from '@/shared/illustrations/VehicleIllustration';

/** Keeps the phone number and the plate on one line each. */
const MAX_NUMBER_SCALE = 1.3;
const LONG_NAME_LENGTH = 30;

export function DriverCard({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const styles = useStyles();
  const savedPhoto = useSavedPhoto(driver);

  return (
    <Touchable
      accessibilityHint={t('profile.edit')}
      onPress={() => router.navigate('/settings/edit')}
    >
      <Card style={styles.card}>
        <View aria-hidden style={styles.photo}>
          {/* The illustration shows until the photo has loaded, and without signal. */}
          <VehicleIllustration vehicleType={driver.vehicleType} width={54} />
          <Image source={savedPhoto} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        </View>
        <View style={styles.details}>
          <Text variant={driver.name.length > LONG_NAME_LENGTH ? 'smallStrong' : 'largeStrong'}>
            {driver.name}
          </Text>
          <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_NUMBER_SCALE}>
            {formatPhone(driver.phone)}
          </Text>
          <View style={styles.plate}>
            <Text variant="smallStrong" color="onAccent" maxFontSizeMultiplier={MAX_NUMBER_SCALE}>
              {driver.plate}
            </Text>
          </View>
        </View>
        <Icon name="create-outline" color="primary" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 68,
    height: 68,
    overflow: 'hidden',
    borderRadius: radii.inner,
    backgroundColor: colors.primaryTint,
  },
  details: { flex: 1 },
  plate: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
    backgroundColor: colors.accent,
  },
}));
