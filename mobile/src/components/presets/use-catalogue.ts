import { HOUR_MS } from '@risk-guardian/core/values';
import { getCatalogue, type Catalogue } from '@risk-guardian/core/wire';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRead } from '@/api';

export function useCatalogue(): UseQueryResult<Catalogue> {
  return useRead(getCatalogue, {}, { staleTime: HOUR_MS });
}
