import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { RideRequest, Route } from '@/core/http/generated/types.gen';
import { splitFare } from '@/core/money/commission';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { FieldError } from '@/shared/components/FieldError';
import { Text } from '@/shared/components/Text';

import { useCommissionRate } from '../application/useCommissionRate';
import { getRangePosition } from '../domain/fare';
import { AfterFuelEstimate } from './AfterFuelEstimate';
import { FareInput } from './FareInput';
import { FarePresets } from './FarePresets';
import { FareStepper } from './FareStepper';
import { NetFare } from './NetFare';
import type { FareField } from './useFareField';

interface FareControlsProps {
  request: RideRequest;
  pickupRoute: Route | undefined;
  field: FareField;
  inputRef: Ref<TextInput>;
}

export function FareControls({
  request,
  pickupRoute,
  field,
  inputRef,
}: FareControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const commissionRate = useCommissionRate();
  const { fareLkr } = field;
  const { suggestedFare } = request;
  const netLkr = fareLkr === null ? null : splitFare(fareLkr, commissionRate).netLkr;
  const rangePosition = fareLkr === null ? 'within' : getRangePosition(fareLkr, suggestedFare);

  return (
    <View style={styles.controls}>
      <Card variant="muted" padding="none">
        {/* The panel grows upward, so a note above the stepper does not move its buttons. */}
        {field.isErrorShown && (
          <View style={[styles.note, styles.error]}>
            <FieldError message={t('errors.invalid_fare')} />
          </View>
        )}
        {rangePosition !== 'within' && (
          <Text
            aria-live="polite"
            variant="small"
            color="warning"
            align="center"
            style={styles.note}
          >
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
            <NetFare netLkr={netLkr} />
          </FareStepper>
          <AfterFuelEstimate request={request} pickupRoute={pickupRoute} netLkr={netLkr} />
        </View>
      </Card>
      <FarePresets request={request} selectedFareLkr={fareLkr} onSelect={field.setFare} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  controls: { gap: spacing.sm },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningTint,
  },
  error: { backgroundColor: colors.dangerTint },
  stepper: { padding: spacing.sm, paddingTop: spacing.xs },
}));
