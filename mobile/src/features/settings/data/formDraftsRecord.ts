import { z } from 'zod';

const draftSchema = z.record(z.string(), z.string()).nullable().default(null);

/** The unsaved values of each settings form, by field name. */
export const FORM_DRAFTS_RECORD = {
  name: 'formDrafts',
  version: 1,
  schema: z.object({ profile: draftSchema, emergencyContact: draftSchema, fuelCost: draftSchema }),
};

export type FormDrafts = z.output<typeof FORM_DRAFTS_RECORD.schema>;
