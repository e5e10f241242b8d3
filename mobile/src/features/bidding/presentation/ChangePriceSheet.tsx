import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { Button } from '@/shared/components/Button';
import { DenseLayout } from '@/shared/components/DenseLayout';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';

import { useRequestPreview } from '../application/useRequestPreviews';
import { FareControls } from './FareControls';
import { FarePresets } from './FarePresets';
import { useFareField } from './useFareField';

interface PriceFormProps {
  request: RideRequest;
  currentFareLkr: number;
  onSubmit: (fareLkr: number) => void;
}

export function ChangePriceSheet({
  onClose,
  ...formProps
}: PriceFormProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet isOpen title={t('bids.change.title')} onClose={onClose}>
      <DenseLayout>
        <PriceForm {...formProps} />
      </DenseLayout>
    </Sheet>
  );
}

function PriceForm({ request, currentFareLkr, onSubmit }: PriceFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { pickupLeg } = useRequestPreview(request);
  const field = useFareField(currentFareLkr);
  const { fareLkr } = field;
  // Above a keyboard, a small phone has room for only the field and the button.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function handleSubmit(): void {
    field.finishEditing();
    if (fareLkr !== null) onSubmit(fareLkr);
  }

  return (
    <>
      {!isKeyboardVisible && (
        <Text color="textSecondary">
          {t('bids.change.message', {
            name: request.passengerFirstName,
            amount: formatMoney(currentFareLkr),
          })}
        </Text>
      )}
      <FareControls request={request} pickupLeg={pickupLeg} field={field} />
      {!isKeyboardVisible && <FarePresets request={request} field={field} />}
      <Button
        variant="accent"
        label={
          fareLkr === null
            ? t('alert.submit')
            : t('bids.change.send', { amount: formatMoney(fareLkr) })
        }
        haptic="impact"
        isDisabled={fareLkr === currentFareLkr}
        onPress={handleSubmit}
      />
    </>
  );
}
