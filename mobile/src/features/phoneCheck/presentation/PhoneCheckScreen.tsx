import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Screen } from '@/shared/components/Screen';

import { usePhoneChecks } from '../application/usePhoneChecks';
import { useTestAlert } from '../application/useTestAlert';
import { PhoneCheckCard } from './PhoneCheckCard';
import { PhoneCheckRow } from './PhoneCheckRow';
import { PhoneCheckSummary } from './PhoneCheckSummary';

export function PhoneCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const checks = usePhoneChecks();
  const unmetChecks = checks.filter(({ isMet }) => !isMet);
  const metChecks = checks.filter(({ isMet }) => isMet);
  // The app cannot read a manufacturer's power manager, so this check keeps its steps when met.
  const metBatteryCheck = metChecks.find(({ requirement }) => requirement === 'batteryExemption');
  const otherMetChecks = metChecks.filter((check) => check !== metBatteryCheck);

  return (
    <Screen title={t('phoneCheck.title')} onBack={router.back} footer={<TestAlertButton />}>
      <PhoneCheckSummary unmetCount={unmetChecks.length} />
      {unmetChecks.map((check) => (
        <PhoneCheckCard key={check.requirement} {...check} />
      ))}
      {otherMetChecks.length > 0 && (
        <Card padding="rows">
          {otherMetChecks.map((check, index) => (
            <Fragment key={check.requirement}>
              {index > 0 && <Divider />}
              <PhoneCheckRow {...check} />
            </Fragment>
          ))}
        </Card>
      )}
      {metBatteryCheck && <PhoneCheckCard {...metBatteryCheck} />}
    </Screen>
  );
}

function TestAlertButton(): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, togglePlayback } = useTestAlert();

  return (
    <Button
      variant="accent"
      icon={isPlaying ? 'stop' : 'play'}
      label={isPlaying ? t('phoneCheck.stopTest') : t('phoneCheck.startTest')}
      onPress={togglePlayback}
    />
  );
}
