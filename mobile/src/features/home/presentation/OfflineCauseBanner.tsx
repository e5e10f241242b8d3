import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/core/i18n/describeError';
import type { OfflineCause } from '@/features/availability/domain/availabilityState';
import { REQUIREMENT_ICONS } from '@/features/phoneCheck/presentation/requirementIcons';
import { Banner } from '@/shared/components/Banner';
import type { IconName } from '@/shared/components/Icon';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

interface CauseDescription {
  icon: IconName;
  title: string;
  message: string;
}

export function OfflineCauseBanner({ cause }: { cause: OfflineCause }): ReactNode {
  const { t } = useTranslation();
  const description = describeCause(cause, t);
  useAnnouncement(description.title);

  return <Banner tone="warning" {...description} />;
}

function describeCause(cause: OfflineCause, t: TFunction): CauseDescription {
  switch (cause.kind) {
    case 'requirement_unmet':
      return {
        icon: REQUIREMENT_ICONS[cause.requirement],
        title: t(`home.unmet.${cause.requirement}`),
        message: t(`phoneCheck.${cause.requirement}.guidance`),
      };
    case 'no_fix':
      return { icon: 'locate', title: t('home.noFix.title'), message: t('home.noFix.message') };
    case 'call_failed':
      return { icon: 'warning', title: t('home.callFailed'), message: describeError(cause.error) };
    case 'unexplained':
      return {
        icon: 'power',
        title: t('events.setOffline.title'),
        message: t('events.setOffline.unexplained'),
      };
    case 'connection_lost':
      return {
        icon: 'cloud-offline',
        title: t('events.setOffline.title'),
        message: t('events.setOffline.connectionLost'),
      };
  }
}
