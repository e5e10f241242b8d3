import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

/** Returns the largest text scale at which both stops and the fare controls fit on one screen. */
export function useMaxFontScale(): number {
  return useIsShortScreen() ? 1.1 : 1.3;
}
