import * as SecureStore from 'expo-secure-store';

import type { TextStorage } from '.';

export const savedToken = {
  read: (): string | null => SecureStore.getItem('session-token'),
  write: (token: string): void => SecureStore.setItem('session-token', token),
  erase: (): void => void SecureStore.deleteItemAsync('session-token'),
};

/** For secrets that outlast a sign-out. */
export const secretStorage: TextStorage = {
  getItem: (key) => SecureStore.getItem(key),
  setItem: (key, value) => SecureStore.setItem(key, value),
  removeItem: (key) => void SecureStore.deleteItemAsync(key),
};
