import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { RoadClosure } from '@/core/http/generated/types.gen';
import { useServerTime } from '@/core/time/useServerTime';
import { useAccount } from '@/features/account/application/accountService';

import { listActiveClosures } from '../domain/closures';

const EXPIRY_CHECK_INTERVAL_MS = 30_000;

/** Returns the unexpired closures. */
export function useRoadClosures(): RoadClosure[] {
  const roadClosures = useStore(useAccount().store, (state) => state.roadClosures);
  const now = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  return useMemo(() => listActiveClosures(roadClosures, now), [roadClosures, now]);
}
