import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/core/http/generated/types.gen';
import { IconButton } from '@/shared/components/IconButton';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

export function CallButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { passengerFirstName: name, contactPhone } = trip;
  if (!contactPhone) return null;

  return (
    <IconButton
      variant="success"
      icon="call"
      label={t('trip.call', { name })}
      onPress={() => openUrl(`tel:${contactPhone}`)}
    />
  );
}
