import { useStore } from 'zustand';

import { usePreference } from '@/features/settings/application/preferencesService';
import { useTracking } from '@/features/tracking/application/trackingService';

import { listPhoneChecks, type PhoneCheck } from '../domain/phoneChecks';

export function usePhoneChecks(): PhoneCheck[] {
  const deviceStatus = useStore(useTracking().store, (state) => state.deviceStatus);
  return listPhoneChecks(deviceStatus, usePreference('volume'), usePreference('lockTestResult'));
}
