import { plural, t } from '@lingui/core/macro';
import type { RuleSet } from '@risk-guardian/core/rules';
import { presetChoiceOf, rulesLeftToTrader } from '@risk-guardian/core/wire';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';

import { useCatalogue } from '@/components/presets/use-catalogue';
import { Bullets, Card, Icon, LoadFailure, Sheet, Skeleton, TapTarget, Text } from '@/components/ui';

/** How many of the firm's rules no guard can keep, one tap from their list. */
export function FirmRulesRow({ count, rules }: { count: number; rules: RuleSet }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TapTarget
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-3 px-4 active:bg-well"
      >
        <Text variant="small" className="flex-1 py-2">
          {plural(count, {
            one: '# firm rule is yours to keep',
            other: '# firm rules are yours to keep',
          })}
        </Text>
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </TapTarget>
      <Sheet title={t`Yours to keep`} open={open} onClose={() => setOpen(false)}>
        <FirmRules presetId={rules.presetId ?? ''} />
      </Sheet>
    </>
  );
}

function FirmRules({ presetId }: { presetId: string }): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue();
  const choice = catalogue && presetChoiceOf(catalogue, presetId);
  if (!choice) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={2} />;

  const name = `${choice.firm.name} ${choice.programme.name}`;
  const rules = rulesLeftToTrader(choice);
  const groups = [
    { label: t`These can end the account`, className: 'bg-danger-wash', endsAccount: true },
    { label: t`Your firm also asks`, className: 'bg-well', endsAccount: false },
  ];
  return (
    <>
      <Text variant="small" tone="muted">{t`The guard does not keep these rules of ${name} for you.`}</Text>
      {groups.map(({ endsAccount, ...card }) => {
        const points = rules.filter((rule) => rule.endsAccount === endsAccount).map(({ text }) => text);
        return (
          points.length > 0 && (
            <Card key={card.label} {...card}>
              <Bullets points={points} />
            </Card>
          )
        );
      })}
      <Text variant="caption">{t`The list may be incomplete. Your firm’s own terms are what counts.`}</Text>
    </>
  );
}
