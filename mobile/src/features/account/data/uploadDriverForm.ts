import type { PhotoPicker } from '@/core/device/adapters';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '@/core/http/apiClient';
import type { Driver } from '@/core/http/generated/types.gen';
import { zDriver } from '@/core/http/generated/zod.gen';

import type { ProfileChanges, Registration } from '../domain/driverForms';

/** Enough for a 300 kB photo at 20 kbit/s. */
const PHOTO_TIMEOUT_MS = 120_000;

const ENDPOINTS = {
  registration: { method: 'POST', url: '/drivers' },
  profile: { method: 'PATCH', url: '/me' },
};

export type DriverForm =
  { kind: 'registration'; values: Registration } | { kind: 'profile'; values: ProfileChanges };

/** `onProgress` receives the share of the body that has been sent, from 0 to 1. */
export async function uploadDriverForm(
  api: ApiClient,
  photoPicker: PhotoPicker,
  form: DriverForm,
  onProgress: (progress: number) => void,
): Promise<Driver> {
  const { photoUri, ...textFields } = form.values;
  const data = new FormData();
  for (const [fieldName, value] of Object.entries(textFields)) data.append(fieldName, value);
  if (photoUri) await photoPicker.appendToForm(data, 'photo', photoUri);

  return api.request(zDriver, {
    ...ENDPOINTS[form.kind],
    data,
    timeout: photoUri ? PHOTO_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
