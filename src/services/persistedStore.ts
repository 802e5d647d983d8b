import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/ports/keyValueStorage';
import type { Emitter } from '@/utils/emitter';
import type { TaskQueue } from '@/utils/taskQueue';

import { StorageWriteError } from './commitChange';

/** A JSON value in key-value storage, cached in memory so that transactions can read it. */
export interface PersistedStore<Value> {
  get(): Value;
  /**
   * Stores the result of `transform`, then emits `changes`. Concurrent updates run in order.
   *
   * @throws StorageWriteError, leaving the value unchanged.
   */
  update(transform: (current: Value) => Value): Promise<void>;
}

export interface StoreDependencies {
  storage: KeyValueStorage;
  changes: Emitter;
  tasks: TaskQueue;
}

export interface StoreDefinition<Value> {
  /** Ends in the format version, such as `settings.v1`. */
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

/** Loads a store. The default is stored on first use, so that a later default cannot replace it. */
export async function loadPersistedStore<Value>(
  { storage, changes, tasks }: StoreDependencies,
  { key, schema, defaultValue }: StoreDefinition<Value>,
): Promise<PersistedStore<Value>> {
  async function writeValue(newValue: Value): Promise<Value> {
    await storage.setItem(key, JSON.stringify(newValue)).catch((error: unknown) => {
      throw new StorageWriteError(error);
    });
    return newValue;
  }

  const json = await storage.getItem(key);
  let value = json === null ? await writeValue(defaultValue) : schema.parse(JSON.parse(json));

  return {
    get: () => value,
    update: (transform) =>
      tasks.enqueue(key, async () => {
        value = await writeValue(schema.parse(transform(value)));
        changes.emit();
      }),
  };
}
