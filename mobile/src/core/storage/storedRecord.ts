import { z, type ZodType } from 'zod';

/** The format of one row of storage. It never uses the generated schemas, which change with the API. */
export interface StoredRecord<State> {
  name: string;
  /** Raise this, and extend `migrate`, when a field is renamed or changes its meaning. */
  version: number;
  /**
   * Every top-level field needs a default, which is its initial value. Describe the API's objects
   * with `z.looseObject`, which keeps an optional field that the API gains. The compiler demands
   * each new required field and enum value; give such a field a default for the earlier rows.
   */
  schema: ZodType<State>;
  /** Converts the state of any earlier version to `version`. */
  migrate?: (state: unknown, storedVersion: number) => unknown;
}

export const storedLocationSchema = z.looseObject({ lat: z.number(), lng: z.number() });

export function serializeRow<State>({ version }: StoredRecord<State>, state: State): string {
  return JSON.stringify({ state, version });
}

/** Throws if `row` is malformed, or has a version that this release does not know. */
export function parseRow<State>(record: StoredRecord<State>, row: string): State {
  const rowSchema = z.object({ state: z.unknown(), version: z.int().max(record.version) });
  const { state, version } = rowSchema.parse(JSON.parse(row));
  return record.schema.parse(version < record.version ? record.migrate?.(state, version) : state);
}
