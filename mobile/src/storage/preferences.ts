import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { phoneStorage } from '.';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  hidesAmounts: boolean;
}

/** They belong to the phone, and outlast a sign-out. */
export const usePreferences = create(
  persist<Preferences>(() => ({ appearance: 'system', hidesAmounts: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => phoneStorage),
  }),
);

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}
