import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallOffice } from '@/features/account/application/useCallOffice';
import { Icon } from '@/shared/components/Icon';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { BannerButton, MapBanner } from './MapBanner';

export function NoWayRoundBanner({ contactPhone }: { contactPhone?: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const callOffice = useCallOffice();
  const title = t('navigation.noWayRound.title');
  useAnnouncement(title);

  const actions = (
    <>
      {contactPhone !== undefined && (
        <BannerButton
          isPrimary
          icon="call"
          label={t('navigation.noWayRound.passenger')}
          aria-label={t('navigation.noWayRound.callPassenger')}
          onPress={() => openUrl(`tel:${contactPhone}`)}
        />
      )}
      {callOffice && (
        <BannerButton
          icon="call"
          label={t('navigation.noWayRound.office')}
          aria-label={t('common.callOffice')}
          onPress={callOffice}
        />
      )}
    </>
  );

  return (
    <MapBanner
      icon={<Icon name="remove-circle" size={28} color="accent" />}
      title={title}
      actions={actions}
    />
  );
}
