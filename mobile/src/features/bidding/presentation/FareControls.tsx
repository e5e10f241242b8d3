import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { FieldError } from '@/shared/components/FieldError';
import { Text } from '@/shared/components/Text';

import { getRangePosition } from '../domain/fare';
import type { PickupLeg } from '../domain/requestPreview';
import { FareInput } from './FareInput';
import { FareStepper } from './FareStepper';
import { NetFare } from './NetFare';
import type { FareField } from './useFareField';

interface FareControlsProps {
  request: RideRequest;
  pickupLeg: PickupLeg | null;
  field: FareField;
  inputRef?: Ref<TextInput>;
}

export function FareControls({
  request,
  pickupLeg,
  field,
  inputRef,
}: FareControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fareLkr } = field;
  const { suggestedFare } = request;
  const rangePosition = fareLkr === null ? 'within' : getRangePosition(fareLkr, suggestedFare);

  return (
    <Card variant="muted" padding="none">
      {/* The panel grows upward, so a note above the stepper does not move its buttons. */}
      {field.isErrorShown && (
        <View style={[styles.note, styles.error]}>
          <FieldError message={t('errors.invalid_fare')} />
        </View>
      )}
      {rangePosition !== 'within' && (
        <Text aria-live="polite" variant="small" color="warning" align="center" style={styles.note}>
          {t(`alert.range.${rangePosition}`)}
        </Text>
      )}
      <View style={styles.stepper}>
        <FareStepper fareLkr={fareLkr ?? suggestedFare.defaultLkr} onChange={field.setFare}>
          <FareInput
            ref={inputRef}
            text={field.text}
            isInvalid={field.isErrorShown}
            onChangeText={field.setText}
            onBlur={field.finishEditing}
          />
        </FareStepper>
        <NetFare fareLkr={fareLkr} drivenKm={pickupLeg && pickupLeg.roadKm + request.distanceKm} />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningTint,
  },
  error: { backgroundColor: colors.dangerTint },
  stepper: { gap: 2, padding: spacing.sm, paddingBottom: 6 },
}));
