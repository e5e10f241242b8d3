import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Screen } from '@/shared/components/Screen';

import { usePhoneChecks } from '../application/usePhoneChecks';
import { useTestAlert } from '../application/useTestAlert';
import { BrandGuideCard } from './BrandGuideCard';
import { LockTestSheet } from './LockTestSheet';
import { PhoneCheckCard } from './PhoneCheckCard';
import { PhoneCheckRow } from './PhoneCheckRow';
import { PhoneCheckSummary } from './PhoneCheckSummary';

export function PhoneCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const checks = usePhoneChecks();
  const unmetChecks = checks.filter(({ isMet }) => !isMet);
  const metChecks = checks.filter(({ isMet }) => isMet);

  return (
    <Screen title={t('phoneCheck.title')} onBack={router.back} footer={<TestButtons />}>
      <PhoneCheckSummary unmetCount={unmetChecks.length} />
      {unmetChecks.map(({ requirement }) => (
        <PhoneCheckCard key={requirement} requirement={requirement} />
      ))}
      <BrandGuideCard />
      {metChecks.length > 0 && (
        <Card padding="rows">
          {metChecks.map((check, index) => (
            <Fragment key={check.requirement}>
              {index > 0 && <Divider />}
              <PhoneCheckRow {...check} />
            </Fragment>
          ))}
        </Card>
      )}
    </Screen>
  );
}

function TestButtons(): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, setIsPlaying } = useTestAlert();
  const [isLockTestOpen, setIsLockTestOpen] = useState(false);

  function openLockTest(): void {
    setIsPlaying(false);
    setIsLockTestOpen(true);
  }

  return (
    <>
      <Button
        variant="accent"
        icon="lock-closed"
        label={t('phoneCheck.lockTest.start')}
        onPress={openLockTest}
      />
      <Button
        variant="text"
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? t('phoneCheck.stopTest') : t('phoneCheck.startTest')}
        onPress={() => setIsPlaying(!isPlaying)}
      />
      {isLockTestOpen && <LockTestSheet onClose={() => setIsLockTestOpen(false)} />}
    </>
  );
}
