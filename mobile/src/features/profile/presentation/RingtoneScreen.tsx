import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RINGTONES, type Ringtone } from '@/core/device/adapters';
import { usePreference, usePreferences } from '@/features/settings/application/preferencesService';
import { Card } from '@/shared/components/Card';
import { ChoiceCard } from '@/shared/components/ChoiceCard';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';

import { useRingtonePreview } from '../application/useRingtonePreview';
import { ChoiceGroup } from './ChoiceGroup';
import { SymbolTile } from './SymbolTile';
import { VolumeSlider } from './VolumeSlider';

const RINGTONE_ICONS: Record<Ringtone, IconName> = {
  horn: 'megaphone',
  bell: 'notifications',
  siren: 'radio',
};

export function RingtoneScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const selectedRingtone = usePreference('ringtone');
  const preview = useRingtonePreview();
  const playingRingtone = preview.isPlaying ? selectedRingtone : null;

  function selectRingtone(ringtone: Ringtone): void {
    preferences.update({ ringtone });
    if (ringtone === playingRingtone) preview.stop();
    else preview.start();
  }

  return (
    <Screen title={t('ringtone.title')} onBack={router.back}>
      <Text color="textSecondary">{t('ringtone.message')}</Text>
      <ChoiceGroup label={t('ringtone.title')}>
        {RINGTONES.map((ringtone) => (
          <ChoiceCard
            key={ringtone}
            title={t(`ringtone.${ringtone}`)}
            subtitle={ringtone === playingRingtone ? t('ringtone.playing') : undefined}
            illustration={
              <SymbolTile>
                <Icon
                  name={ringtone === playingRingtone ? 'stop' : RINGTONE_ICONS[ringtone]}
                  size={28}
                  color="accent"
                />
              </SymbolTile>
            }
            isSelected={ringtone === selectedRingtone}
            onSelect={() => selectRingtone(ringtone)}
          />
        ))}
      </ChoiceGroup>
      <Card padding="rows">
        <VolumeSlider onRelease={preview.start} />
      </Card>
    </Screen>
  );
}
