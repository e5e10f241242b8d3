import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from '@/core/device/deviceContext';
import { useExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { sizes, spacing } from '@/core/theme/theme';
import { useAccount } from '@/features/account/application/accountService';
import { useCallOffice } from '@/features/account/application/useCallOffice';
import { useDriver } from '@/features/account/application/useDriver';
import { AccountMenu } from '@/features/account/presentation/AccountMenu';
import { SosButton } from '@/features/safety/presentation/SosButton';
import { useTrip } from '@/features/trip/application/tripService';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { StatusView } from '@/shared/components/StatusView';
import { Text } from '@/shared/components/Text';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

import { useAppUpdate, type UpdateReason } from '../appUpdateService';
import { useConnection } from '../connectionService';

type UpdateStep = UpdateReason | 'sending';

const SCENES = { outdated: 'update', unreadable: 'error', sending: 'noSignal' } as const;

export function UpdateScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDevice().configuration;
  const driver = useDriver();
  const { reason } = useStore(useAppUpdate().store);
  const hasUnsentTrip = useStore(useTrip().store, (state) => state.unsyncedTripIds.length > 0);
  // A toast must not cover the SOS button.
  useToastTopOffset(sizes.mainAction, true);
  if (!reason) return null;

  // A release that cannot read the server's responses would wait for its queue forever.
  const step = reason === 'outdated' && hasUnsentTrip ? 'sending' : reason;

  return (
    <Screen background="surface" footer={<UpdateActions step={step} />}>
      <View style={styles.controls}>
        <AccountMenu />
        {driver && <SosButton />}
      </View>
      <StatusView
        scene={SCENES[step]}
        vehicleType={driver?.vehicleType}
        title={t(`update.${step}.title`)}
        message={t(`update.${step}.message`)}
      />
      <Text variant="small" color="textSecondary" align="center">
        {t('update.installedVersion', { version: appVersion })}
      </Text>
    </Screen>
  );
}

function UpdateActions({ step }: { step: UpdateStep }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const callOffice = useCallOffice();
  const updateUrl = useStore(useAccount().store, ({ settings }) => settings?.appUpdateUrl);
  const retry = useExclusiveMutation({ mutationFn: useConnection().resync });

  return (
    <>
      {updateUrl && step !== 'sending' ? (
        <Button icon="download" label={t('update.install')} onPress={() => openUrl(updateUrl)} />
      ) : (
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      )}
      {callOffice && (
        <Button variant="outline" icon="call" label={t('common.callOffice')} onPress={callOffice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.xxl,
    zIndex: 1,
  },
});
