import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CreateSosAlertBody, Driver, SosAlert } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useServerTime } from '@/core/time/useServerTime';
import { useAccount } from '@/features/account/application/accountService';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { HoldButton } from '@/shared/components/HoldButton';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { createSmsUrl } from '../application/createSosSmsUrl';
import { useSos } from '../application/sosService';
import { useGetSosFix } from '../application/useGetSosFix';
import { formatOperatorMessage } from '../domain/formatOperatorMessage';

/** A sent alert's status shows for as long as GET /me includes the alert. */
const STATUS_DURATION_MS = 60 * 60_000;
/** After this, the driver can send another alert with a newer position. */
const REPEAT_DELAY_MS = 2 * 60_000;

/** The control that alerts the operator, and the status of the latest alert. */
export function OperatorAlert({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const { store, raiseAlert } = useSos();
  const { pendingAlert, sentAlert } = useStore(store);
  const getSosFix = useGetSosFix();
  const now = useServerTime();

  if (pendingAlert) return <PendingStatus driver={driver} alert={pendingAlert} />;

  const ageMs = sentAlert ? now - Date.parse(sentAlert.receivedAt) : Infinity;
  const isRecent = ageMs < STATUS_DURATION_MS;
  return (
    <>
      {sentAlert && isRecent && <SentStatus alert={sentAlert} />}
      {ageMs >= REPEAT_DELAY_MS && (
        <HoldButton
          icon="megaphone"
          label={t(isRecent ? 'sos.alertAgain' : 'sos.alertOffice')}
          hint={t('sos.holdHint')}
          onConfirm={() => raiseAlert(getSosFix())}
        />
      )}
    </>
  );
}

interface PendingStatusProps {
  driver: Driver;
  alert: CreateSosAlertBody;
}

function PendingStatus({ driver, alert }: PendingStatusProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const hasSendFailed = useStore(useSos().sheetStore, (state) => state.hasSendFailed);
  const onCallPhone = useStore(useAccount().store, ({ settings }) => settings?.onCallPhone);
  const title = t(hasSendFailed ? 'sos.waiting' : 'sos.sending');
  useAnnouncement(title);

  return (
    <>
      <Banner
        tone="warning"
        icon={hasSendFailed ? 'cloud-offline' : 'cloud-upload'}
        title={title}
        message={t('sos.waitingHint')}
      />
      {onCallPhone && (
        <Button
          icon="chatbubble-ellipses"
          label={t('sos.textOffice')}
          onPress={() => openUrl(createSmsUrl(onCallPhone, formatOperatorMessage(driver, alert)))}
        />
      )}
    </>
  );
}

function SentStatus({ alert }: { alert: SosAlert }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { location, receivedAt, acknowledgedAt } = alert;
  const title = t(acknowledgedAt ? 'sos.seen' : 'sos.sent');
  const sentences = [
    t(location ? 'sos.sentAt' : 'sos.sentWithoutLocationAt', { time: formatTime(receivedAt) }),
    acknowledgedAt ? t('sos.seenAt', { time: formatTime(acknowledgedAt) }) : t('sos.notSeen'),
  ];
  useAnnouncement(title);

  return (
    <Banner
      tone={acknowledgedAt ? 'success' : 'info'}
      icon={acknowledgedAt ? 'checkmark-done' : 'checkmark'}
      title={title}
      message={sentences.join('\n')}
    />
  );
}
