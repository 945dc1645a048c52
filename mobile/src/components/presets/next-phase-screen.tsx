import { t } from '@lingui/core/macro';
import { nextPhaseOf, presetFor, type PresetChoice } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { Row, RowGroup, Text } from '@/components/ui';

import { useCarriedPreset } from './open-presets';
import { PickPreset, PresetInForceScreen } from './preset-in-force-screen';
import { PresetReview } from './preset-review';

export function NextPhaseScreen(): ReactElement {
  return (
    <PresetInForceScreen title={t`Next phase`}>
      {(account, inForce) => {
        const choice = nextPhaseOf(inForce);
        return choice ? (
          <NextPhase account={account} choice={choice} />
        ) : (
          <PickPreset account={account} message={t`This programme has no later phase.`} />
        );
      }}
    </PresetInForceScreen>
  );
}

function NextPhase({ account, choice }: { account: KnownAccount; choice: PresetChoice }): ReactElement {
  const [firm, programme, phase] = [choice.firm.name, choice.programme.name, choice.phase.name];
  const connectNewLogin = (): void => {
    useCarriedPreset.setState({ presetId: presetFor(choice).id });
    router.push({ pathname: '/connect', params: { server: account.server, firmId: choice.firm.id } });
  };
  return (
    <>
      <Text tone="muted">{t`${firm} ${programme}, ${phase}. Your firm decides who has passed, so wait for its word.`}</Text>
      <RowGroup>
        <Row
          icon={Link2}
          tone="accent"
          title={t`I have a new login`}
          subtitle={t`Connect it, and this preset will be ready for it.`}
          onPress={connectNewLogin}
        />
      </RowGroup>
      <Text variant="label" role="heading" className="px-1 pt-2">{t`Or stay on this login`}</Text>
      <PresetReview
        account={account}
        choice={choice}
        leadsWithChanges
        applyLabel={t`Start ${phase} on this login`}
        onApplied={() => router.replace('/rules/floors')}
      />
    </>
  );
}
