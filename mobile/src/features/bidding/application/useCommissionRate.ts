import { useStore } from 'zustand';

import { useAccount } from '@/features/account/application/accountService';

/** The settings are absent only during the last render of a session. */
export function useCommissionRate(): number {
  return useStore(useAccount().store, ({ settings }) => settings?.commissionRate ?? 0);
}
