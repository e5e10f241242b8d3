import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { POLICE_NUMBER } from '@/core/phone/emergencyNumbers';
import { Banner } from '@/shared/components/Banner';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { useAuth } from '../application/authService';

/** Says why the last session ended, and what it left unsent. */
export function SignOutBanner(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { notice } = useStore(useAuth().signOutStore);
  if (!notice) return null;

  const reason = notice.reason === 'requested' ? '' : t(`signedOut.${notice.reason}`);
  const policeCall = {
    label: t('sos.callService', { service: t('sos.police'), number: POLICE_NUMBER }),
    onPress: () => openUrl(`tel:${POLICE_NUMBER}`),
  };

  return (
    <>
      {notice.hasUnsentSosAlert && (
        <Banner tone="danger" message={t('sos.unconfirmed')} action={policeCall} />
      )}
      {notice.hasUnsentTrip ? (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={t('signedOut.unsentTrip.title')}
          message={`${reason} ${t('signedOut.unsentTrip.message')}`.trim()}
        />
      ) : (
        reason !== '' && <Banner tone="info" message={reason} />
      )}
    </>
  );
}
