import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Driver } from '@/core/http/generated/types.gen';
import { Banner } from '@/shared/components/Banner';

export function RejectionBanner({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  if (driver.status !== 'rejected') return null;

  return (
    <Banner
      tone="danger"
      icon="chatbubble-ellipses"
      title={t('review.rejected.reason')}
      message={driver.rejectionReason}
    />
  );
}
