import { HOUR_MS } from '@risk-guardian/core/values';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '@/storage';

export type WayIn = '/sign-up' | '/sign-in' | '/forgot-password';

export interface AwaitedCode {
  way: WayIn;
  email: string;
  attemptId: string;
  codeLength: number;
  askedAt: number;
}

/** How long the server will mail a new code for the same request. */
const ATTEMPT_MS = HOUR_MS;

/** The system may close the app while the trader is reading their mail. No password is kept. */
const useSaved = create(
  persist(() => ({ awaited: null as AwaitedCode | null }), { name: 'awaited-code', storage: storeStorage() }),
);

export function awaitedCode(): AwaitedCode | null {
  const { awaited } = useSaved.getState();
  return awaited && Date.now() - awaited.askedAt < ATTEMPT_MS ? awaited : null;
}

export function saveAwaitedCode(awaited: AwaitedCode): void {
  useSaved.setState({ awaited });
}

export function forgetAwaitedCode(way: WayIn): void {
  if (useSaved.getState().awaited?.way === way) useSaved.setState({ awaited: null });
}
