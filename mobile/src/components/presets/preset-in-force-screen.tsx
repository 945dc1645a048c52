import { t } from '@lingui/core/macro';
import type { PresetChoice } from '@risk-guardian/core/wire';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactElement } from 'react';

import { WithAccount, type KnownAccount } from '@/components/accounts';
import { Button, EmptyStateCard, LoadFailure, Screen, Skeleton } from '@/components/ui';

import { openPresets } from './open-presets';
import { useCatalogue, usePreset } from './use-catalogue';

type Content = (account: KnownAccount, inForce: PresetChoice) => ReactElement;

function WithPreset({ account, children }: { account: KnownAccount; children: Content }): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue();
  // Applying changes the preset in force just before the screen is left, and the screen must not follow it.
  const [presetId, setPresetId] = useState(account.rules.presetId);
  if (presetId === null && account.rules.presetId !== null) setPresetId(account.rules.presetId);
  const inForce = usePreset(presetId);
  if (!catalogue) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />;
  return inForce ? (
    children(account, inForce)
  ) : (
    <PickPreset
      account={account}
      message={t`This account has no preset, or one that is no longer offered.`}
    />
  );
}

export function PickPreset({ account, message }: { account: KnownAccount; message: string }): ReactElement {
  return (
    <EmptyStateCard icon={Building} title={t`Pick a preset`} message={message}>
      <Button label={t`See the presets`} onPress={() => openPresets(account)} />
    </EmptyStateCard>
  );
}

/** A screen about the preset in force. */
export function PresetInForceScreen({ title, children }: { title: string; children: Content }): ReactElement {
  return (
    <Screen back title={title}>
      <WithAccount>{(account) => <WithPreset account={account}>{children}</WithPreset>}</WithAccount>
    </Screen>
  );
}
