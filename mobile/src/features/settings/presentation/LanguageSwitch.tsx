import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/core/i18n/i18n';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import { usePreferences } from '../application/preferencesService';
import { useLanguage } from '../application/useLanguage';
import { LANGUAGE_NAMES } from '../domain/languageNames';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const currentLanguage = useLanguage();

  return (
    <SegmentedControl
      label={t('language.title')}
      options={OPTIONS}
      value={currentLanguage}
      onChange={(language) => preferences.update({ language })}
    />
  );
}
