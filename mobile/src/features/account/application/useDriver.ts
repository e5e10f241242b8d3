import { useStore } from 'zustand';

import type { Driver } from '@/core/http/generated/types.gen';

import { useAccount } from './accountService';

export function useDriver(): Driver | null {
  return useStore(useAccount().store, ({ driver }) => driver);
}
