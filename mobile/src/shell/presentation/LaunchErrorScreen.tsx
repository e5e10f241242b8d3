import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { StatusView } from '@/shared/components/StatusView';

interface LaunchErrorScreenProps {
  reason: 'server' | 'storage';
  onRetry: () => Promise<unknown>;
}

export function LaunchErrorScreen({ reason, onRetry }: LaunchErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);

  function handleRetry(): void {
    setIsRetrying(true);
    void onRetry().finally(() => setIsRetrying(false));
  }

  return (
    <Screen
      background="surface"
      footer={
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={handleRetry}
        />
      }
    >
      <StatusView
        scene={reason === 'server' ? 'noSignal' : 'error'}
        title={t(`launch.${reason}.title`)}
        message={t(`launch.${reason}.message`)}
      />
    </Screen>
  );
}
