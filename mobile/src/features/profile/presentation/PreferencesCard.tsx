import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/features/settings/application/preferencesService';
import { useLanguage } from '@/features/settings/application/useLanguage';
import { LANGUAGE_NAMES } from '@/features/settings/domain/languageNames';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

import { formatCostPerKm } from './formatCostPerKm';

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const appearance = usePreference('appearance');
  const fuelCost = usePreference('fuelCost');
  const emergencyContact = usePreference('emergencyContact');

  return (
    <Card padding="rows">
      <ListRow
        icon="language"
        title={t('language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => router.navigate('/settings/language')}
      />
      <ListRow
        icon="moon"
        title={t('appearance.title')}
        value={t(`appearance.${appearance}.title`)}
        onPress={() => router.navigate('/settings/appearance')}
      />
      <ListRow
        icon="speedometer"
        title={t('fuel.title')}
        value={fuelCost ? formatCostPerKm(t, fuelCost) : t('profile.add')}
        onPress={() => router.navigate('/settings/fuel')}
      />
      <ListRow
        icon="shield"
        title={t('emergencyContact.title')}
        value={emergencyContact?.name ?? t('profile.add')}
        onPress={() => router.navigate('/settings/emergency-contact')}
      />
    </Card>
  );
}
