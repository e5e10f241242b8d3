import type { ReactNode } from 'react';

import type { Driver } from '@/core/http/generated/types.gen';

import { ActionButton, ButtonGroup } from './controls';
import { usePanel } from './panelContext';

/** The operator's calls for when something went wrong. Each acts on the driver's latest record. */
export function CorrectionButtons({ driver }: { driver?: Driver }): ReactNode {
  const { operator } = usePanel();

  return (
    <ButtonGroup>
      <ActionButton
        label="Acknowledge the SOS"
        action={driver && (() => operator.acknowledgeLatestSosAlert(driver.id))}
      />
      <ActionButton
        label="Void the last payment"
        action={driver && (() => operator.voidLatestPayment(driver.id))}
      />
      <ActionButton
        label="Complete the last trip"
        action={driver && (() => operator.completeLatestTrip(driver.id))}
      />
    </ButtonGroup>
  );
}
