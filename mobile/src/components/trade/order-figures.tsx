import { t } from '@lingui/core/macro';
import { isSizeRefusal, type Verdict, type VerdictReason } from '@risk-guardian/core/orders';
import { big } from '@risk-guardian/core/values';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Stat, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { formatLots } from '@/lib/trade/levels';

const UNKNOWN = '–';

type Wording = (verdict: Verdict | null, currency: string) => string;

const riskLabel: Wording = (verdict) => {
  const percent = verdict?.risk && big(verdict.risk.pct).toFixed(2);
  return percent ? t`Risk ${percent}%` : t`Risk`;
};
const risk: Wording = (verdict, currency) =>
  verdict?.risk ? formatMoney(verdict.risk.amount, currency) : UNKNOWN;
const ratio: Wording = (verdict) => verdict?.rewardToRisk ?? UNKNOWN;
const largest: Wording = (verdict) => {
  if (!verdict?.maxAllowedVolume) return UNKNOWN;
  const lots = formatLots(verdict.maxAllowedVolume);
  return big(lots).isZero() ? t`None` : t`${lots} lots`;
};

interface FigureProps {
  label: ReactNode;
  isAtFault?: boolean;
  isWide?: boolean;
  children: ReactNode;
}

function Figure({ label, isAtFault, isWide, children }: FigureProps): ReactElement {
  return (
    <Stat label={label} className={isWide ? 'flex-[1.15] gap-0' : 'gap-0'}>
      <Text variant="strong" tone={isAtFault ? 'danger' : 'default'} className="tabular-nums">
        {children}
      </Text>
    </Stat>
  );
}

interface OrderFiguresProps {
  /** Puts a verdict through a wording, once or as it changes. */
  word: (wording: Wording) => ReactNode;
  reason: VerdictReason | null | undefined;
  /** Takes the place of the largest size. */
  offer?: ReactNode;
}

export function OrderFigures({ word, reason, offer }: OrderFiguresProps): ReactElement {
  return (
    <View role="group" aria-label={t`Order figures`} className="min-h-11 flex-row items-center gap-2">
      <Figure isWide label={word(riskLabel)} isAtFault={reason !== 'margin' && isSizeRefusal(reason ?? null)}>
        {word(risk)}
      </Figure>
      <Figure label={t`Reward:risk`} isAtFault={reason === 'rr'}>
        {word(ratio)}
      </Figure>
      {offer || (
        <Figure isWide label={t`Largest size`}>
          {word(largest)}
        </Figure>
      )}
    </View>
  );
}

export function VerdictFigures({
  verdict,
  currency,
}: {
  verdict: Verdict | null;
  currency: string;
}): ReactElement {
  return <OrderFigures word={(wording) => wording(verdict, currency)} reason={verdict?.reason} />;
}
