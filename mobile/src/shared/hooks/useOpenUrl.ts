import { useTranslation } from 'react-i18next';

import { useDevice } from '@/core/device/deviceContext';
import { showToast } from '@/core/toast/toastStore';

/** Returns a function that opens the dialler, SMS app or maps app, or says that it could not. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const device = useDevice();
  return (url) => void device.openUrl(url).catch(() => showToast(t('links.openFailed'), 'error'));
}
