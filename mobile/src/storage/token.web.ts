import { deviceStorage } from '.';

const KEY = 'session-token';

/** A browser has no keychain, so the token stays in the origin's own storage. */
export const savedToken = {
  read: (): string | null => deviceStorage.getItem(KEY),
  write: (token: string): void => deviceStorage.setItem(KEY, token),
  erase: (): void => deviceStorage.removeItem(KEY),
};
