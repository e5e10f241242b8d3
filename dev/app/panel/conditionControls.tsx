import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PhoneConditions } from '../fakes/phoneState';
import { Choice, Toggle } from './controls';
import { usePanel } from './panelContext';

type ConditionName = keyof PhoneConditions;

type FlagName = Extract<ConditionName, `is${string}` | `has${string}`>;

export function useCondition<Name extends ConditionName>(
  name: Name,
): [PhoneConditions[Name], (value: PhoneConditions[Name]) => void] {
  const { conditions } = usePanel().phone;
  return [
    useStore(conditions, (state) => state[name]),
    (value) => conditions.setState({ [name]: value }),
  ];
}

export function ConditionToggle({ label, name }: { label: string; name: FlagName }): ReactNode {
  const [value, setValue] = useCondition(name);
  return <Toggle label={label} value={value} onChange={setValue} />;
}

interface ConditionChoiceProps<Name extends ConditionName> {
  label: string;
  name: Name;
  options: [value: PhoneConditions[Name], label: string][];
}

export function ConditionChoice<Name extends ConditionName>({
  label,
  name,
  options,
}: ConditionChoiceProps<Name>): ReactNode {
  const [value, setValue] = useCondition(name);
  return <Choice label={label} value={value} options={options} onChange={setValue} />;
}
