import { createMMKV, type MMKV } from 'react-native-mmkv';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

export interface TextStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

const userData = createMMKV({ id: 'risk-guardian' });

const textStorage = (mmkv: MMKV): TextStorage => ({
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => void mmkv.remove(key),
});

/** What the app keeps between launches, until the user signs out. Secrets go in `./secrets` instead. */
export const deviceStorage = textStorage(userData);

export function eraseDeviceStorage(): void {
  userData.clearAll();
}

/** The `storage` option of zustand's `persist`. */
export function storeStorage<State>(): PersistStorage<State> | undefined {
  return createJSONStorage<State>(() => deviceStorage);
}

/** What belongs to the phone, and outlasts a sign-out. */
export const phoneStorage = textStorage(createMMKV({ id: 'phone' }));
