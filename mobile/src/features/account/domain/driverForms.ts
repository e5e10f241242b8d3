import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import type { Driver, VehicleType } from '@/core/http/generated/types.gen';
import { createTextSchema } from '@/core/validation/createTextSchema';

import { parseName } from './name';
import { parsePlate } from './plate';

export const VEHICLE_TYPES = ['tuk', 'bike'] satisfies VehicleType[];

const nameSchema = createTextSchema(parseName, 'errors.invalid_name');

export const registrationSchema = z.object({
  name: nameSchema,
  vehicleType: z
    .string()
    .pipe(z.enum(VEHICLE_TYPES, 'registration.vehicleRequired' satisfies ParseKeys)),
  plate: createTextSchema(parsePlate, 'errors.invalid_plate'),
  photoUri: z.string().min(1, 'photo.required' satisfies ParseKeys),
});

/** In these two, an empty `photoUri` keeps the current photo. */
export const resubmissionSchema = registrationSchema.extend({ photoUri: z.string() });
export const profileSchema = z.object({ name: nameSchema, photoUri: z.string() });

/** The form as typed. A field without a value is an empty string. */
export type RegistrationDraft = z.input<typeof registrationSchema>;
export type Registration = z.output<typeof registrationSchema>;
export type ProfileChanges = z.output<typeof profileSchema>;

/** Starts from the previous submission, if any. */
export function createRegistrationDraft(driver: Driver | null): RegistrationDraft {
  const { name = '', vehicleType = '', plate = '' } = driver ?? {};
  return { name, vehicleType, plate, photoUri: '' };
}
