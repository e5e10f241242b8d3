import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { spacing } from '@/core/theme/theme';
import { useAccount } from '@/features/account/application/accountService';
import { useAvailability } from '@/features/availability/application/availabilityService';
import { findUnmetRequirement } from '@/features/availability/domain/onlineRequirements';
import { useTracking } from '@/features/tracking/application/trackingService';
import { Button, type ButtonProps } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { StatusView } from '@/shared/components/StatusView';
import { Text } from '@/shared/components/Text';
import { SceneIllustration, type Scene } from '@/shared/illustrations/SceneIllustration';

interface Reason {
  scene: Scene;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Says why no request is listed. `isCompact` is for use between other sections. */
export function NoRequestsView({ isCompact }: { isCompact: boolean }): ReactNode {
  const reason = useReason();
  if (!isCompact) return <StatusView {...reason} />;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <SceneIllustration scene={reason.scene} size={56} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{reason.title}</Text>
          <Text variant="small" color="textSecondary">
            {reason.message}
          </Text>
        </View>
      </View>
      {reason.action && <Button isCompact {...reason.action} />}
    </Card>
  );
}

/** A driver under review never reaches the tabs: the review screen gives that reason. */
function useReason(): Reason {
  const { t } = useTranslation();
  const isBlocked = useStore(useAccount().store, ({ driver }) => driver?.status === 'blocked');
  const { status, phase } = useStore(useAvailability().store);
  const requirement = useStore(useTracking().store, ({ deviceStatus }) =>
    findUnmetRequirement(deviceStatus),
  );
  const isReconnecting = useIsReconnecting();
  const action = { label: t('bids.empty.goHome'), onPress: () => router.navigate('/') };

  function getTexts(
    key: 'blocked' | 'goingOnline' | 'offline' | 'noRequests',
  ): Omit<Reason, 'scene'> {
    return { title: t(`bids.empty.${key}.title`), message: t(`bids.empty.${key}.message`) };
  }

  if (isBlocked) return { scene: 'error', ...getTexts('blocked'), action };
  if (requirement) {
    const title = t(`home.unmet.${requirement}`);
    return { scene: 'error', title, message: t('bids.empty.requirement'), action };
  }
  if (status === 'going_online') return { scene: 'noBids', ...getTexts('goingOnline') };
  if (phase === 'going_offline') {
    return {
      scene: 'noSignal',
      title: t('home.going_offline.title'),
      message: t('home.going_offline.message'),
    };
  }
  if (status === 'offline') return { scene: 'noBids', ...getTexts('offline'), action };
  if (!isReconnecting) return { scene: 'noBids', ...getTexts('noRequests') };
  return { scene: 'noSignal', title: t('common.reconnecting'), message: t('bids.empty.noSignal') };
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
