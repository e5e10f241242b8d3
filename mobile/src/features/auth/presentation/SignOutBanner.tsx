import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/shared/components/Banner';

import { useAuth } from '../application/authService';

/** Says why the last session ended, and how to send a trip that it left in the queue. */
export function SignOutBanner(): ReactNode {
  const { t } = useTranslation();
  const { notice } = useStore(useAuth().signOutStore);
  if (!notice) return null;

  const reason = notice.reason === 'requested' ? '' : t(`signedOut.${notice.reason}`);
  if (!notice.hasUnsentTrip) return reason ? <Banner tone="info" message={reason} /> : null;

  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title={t('signedOut.unsentTrip.title')}
      message={`${reason} ${t('signedOut.unsentTrip.message')}`.trim()}
    />
  );
}
