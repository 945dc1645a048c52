import { listAccounts } from '@risk-guardian/core/wire';
import type { ReactElement, ReactNode } from 'react';

import { useRead } from '@/api';
import { HiddenAmounts } from '@/components/ui/amounts';
import { amountPattern } from '@/lib/format';
import { usePreferences } from '@/storage/preferences';

/** Tells every `Text` below whether to hide amounts, and in which currencies. */
export function AmountHidingProvider({ children }: { children: ReactNode }): ReactElement {
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  const { data: currencies = [] } = useRead(
    listAccounts,
    {},
    { enabled: false, select: ({ accounts }) => accounts.flatMap(({ currency }) => currency ?? []) },
  );
  return <HiddenAmounts value={hidesAmounts ? amountPattern(currencies) : null}>{children}</HiddenAmounts>;
}
