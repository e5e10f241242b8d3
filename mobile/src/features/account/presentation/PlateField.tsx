import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldContext } from '@/shared/form/formContext';
import { FormTextField } from '@/shared/form/FormTextField';

import { parsePlate } from '../domain/plate';

const PLATE_TEMPLATE = 'CP XXX-0000';

/** Shows the plate in its canonical spelling once the driver leaves the field. */
export function PlateField(): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<string>();

  return (
    <FormTextField
      label={t('registration.fields.plate')}
      placeholder={PLATE_TEMPLATE}
      autoCapitalize="characters"
      autoComplete="off"
      onBlur={() => field.handleChange((text) => parsePlate(text) ?? text)}
    />
  );
}
