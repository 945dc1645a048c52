import { t } from '@lingui/core/macro';
import { fieldsBehindPreset, nextPhaseOf } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { Banner } from '@/components/ui';

import { usePresetInForce } from './use-catalogue';

/** Where the preset in force is no longer the right one. */
export function PresetNotices({ account }: { account: KnownAccount }): ReactElement | null {
  const choice = usePresetInForce(account.rules);
  if (!choice) return null;
  const nextPhase = nextPhaseOf(choice)?.phase.name;
  if (account.challenge?.isPassed && nextPhase) {
    return (
      <Banner
        tone="success"
        title={t`You have met this phase’s terms`}
        message={t`Your firm decides who has passed. While armed, the guard refuses new orders until you pick the next phase.`}
        action={{ label: t`Go on to ${nextPhase}`, onPress: () => router.push('/rules/presets/next') }}
      />
    );
  }
  if (fieldsBehindPreset(choice, account.rules).length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t`Your rules keep less than the preset does`}
      action={{ label: t`See what would change`, onPress: () => router.push('/rules/presets/update') }}
    />
  );
}
