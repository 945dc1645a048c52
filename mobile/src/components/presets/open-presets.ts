import type { AccountView } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSessionEnd } from '@/api';
import { storeStorage } from '@/storage';

interface CarriedPreset {
  presetId: string | null;
}

const NONE: CarriedPreset = { presetId: null };

/** The next phase's preset, kept while the trader connects the login that the firm gave for it. */
export const useCarriedPreset = create(
  persist(() => NONE, { name: 'carried-preset', storage: storeStorage() }),
);

onSessionEnd(() => useCarriedPreset.setState(NONE));

/** Opens the presets of the account's own firm, or the list of firms if that is not known. */
export function openPresets(
  { firm, rules }: Pick<AccountView, 'firm' | 'rules'>,
  inForceFirmId?: string,
): void {
  const carried = rules.presetId === null ? useCarriedPreset.getState().presetId : null;
  const firmId = inForceFirmId ?? firm?.id ?? carried?.split(':')[0];
  router.push(firmId ? { pathname: '/rules/presets/[firmId]', params: { firmId } } : '/rules/presets');
}
