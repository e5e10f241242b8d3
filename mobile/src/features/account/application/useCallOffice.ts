import { useStore } from 'zustand';

import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { useAccount } from './accountService';

/** Returns a function that dials the operator, or null if the operator has set no number. */
export function useCallOffice(): (() => void) | null {
  const openUrl = useOpenUrl();
  const officePhone = useStore(useAccount().store, ({ settings }) => settings?.officePhone);
  return officePhone ? () => openUrl(`tel:${officePhone}`) : null;
}
