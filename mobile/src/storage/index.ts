import { createMMKV } from 'react-native-mmkv';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

const mmkv = createMMKV({ id: 'risk-guardian' });

/** What the app keeps between launches. Secrets go in `./token` instead. */
export const deviceStorage = {
  getItem: (key: string): string | null => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string): void => mmkv.set(key, value),
  removeItem: (key: string): void => void mmkv.remove(key),
};

export function eraseDeviceStorage(): void {
  mmkv.clearAll();
}

/** The `storage` option of zustand's `persist`. */
export function storeStorage<State>(): PersistStorage<State> | undefined {
  return createJSONStorage<State>(() => deviceStorage);
}
