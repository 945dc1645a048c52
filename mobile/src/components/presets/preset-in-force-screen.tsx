import type { PresetChoice } from '@risk-guardian/core/wire';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { WithAccount, type KnownAccount } from '@/components/accounts';
import { LoadFailure, Screen, Skeleton } from '@/components/ui';

import { useCatalogue, usePresetInForce } from './use-catalogue';

type Content = (account: KnownAccount, inForce: PresetChoice) => ReactElement;

function WithPreset({ account, children }: { account: KnownAccount; children: Content }): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue();
  // Applying changes the preset in force just before the screen is left, and the screen must not follow it.
  const [rulesOnOpening] = useState(account.rules);
  const inForce = usePresetInForce(rulesOnOpening);
  if (!catalogue) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />;
  return inForce ? children(account, inForce) : <Redirect href="/rules/presets" />;
}

/** A screen about the preset in force. Without one, or with one that is gone, it leads to the list of firms. */
export function PresetInForceScreen({ title, children }: { title: string; children: Content }): ReactElement {
  return (
    <Screen back title={title}>
      <WithAccount>{(account) => <WithPreset account={account}>{children}</WithPreset>}</WithAccount>
    </Screen>
  );
}
