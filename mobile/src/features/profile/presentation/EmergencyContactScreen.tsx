import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/core/i18n/formatters';
import { mobilePhoneSchema, removeCountryCode } from '@/core/phone/mobilePhone';
import { createTextSchema } from '@/core/validation/createTextSchema';
import { parseName } from '@/features/account/domain/name';
import {
  usePreference,
  usePreferences,
  type EmergencyContact,
} from '@/features/settings/application/preferencesService';
import { Button } from '@/shared/components/Button';
import { useAppForm } from '@/shared/form/useAppForm';

import { FormScreen, type FormOutcome } from './FormScreen';
import { PurposeCard } from './PurposeCard';

const contactSchema = z.object({
  name: createTextSchema(parseName, 'emergencyContact.invalidName'),
  phone: mobilePhoneSchema,
});

export function EmergencyContactScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const preferences = usePreferences();
  const savedContact = usePreference('emergencyContact');
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);

  function saveContact(emergencyContact: EmergencyContact | null): void {
    preferences.update({ emergencyContact });
    setOutcome(emergencyContact ? 'saved' : 'removed');
  }

  const form = useAppForm({
    defaultValues: {
      name: savedContact?.name ?? '',
      phone: removeCountryCode(formatPhone(savedContact?.phone ?? '')),
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: contactSchema },
    onSubmit: ({ value }) => saveContact(contactSchema.parse(value)),
  });
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);

  return (
    <FormScreen
      title={t('emergencyContact.title')}
      form={form}
      draftName="emergencyContact"
      hasChanges={hasChanges}
      outcome={outcome}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit} />}
    >
      <PurposeCard
        icon="shield-checkmark"
        title={t('emergencyContact.summaryTitle')}
        message={t('emergencyContact.message')}
      />
      {/* Autofill would offer the driver's own name and number. */}
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('emergencyContact.name')}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.PhoneField label={t('signIn.phoneLabel')} autoComplete="off" />}
      </form.AppField>
      {savedContact && (
        <Button
          variant="text"
          color="danger"
          icon="trash-outline"
          label={t('emergencyContact.remove')}
          onPress={() => saveContact(null)}
        />
      )}
    </FormScreen>
  );
}
