import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverStatus } from '@/core/http/generated/types.gen';
import { useExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { describeError } from '@/core/i18n/describeError';
import { spacing } from '@/core/theme/theme';
import { showToast } from '@/core/toast/toastStore';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';

import { useAccount } from '../application/accountService';
import { useCallOffice } from '../application/useCallOffice';
import { useDriver } from '../application/useDriver';
import { AccountMenu } from './AccountMenu';
import { RejectionBanner } from './RejectionBanner';
import { ReviewStatus } from './ReviewStatus';
import { ReviewTimeline } from './ReviewTimeline';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const driver = useDriver();
  const refresh = useExclusiveMutation({
    mutationFn: account.refreshDriver,
    onSuccess: () => {
      const isStillPending = account.store.getState().driver?.status === 'pending';
      if (isStillPending) showToast(t('review.pending.unchanged'));
    },
    onError: (error) => showToast(describeError(error), 'error'),
  });
  // The navigator replaces this screen on its next render.
  if (!driver || driver.status === 'blocked') return null;

  return (
    <Screen
      background="surface"
      isRefreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      footer={<ReviewActions status={driver.status} />}
    >
      <ReviewStatus status={driver.status} vehicleType={driver.vehicleType} />
      <RejectionBanner driver={driver} />
      <ReviewTimeline driver={driver} />
      {driver.status === 'pending' && (
        <Button
          variant="text"
          icon="refresh"
          label={t(refresh.isPending ? 'review.pending.refreshing' : 'review.pending.refresh')}
          isLoading={refresh.isPending}
          onPress={refresh.mutate}
        />
      )}
      <View style={styles.menu}>
        <AccountMenu />
      </View>
    </Screen>
  );
}

function openRegistration(): void {
  router.navigate('/register');
}

function ReviewActions({ status }: { status: DriverStatus }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const callOffice = useCallOffice();

  if (status === 'approved') {
    return (
      <Button
        variant="accent"
        label={t('review.approved.start')}
        haptic="impact"
        onPress={account.acknowledgeApproval}
      />
    );
  }

  return (
    <>
      {status === 'pending' && (
        <Button
          variant="outline"
          icon="create-outline"
          label={t('review.pending.correct')}
          onPress={openRegistration}
        />
      )}
      {status === 'rejected' && (
        <Button label={t('review.rejected.resubmit')} onPress={openRegistration} />
      )}
      {callOffice && (
        <Button variant="outline" icon="call" label={t('common.callOffice')} onPress={callOffice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
