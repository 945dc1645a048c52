import { create } from 'zustand';

import { savedToken } from '@/storage/secrets';

interface Session {
  token: string | null;
  /** The server ended the last session, so the app opens on Sign in and says why. */
  expired: boolean;
  /** The user has only just signed in, and has not been led anywhere yet. */
  isNew: boolean;
}

export const useSignInState = create<Session>(() => ({
  token: savedToken.read(),
  expired: false,
  isNew: false,
}));

export function beginSession(token: string): void {
  savedToken.write(token);
  useSignInState.setState({ token, expired: false, isNew: true });
}

export function endSession({ expired = false } = {}): void {
  savedToken.erase();
  useSignInState.setState({ token: null, expired });
}

/** For whatever is kept per user and must not be shown to the next one. */
export function onSessionEnd(forget: () => void): void {
  useSignInState.subscribe(({ token }) => {
    if (token === null) forget();
  });
}
