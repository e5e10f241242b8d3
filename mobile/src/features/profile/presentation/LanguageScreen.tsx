import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/core/http/generated/types.gen';
import { LANGUAGES } from '@/core/i18n/i18n';
import { usePreferences } from '@/features/settings/application/preferencesService';
import { useLanguage } from '@/features/settings/application/useLanguage';
import { LANGUAGE_NAMES } from '@/features/settings/domain/languageNames';
import { ChoiceCard } from '@/shared/components/ChoiceCard';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';

import { ChoiceGroup } from './ChoiceGroup';
import { SymbolTile } from './SymbolTile';

const FIRST_LETTERS: Record<Language, string> = { ta: 'அ', si: 'අ', en: 'A' };

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const currentLanguage = useLanguage();

  return (
    <Screen title={t('language.title')} onBack={router.back}>
      <Text color="textSecondary">{t('language.message')}</Text>
      <ChoiceGroup label={t('language.title')}>
        {LANGUAGES.map((language) => (
          <ChoiceCard
            key={language}
            title={LANGUAGE_NAMES[language]}
            subtitle={language === currentLanguage ? undefined : t(`language.${language}`)}
            illustration={
              <SymbolTile>
                <Text variant="title" color="accent" allowFontScaling={false}>
                  {FIRST_LETTERS[language]}
                </Text>
              </SymbolTile>
            }
            isSelected={language === currentLanguage}
            onSelect={() => preferences.update({ language })}
          />
        ))}
      </ChoiceGroup>
    </Screen>
  );
}
