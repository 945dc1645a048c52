import { t } from '@lingui/core/macro';
import type { Limits } from '@risk-guardian/core/limits';
import type { RuleSet } from '@risk-guardian/core/rules';
import { rulesLeftToTrader, type PresetChoice } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Bullets, Card, Text } from '@/components/ui';
import { refusedOrders, unaskedActions } from '@/lib/rules/guard-duties';

interface PresetDutiesProps {
  account: KnownAccount;
  choice: PresetChoice;
  next: RuleSet;
  limits: Limits;
}

function Points({
  heading,
  points,
  isGrave,
}: {
  heading: string;
  points: string[];
  isGrave?: boolean;
}): ReactElement | null {
  if (points.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text variant="small" tone={isGrave ? 'danger' : 'default'} className="font-semibold">
        {heading}
      </Text>
      <Bullets points={points} />
    </View>
  );
}

/** Who keeps which of the firm's rules once the preset is applied. */
export function PresetDuties({ account, choice, next, limits }: PresetDutiesProps): ReactElement {
  const { currency, mode } = account;
  const left = rulesLeftToTrader(choice);
  const leftTexts = (endsAccount: boolean): string[] =>
    left.filter((rule) => rule.endsAccount === endsAccount).map(({ text }) => text);
  return (
    <>
      <Card label={t`What the guard will do`}>
        {mode === 'monitor' ? (
          <Text
            variant="small"
            tone="warning"
          >{t`With an investor password it can only warn you. It closes nothing and sets no stop.`}</Text>
        ) : (
          <>
            {!next.autoProtect && (
              <Text
                variant="small"
                tone="warning"
              >{t`Auto-protect is off, so it closes nothing and sets no stop. Switch it on in Rules.`}</Text>
            )}
            <Points
              heading={t`Without asking, wherever you trade`}
              points={unaskedActions(next, limits, currency)}
            />
            <Points
              heading={t`In this app, while armed, it refuses`}
              points={refusedOrders(next, currency)}
            />
          </>
        )}
      </Card>
      <Card label={t`Left to you`}>
        <Points isGrave heading={t`These can end the account`} points={leftTexts(true)} />
        <Points heading={t`Your firm also asks`} points={leftTexts(false)} />
        <Text variant="caption">
          {left.length > 0
            ? t`The guard does not keep these for you.`
            : t`We know of no other rule. Your firm’s own terms are what counts.`}
        </Text>
      </Card>
    </>
  );
}
