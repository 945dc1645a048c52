import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const savedToken = {
  read: (): string | null => SecureStore.getItem(KEY),
  write: (token: string): void => SecureStore.setItem(KEY, token),
  erase: (): void => void SecureStore.deleteItemAsync(KEY),
};
