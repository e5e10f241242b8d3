import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Driver } from '@/core/http/generated/types.gen';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { spacing } from '@/core/theme/theme';
import { useAvailability } from '@/features/availability/application/availabilityService';
import { describeOutage } from '@/features/availability/application/outageMonitor';
import { useIsPhoneReady } from '@/features/phoneCheck/application/useIsPhoneReady';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

export function AvailabilityHeading({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const availability = useAvailability();
  const phase = useStore(availability.store, (state) => state.phase);
  const recovery = useStore(availability.outageStore, (state) => state.recovery);
  const isReconnecting = useIsReconnecting();
  const isPhoneReady = useIsPhoneReady();

  if (isReconnecting && (phase === 'online' || phase === 'resuming')) {
    return (
      <Heading title={t('home.reconnecting.title')} message={t('home.reconnecting.message')} />
    );
  }
  if (phase !== 'online') {
    return <Heading title={t(`home.${phase}.title`)} message={t(`home.${phase}.message`)} />;
  }
  if (recovery) {
    const message = describeOutage(recovery.outageDurationMs);
    return <Heading title={t('home.backOnline.title')} message={message} />;
  }
  if (!isPhoneReady) return <Heading title={t('home.online.title')} />;

  const vehicle = t(`vehicle.${driver.vehicleType}`);
  // No-break spaces and a word joiner keep the plate on one line.
  const plate = driver.plate.replaceAll(' ', '\u00A0').replace('-', '-\u2060');
  const message = t('home.online.ready', { vehicle, plate });
  return <Heading title={t('home.online.title')} icon="volume-high" message={message} />;
}

interface HeadingProps {
  title: string;
  message?: string;
  icon?: IconName;
}

function Heading({ title, message, icon }: HeadingProps): ReactNode {
  return (
    <View aria-live="polite" style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && (
        <View style={styles.messageRow}>
          {icon && <Icon name={icon} size={18} color="textSecondary" />}
          <Text variant="small" color="textSecondary" style={styles.message}>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.xs },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
