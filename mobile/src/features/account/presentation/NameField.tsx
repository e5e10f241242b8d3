import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/form/FormTextField';

export function NameField(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('registration.fields.name')}
      autoCapitalize="words"
      autoComplete="name"
    />
  );
}
