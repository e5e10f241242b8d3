import type { AxiosProgressEvent } from 'axios';

import type { PhotoPicker } from '@/core/device/adapters';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '@/core/http/apiClient';
import type { Driver, ProfileForm, RegistrationForm } from '@/core/http/generated/types.gen';

import type { ProfileChanges, Registration } from '../domain/driverForms';

/** Enough for a 300 kB photo at 20 kbit/s. */
const PHOTO_TIMEOUT_MS = 120_000;

export type DriverForm =
  { kind: 'registration'; values: Registration } | { kind: 'profile'; values: ProfileChanges };

/** The generated serializer would convert React Native's file part, which is no Blob, to JSON. */
function serializeForm(body: unknown): FormData {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(body as ProfileForm | RegistrationForm)) {
    if (value !== undefined) formData.append(fieldName, value);
  }
  return formData;
}

/** `onProgress` receives the share of the body that has been sent, from 0 to 1. */
export async function uploadDriverForm(
  api: ApiClient,
  photoPicker: PhotoPicker,
  form: DriverForm,
  onProgress: (progress: number) => void,
): Promise<Driver> {
  const options = {
    bodySerializer: serializeForm,
    timeout: form.values.photoUri ? PHOTO_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress),
  };

  const { name, photoUri } = form.values;
  const photo = photoUri ? await photoPicker.createFormPart(photoUri) : undefined;
  if (form.kind === 'profile') {
    return (await api.updateMe({ ...options, body: { name, photo } })).data;
  }
  const { vehicleType, plate } = form.values;
  return (await api.registerDriver({ ...options, body: { name, vehicleType, plate, photo } })).data;
}
