import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import type { Driver } from '@/core/http/generated/types.gen';
import { zVehicleType } from '@/core/http/generated/zod.gen';
import { createTextSchema } from '@/core/validation/createTextSchema';

import { parseName } from './name';
import { parsePlate } from './plate';

const nameSchema = createTextSchema(parseName, 'errors.invalid_name');

export const registrationSchema = z.object({
  name: nameSchema,
  vehicleType: z
    .string()
    .pipe(z.enum(zVehicleType.options, 'registration.vehicleRequired' satisfies ParseKeys)),
  plate: createTextSchema(parsePlate, 'errors.invalid_plate'),
  photoUri: z.string().min(1, 'photo.required' satisfies ParseKeys),
});

/** An empty `photoUri` keeps the current photo. */
export const profileSchema = z.object({ name: nameSchema, photoUri: z.string() });

/** The form as typed. A field without a value is an empty string. */
export type RegistrationDraft = z.input<typeof registrationSchema>;
export type Registration = z.output<typeof registrationSchema>;
export type ProfileChanges = z.output<typeof profileSchema>;

/** Starts from the previous submission, if any. The server needs a photo with each submission. */
export function createRegistrationDraft(driver: Driver | null): RegistrationDraft {
  const { name = '', vehicleType = '', plate = '' } = driver ?? {};
  return { name, vehicleType, plate, photoUri: '' };
}
