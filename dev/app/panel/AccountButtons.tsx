import type { ReactNode } from 'react';

import type { Driver, DriverPatch } from '@/core/http/generated/types.gen';

import { ActionButton, ButtonGroup } from './controls';
import { usePanel } from './panelContext';

const REQUIRED_UPDATE = {
  minimumAppVersion: '99.0.0',
  appUpdateUrl: 'https://example.com/akuhire.apk',
};

/** Returns the labels and bodies of changes that alternate between two values. */
function listPatches({ plate, vehicleType, phone }: Driver): [string, DriverPatch][] {
  const otherPhone = (phone.startsWith('+9478') ? '077' : '078') + phone.slice(-7);
  return [
    ['Change the plate', { plate: plate === 'NC QA-1234' ? 'CP AAB-4821' : 'NC QA-1234' }],
    ['Change the vehicle', { vehicleType: vehicleType === 'tuk' ? 'bike' : 'tuk' }],
    [`Change the number to ${otherPhone}`, { phone: otherPhone }],
  ];
}

/** The operator's changes to the driver's details and to the minimum version of the app. */
export function AccountButtons({ driver }: { driver?: Driver }): ReactNode {
  const { operator } = usePanel();

  return (
    <ButtonGroup>
      {driver &&
        listPatches(driver).map(([label, body]) => (
          <ActionButton
            key={label}
            label={label}
            action={() => operator.updateDriver({ path: { id: driver.id }, body })}
          />
        ))}
      <ActionButton
        label="Require an update"
        action={() => operator.updateSettings({ body: REQUIRED_UPDATE })}
      />
      <ActionButton
        label="Allow every version"
        action={() => operator.updateSettings({ body: { minimumAppVersion: '' } })}
      />
    </ButtonGroup>
  );
}
