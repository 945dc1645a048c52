import { signOut } from '@risk-guardian/core/wire';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secretStorage } from '@/storage/secrets';

import { callAs } from './call';
import { hasErrorCode } from './errors';
import { endSession, useSignInState } from './sign-in-state';

/** Sessions that this phone has left. Each stays valid, and gets pushes, until the server is told. */
const useUnsent = create(
  persist(() => ({ tokens: [] as string[] }), {
    name: 'unsent-sign-outs',
    storage: createJSONStorage(() => secretStorage),
  }),
);

async function sendSignOut(token: string): Promise<void> {
  const hasEnded = await callAs(token, signOut).then(
    () => true,
    (error: unknown) => hasErrorCode(error, 'unauthorized'),
  );
  if (hasEnded) useUnsent.setState(({ tokens }) => ({ tokens: tokens.filter((other) => other !== token) }));
}

export function sendUnsentSignOuts(): void {
  for (const token of useUnsent.getState().tokens) void sendSignOut(token);
}

/** The phone forgets the session at once, and tells the server as soon as it can. */
export function leaveSession(): void {
  const { token } = useSignInState.getState();
  if (token === null) return;
  useUnsent.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  endSession();
  void sendSignOut(token);
}
