import * as v from 'valibot';
import type { Library } from './library';

export interface Setting<T> {
  get(library: Library): Promise<T>;
  set(library: Library, value: T): Promise<void>;
}

/** A preference kept in the library. It reads as `fallback` until it is set. */
export function defineSetting<T>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
  fallback: T,
): Setting<T> {
  return {
    async get({ db }) {
      const row = await db
        .selectFrom('setting')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      const stored = row && v.safeParse(schema, JSON.parse(row.value));
      return stored?.success ? stored.output : fallback;
    },
    async set(library, value) {
      const row = { key, value: JSON.stringify(v.parse(schema, value)) };
      await library.write((tx) => tx.replaceInto('setting').values(row).execute());
    },
  };
}
