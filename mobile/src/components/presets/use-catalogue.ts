import type { RuleSet } from '@risk-guardian/core/rules';
import { HOUR_MS } from '@risk-guardian/core/values';
import { getCatalogue, presetChoiceOf, type Catalogue, type PresetChoice } from '@risk-guardian/core/wire';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRead } from '@/api';

const LAUNCHED_AT = Date.now();

/** A copy kept from an earlier launch may be an earlier release's, so it is shown only until it has been read again. */
export function useCatalogue(): UseQueryResult<Catalogue> {
  return useRead(
    getCatalogue,
    {},
    { staleTime: ({ state }) => (state.dataUpdatedAt < LAUNCHED_AT ? 0 : HOUR_MS) },
  );
}

export function usePreset(presetId: string | null): PresetChoice | undefined {
  const catalogue = useCatalogue().data;
  return catalogue && presetId ? presetChoiceOf(catalogue, presetId) : undefined;
}

/** The preset that these rules came from. */
export function usePresetInForce({ presetId }: RuleSet): PresetChoice | undefined {
  return usePreset(presetId);
}
