import { useTranslation } from 'react-i18next';

import type { DeviceRequirement } from '@/core/device/adapters';
import { useDevice } from '@/core/device/deviceContext';
import { showToast } from '@/core/toast/toastStore';

/** Returns a function that opens the system screen of a requirement, or says that it could not. */
export function useOpenSettings(): (requirement: DeviceRequirement) => void {
  const { t } = useTranslation();
  const { deviceSettings } = useDevice();

  return function openSettings(requirement) {
    deviceSettings
      .openSettings(requirement)
      .catch(() => showToast(t('phoneCheck.settingsFailed'), 'error'));
  };
}
