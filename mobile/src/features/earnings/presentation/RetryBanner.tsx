import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/Banner';

interface RetryBannerProps {
  message: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Reports a failed load beside the content that is still usable. */
export function RetryBanner({ message, isRetrying, onRetry }: RetryBannerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={message}
      action={{ label: t('common.retry'), isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
