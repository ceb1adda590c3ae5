import type { ZodType } from 'zod';
import type { KeyValueStore } from '../../platform/storage';
import { createTaskQueue } from '../common/taskQueue';

/** Describes one JSON value in the key-value store. */
export interface StoredValueDefinition<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

const enqueueUpdate = createTaskQueue();

/** Resolves to `defaultValue` for a missing or malformed value. A storage failure rejects. */
export async function readStoredValue<Value>(
  store: KeyValueStore,
  { key, schema, defaultValue }: StoredValueDefinition<Value>,
): Promise<Value> {
  const json = await store.getItem(key);
  try {
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

/** Updates run one after another, so that concurrent callers never overwrite each other. */
export function updateStoredValue<Value>(
  store: KeyValueStore,
  definition: StoredValueDefinition<Value>,
  getNextValue: (currentValue: Value) => Value,
): Promise<Value> {
  return enqueueUpdate(async () => {
    const nextValue = getNextValue(await readStoredValue(store, definition));
    await store.setItem(definition.key, JSON.stringify(nextValue));
    return nextValue;
  });
}
