import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPhoneReady } from '@/features/phoneCheck/application/useIsPhoneReady';
import { usePreference, usePreferences } from '@/features/settings/application/preferencesService';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';

import { useRingtonePreview } from '../application/useRingtonePreview';
import { VolumeSlider } from './VolumeSlider';

export function AlertSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const ringtone = usePreference('ringtone');
  const isRequestSpoken = usePreference('isRequestSpoken');
  const preferences = usePreferences();
  const preview = useRingtonePreview();
  const hasPassedLockTest = usePreference('lockTestResult') === 'passed';
  const isPhoneReady = useIsPhoneReady() && hasPassedLockTest;

  return (
    <Card padding="rows">
      <ListRow
        icon="musical-notes"
        title={t('ringtone.title')}
        value={t(`ringtone.${ringtone}`)}
        onPress={() => router.navigate('/settings/ringtone')}
      />
      <VolumeSlider onRelease={preview.start} />
      <SwitchRow
        icon="megaphone"
        title={t('alert.speech.setting')}
        isOn={isRequestSpoken}
        onChange={(isOn) => preferences.update({ isRequestSpoken: isOn })}
      />
      <ListRow
        icon="notifications"
        title={t('phoneCheck.title')}
        value={
          <View>
            <Badge
              tone={isPhoneReady ? 'success' : 'warning'}
              label={t(isPhoneReady ? 'profile.phoneReady' : 'profile.phoneNotReady')}
            />
          </View>
        }
        onPress={() => router.navigate('/phone-check')}
      />
    </Card>
  );
}
