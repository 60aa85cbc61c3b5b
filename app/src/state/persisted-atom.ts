import { atom, type WritableAtom } from 'jotai';
import type { z } from 'zod';
import { servicesAtom } from './services';

/** The settings storage as it was at startup. */
export const storedSettingsAtom = atom<Record<string, string>>({});

export type PersistedAtom<Value> = WritableAtom<
  Value,
  [update: Value | ((previous: Value) => Value)],
  Promise<void>
>;

/**
 * Creates an atom that is stored as JSON under `key`. A stored value that `schema` refuses reads
 * as `defaultValue`. A write shows at once; its promise rejects when the storage fails.
 */
export function createPersistedAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): PersistedAtom<Value> {
  const storedValueAtom = atom((get) => {
    const json = get(storedSettingsAtom)[key];
    return json === undefined ? defaultValue : schema.catch(defaultValue).parse(JSON.parse(json));
  });
  const writtenAtom = atom<{ value: Value } | null>(null);
  const valueAtom = atom((get) => {
    const written = get(writtenAtom);
    return written ? written.value : get(storedValueAtom);
  });
  return atom(
    (get) => get(valueAtom),
    (get, set, update) => {
      const value = update instanceof Function ? update(get(valueAtom)) : update;
      set(writtenAtom, { value });
      return get(servicesAtom).settingsStorage.write(key, JSON.stringify(value));
    },
  );
}
