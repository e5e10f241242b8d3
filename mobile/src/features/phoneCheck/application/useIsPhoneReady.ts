import { usePhoneChecks } from './usePhoneChecks';

export function useIsPhoneReady(): boolean {
  return usePhoneChecks().every(({ isMet }) => isMet);
}
