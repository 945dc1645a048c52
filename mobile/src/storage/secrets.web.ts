// A browser has no keychain, so secrets stay in the origin's own storage.
import { deviceStorage } from '.';

export { phoneStorage as secretStorage } from '.';

const KEY = 'session-token';

export const savedToken = {
  read: (): string | null => deviceStorage.getItem(KEY),
  write: (token: string): void => deviceStorage.setItem(KEY, token),
  erase: (): void => deviceStorage.removeItem(KEY),
};
