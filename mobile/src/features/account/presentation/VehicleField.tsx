import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { ChoiceCard } from '@/shared/components/ChoiceCard';
import { FieldError } from '@/shared/components/FieldError';
import { Text } from '@/shared/components/Text';
import { useFieldContext, useFieldError } from '@/shared/form/formContext';
import { VehicleIllustration } from '@/shared/illustrations/VehicleIllustration';

import { VEHICLE_TYPES } from '../domain/driverForms';

export function VehicleField(): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const error = useFieldError();
  const label = t('registration.fields.vehicleType');

  return (
    <View style={styles.field}>
      <Text variant="smallStrong">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.cards}>
        {VEHICLE_TYPES.map((vehicleType) => (
          <ChoiceCard
            key={vehicleType}
            layout="tile"
            title={t(`vehicle.${vehicleType}`)}
            illustration={<VehicleIllustration vehicleType={vehicleType} width={84} />}
            isSelected={field.state.value === vehicleType}
            onSelect={() => field.handleChange(vehicleType)}
          />
        ))}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cards: { flexDirection: 'row', gap: spacing.md },
});
