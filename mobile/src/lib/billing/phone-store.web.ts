import type { Store } from './store';

/** A browser has no app store. */
export const phoneStore: Store | null = null;
