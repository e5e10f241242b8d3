import type { ReactNode } from 'react';

import type { DeviceRequirement } from '@/core/device/adapters';

import { REQUIREMENTS } from '../fakes/fakeDeviceSettings';
import type { RequirementState } from '../fakes/phoneState';
import { ConditionChoice, useCondition } from './conditionControls';
import { Section, Toggle } from './controls';

const PERMISSION_OPTIONS: [RequirementState, string][] = [
  ['granted', 'Allow'],
  ['undetermined', 'Ask'],
  ['denied', 'Deny'],
];

export function PermissionsSection(): ReactNode {
  return (
    <Section title="Permissions">
      {REQUIREMENTS.map(({ name, label, hasPrompt }) =>
        hasPrompt ? (
          <ConditionChoice key={name} label={label} name={name} options={PERMISSION_OPTIONS} />
        ) : (
          <RequirementToggle key={name} label={label} name={name} />
        ),
      )}
    </Section>
  );
}

function RequirementToggle({ label, name }: { label: string; name: DeviceRequirement }): ReactNode {
  const [state, setState] = useCondition(name);
  return (
    <Toggle
      label={label}
      value={state === 'granted'}
      onChange={(isMet) => setState(isMet ? 'granted' : 'denied')}
    />
  );
}
