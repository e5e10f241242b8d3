import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Driver } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { useAvailability } from '@/features/availability/application/availabilityService';
import { describeOutage } from '@/features/availability/application/outageMonitor';
import { useIsPhoneReady } from '@/features/phoneCheck/application/useIsPhoneReady';
import { usePreference } from '@/features/settings/application/preferencesService';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

import { useDisplayedPhase } from './useDisplayedPhase';

export function AvailabilityHeading({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const phase = useDisplayedPhase();
  const recovery = useStore(useAvailability().outageStore, (state) => state.recovery);
  const isPhoneReady = useIsPhoneReady();
  const hasPassedLockTest = usePreference('lockTestResult') === 'passed';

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
  const messageKey = hasPassedLockTest ? 'home.online.ready' : 'home.online.untested';
  const message = t(messageKey, { vehicle, plate });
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
