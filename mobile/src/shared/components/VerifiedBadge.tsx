import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

export function VerifiedBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="success" icon="checkmark-circle" label={t('common.verified')} />;
}
