import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Driver } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useServerTime } from '@/core/time/useServerTime';
import { useCallOffice } from '@/features/account/application/useCallOffice';
import { Banner } from '@/shared/components/Banner';

/** Turns "tomorrow" into "today" soon after midnight. */
const REFRESH_INTERVAL_MS = 60_000;

export function BlockBanner({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const now = useServerTime(REFRESH_INTERVAL_MS);
  const callOffice = useCallOffice();
  const { blockKind = 'operator', blockReason = '', blockedUntil } = driver;

  const title = blockedUntil
    ? t('home.block.until', { time: formatRelativeTime(blockedUntil, now) })
    : t('home.block.indefinite');

  return (
    <Banner
      tone="danger"
      icon="ban"
      title={title}
      message={t(`home.block.${blockKind}`, { reason: blockReason })}
      action={callOffice ? { label: t('common.callOffice'), onPress: callOffice } : undefined}
    />
  );
}
