import { t } from '@lingui/core/macro';
import { applyPatch, keepingSessionHours, RULE_LABELS } from '@risk-guardian/core/rules';
import {
  CONFIDENCE_LABELS,
  needsAcknowledgement,
  presetFor,
  presetNotes,
  type PresetChoice,
  type Programme,
} from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Badge, Bullets, Card, Detail, Money, Stat, Text } from '@/components/ui';
import { formatDate, zoneLabel } from '@/lib/format';
import { limitsUnder } from '@/lib/rules/describe';
import { presetChanges } from '@/lib/rules/preset-fit';

/** 5% daily · 10% static */
export function programmeSummary({ daily, overall }: Programme): string {
  const [dailyPct, overallPct] = [daily?.pct, overall.pct];
  return [
    dailyPct ? t`${dailyPct}% daily` : t`No daily limit`,
    overall.trailOn ? t`${overallPct}% trailing` : t`${overallPct}% static`,
  ].join(' · ');
}

export function PresetChanges({
  choice,
  account,
}: {
  choice: PresetChoice;
  account: KnownAccount;
}): ReactElement {
  const preset = presetFor(choice);
  const changes = presetChanges(preset, account);
  const { dailyLoss, drawdown } = limitsUnder(applyPatch(account.rules, preset.values), account);
  const { sessionTimezone } = keepingSessionHours(account.rules, preset.values);
  const sessionZone = sessionTimezone && zoneLabel(sessionTimezone);
  return (
    <Card label={t`What will change`}>
      <View className="flex-row gap-3">
        <Stat label={t`Daily loss limit`}>
          <Money variant="figure" amount={dailyLoss && dailyLoss.amount} currency={account.currency} />
        </Stat>
        <Stat label={t`Maximum drawdown`}>
          <Money variant="figure" amount={drawdown && drawdown.amount} currency={account.currency} />
        </Stat>
      </View>
      <View className="gap-2 border-t border-separator pt-3">
        {changes.map(({ field, from, to }) => (
          <Detail key={field} label={RULE_LABELS[field]}>
            <Text variant="small" tone="muted" className="shrink text-right tabular-nums">
              {`${from} → `}
              <Text variant="small" className="font-semibold">
                {to}
              </Text>
            </Text>
          </Detail>
        ))}
        {sessionZone && (
          <Text variant="caption">{t`Your trading sessions keep their hours, in ${sessionZone} time.`}</Text>
        )}
        <Text variant="caption">
          {changes.length > 0 ? t`Your other rules stay as they are.` : t`Nothing: your rules already match.`}
        </Text>
      </View>
    </Card>
  );
}

/** What to read before trusting a preset. */
export function PresetNotes(choice: Omit<PresetChoice, 'size'>): ReactElement {
  const { firm, programme } = choice;
  const { confidence, source, readOn } = programme;
  const { readings, notEnforced } = presetNotes(choice);
  const access = {
    banned: { label: t`Banned`, tone: 'danger' },
    restricted: { label: t`Restricted`, tone: 'warning' },
    unknown: { label: t`Unknown`, tone: 'muted' },
  } as const;
  return (
    <>
      {firm.hostedAccess && (
        <Card label={t`Hosted access`} accessory={<Badge {...access[firm.hostedAccess.status]} />}>
          <Text variant="small">{firm.hostedAccess.note}</Text>
          {needsAcknowledgement(firm) && (
            <Text variant="caption">{t`The guard logs in to your account from a server. Ask your firm before you rely on it.`}</Text>
          )}
        </Card>
      )}
      {notEnforced.length > 0 && (
        <Card label={t`Not enforced by the guard`}>
          <Bullets points={notEnforced} />
        </Card>
      )}
      <Card label={t`Where this comes from`}>
        <View className="gap-1">
          <Text variant="strong" tone={confidence === 'conflicting' ? 'warning' : 'default'}>
            {CONFIDENCE_LABELS[confidence]}
          </Text>
          <Text variant="small" tone="muted" selectable>
            {source}
          </Text>
          {confidence !== 'generic' && (
            <Text variant="small" tone="muted">
              {readOn ? t`Read on ${formatDate(readOn, 'd MMMM yyyy')}` : t`The copy we read had no date`}
            </Text>
          )}
        </View>
        {readings.length > 0 && <Bullets points={readings} />}
        <Text variant="caption">{t`Firms change their rules, and their own terms are what counts.`}</Text>
      </Card>
    </>
  );
}
