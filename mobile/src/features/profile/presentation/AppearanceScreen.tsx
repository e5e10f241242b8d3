import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appearance } from '@/core/theme/ThemeProvider';
import { usePreference, usePreferences } from '@/features/settings/application/preferencesService';
import { ChoiceCard } from '@/shared/components/ChoiceCard';
import { Screen } from '@/shared/components/Screen';

import { AppearancePreview } from './AppearancePreview';
import { ChoiceGroup } from './ChoiceGroup';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const currentAppearance = usePreference('appearance');

  return (
    <Screen title={t('appearance.title')} onBack={router.back}>
      <ChoiceGroup label={t('appearance.title')}>
        {APPEARANCES.map((appearance) => (
          <ChoiceCard
            key={appearance}
            title={t(`appearance.${appearance}.title`)}
            subtitle={t(`appearance.${appearance}.hint`)}
            illustration={<AppearancePreview appearance={appearance} />}
            isSelected={appearance === currentAppearance}
            onSelect={() => preferences.update({ appearance })}
          />
        ))}
      </ChoiceGroup>
    </Screen>
  );
}
