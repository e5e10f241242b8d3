import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FuelCost } from '@/core/money/fuel';
import { useServerClock } from '@/core/time/serverClock';
import { usePreference, usePreferences } from '@/features/settings/application/preferencesService';
import { fuelCostSchema } from '@/features/settings/domain/fuelCost';
import { changeFuelCost } from '@/features/settings/domain/fuelCostHistory';
import { Button } from '@/shared/components/Button';
import { useAppForm } from '@/shared/form/useAppForm';

import { formatCostPerKm } from './formatCostPerKm';
import { FormScreen, type FormOutcome } from './FormScreen';
import { PurposeCard } from './PurposeCard';

export function FuelCostScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const clock = useServerClock();
  const savedCost = usePreference('fuelCost');
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);

  function saveCost(fuelCost: FuelCost | null): void {
    preferences.update(changeFuelCost(preferences.getValues(), fuelCost, clock.now()));
    setOutcome(fuelCost ? 'saved' : 'removed');
  }

  const form = useAppForm({
    defaultValues: {
      kmPerLitre: String(savedCost?.kmPerLitre ?? ''),
      pricePerLitreLkr: String(savedCost?.pricePerLitreLkr ?? ''),
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: fuelCostSchema },
    onSubmit: ({ value }) => saveCost(fuelCostSchema.parse(value)),
  });
  const { values, isDefaultValue } = useSelector(form.store);
  const typedCost = fuelCostSchema.safeParse(values).data;

  return (
    <FormScreen
      title={t('fuel.title')}
      form={form}
      draftName="fuelCost"
      hasChanges={!isDefaultValue}
      outcome={outcome}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit} />}
    >
      <PurposeCard
        icon="speedometer"
        title={typedCost ? formatCostPerKm(t, typedCost) : t('fuel.summaryTitle')}
        message={t('fuel.message')}
      />
      <form.AppField name="kmPerLitre">
        {(field) => (
          <field.TextField
            label={t('fuel.kmPerLitre')}
            hint={t('fuel.kmPerLitreHint')}
            inputMode="decimal"
          />
        )}
      </form.AppField>
      <form.AppField name="pricePerLitreLkr">
        {(field) => (
          <field.TextField
            label={t('fuel.price')}
            hint={savedCost ? t('earnings.fuelPriceHint') : undefined}
            prefix={t('format.currency')}
            inputMode="decimal"
          />
        )}
      </form.AppField>
      {savedCost && (
        <Button
          variant="text"
          color="danger"
          icon="trash-outline"
          label={t('fuel.remove')}
          onPress={() => saveCost(null)}
        />
      )}
    </FormScreen>
  );
}
