import { createEmitter, type Unsubscribe } from '@/utils/emitter';

/** Observable state of a fake. Like a phone's own state, it outlives the app's process. */
export interface StateCell<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** `localStorage` in the browser, a Map in tests. */
export interface SyncStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export function createMemoryStorage(): SyncStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
  };
}

export function createMemoryCell<Value>(initialValue: Value): StateCell<Value> {
  const emitter = createEmitter<Value>();
  let value = initialValue;
  return {
    get: () => value,
    set(newValue) {
      value = newValue;
      emitter.emit(value);
    },
    subscribe: emitter.subscribe,
  };
}

export function createStoredCell<Value>(
  storage: SyncStorage,
  name: string,
  initialValue: Value,
): StateCell<Value> {
  const key = `device.${name}`;
  const json = storage.getItem(key);
  const cell = createMemoryCell<Value>(json === null ? initialValue : JSON.parse(json));
  cell.subscribe((value) => storage.setItem(key, JSON.stringify(value)));
  return cell;
}
