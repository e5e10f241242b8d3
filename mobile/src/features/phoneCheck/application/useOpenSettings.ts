import { useTranslation } from 'react-i18next';

import type { SettingsTarget } from '@/core/device/adapters';
import { useDevice } from '@/core/device/deviceContext';
import { showToast } from '@/core/toast/toastStore';

/** Returns a function that opens a system screen, or says that it could not. */
export function useOpenSettings(): (target: SettingsTarget) => void {
  const { t } = useTranslation();
  const { deviceSettings } = useDevice();

  return function openSettings(target) {
    deviceSettings
      .openSettings(target)
      .catch(() => showToast(t('phoneCheck.settingsFailed'), 'error'));
  };
}
