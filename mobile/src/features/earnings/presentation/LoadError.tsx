import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/core/http/apiError';
import { describeError } from '@/core/i18n/describeError';
import { StatusView } from '@/shared/components/StatusView';

interface LoadErrorProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function LoadError({ title, error, onRetry }: LoadErrorProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StatusView
      scene={hasErrorCode(error, 'network_unavailable') ? 'noSignal' : 'error'}
      title={title}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
