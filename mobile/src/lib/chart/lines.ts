import { t } from '@lingui/core/macro';
import { capsOf } from '@risk-guardian/core/caps';
import { firstLine } from '@risk-guardian/core/limits';
import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { autoProtectPrice, type OrderContext } from '@risk-guardian/core/orders';
import { big, sum, type Decimal } from '@risk-guardian/core/values';

import type { DraftReading } from '../trade/draft';
import { sideLabel } from '../trade/labels';
import { formatLots } from '../trade/levels';

export interface PriceLine {
  id: string;
  kind: 'entry' | 'sl' | 'tp' | 'autoProtect';
  label: string;
  price: Decimal;
  /** `held` is drawn solid and the others dashed. What is being typed has a filled tag. */
  stage: 'held' | 'waiting' | 'typed';
}

type Held = { positions: readonly Position[]; orders: readonly PendingOrder[] };

function linesOf(
  id: string,
  label: string,
  prices: { entry: Decimal | null; sl: Decimal | null; tp: Decimal | null },
  stage: PriceLine['stage'],
): PriceLine[] {
  const labels = { entry: label, sl: t`SL`, tp: t`TP` };
  return (['entry', 'sl', 'tp'] as const).flatMap((kind) => {
    const price = prices[kind];
    return price ? [{ id: `${id}:${kind}`, kind, label: labels[kind], price, stage }] : [];
  });
}

/** Entries of one kind at one price share a line, so its tag gives their volume together. */
function heldLines(holdings: readonly (Position | PendingOrder)[]): PriceLine[] {
  const entries = holdings.map((held) =>
    'openPrice' in held
      ? ({ ...held, name: sideLabel(held.side), entry: held.openPrice, stage: 'held' } as const)
      : ({ ...held, name: sideLabel(held.side, held.type), entry: held.price, stage: 'waiting' } as const),
  );
  return entries.flatMap(({ id, name, entry, sl, tp, stage }) => {
    const alike = entries.filter((other) => other.name === name && other.entry === entry);
    const lots = formatLots(sum(alike.map(({ volume }) => volume)).toFixed());
    return linesOf(`${stage}:${id}`, `${name} ${lots} @`, { entry, sl, tp }, stage);
  });
}

/** A cap may close these positions long before equity falls to a line, whose price would then promise too much room. */
function doesCapActFirst(positions: readonly Position[], { rules, limits, equity }: OrderContext): boolean {
  const first = firstLine(limits);
  if (!first) return false;
  const lossAtLine = big(equity)
    .minus(first.line)
    .minus(sum(positions.map(({ profit }) => profit)));
  const { ideaLoss, floatingLoss } = capsOf(rules);
  return [ideaLoss, floatingLoss].some((cap) => cap && lossAtLine.gt(cap.line));
}

/** What is drawn across one symbol's chart: what is held, what is being typed, and where auto-protect would fire. */
export function priceLines(
  { positions, orders }: Held,
  draft: DraftReading | null,
  context: OrderContext,
  onlyId?: string,
): PriceLine[] {
  const isHere = ({ id, symbol }: Position | PendingOrder): boolean =>
    symbol === context.symbol.name && id === (onlyId ?? id);
  const lines = heldLines([...positions, ...orders].filter(isHere));
  if (draft) {
    const { basis, sl, tp } = draft;
    lines.push(...linesOf('draft', t`Entry`, { entry: basis.entry, sl: sl.value, tp: tp.value }, 'typed'));
  }
  const firesAt = autoProtectPrice(positions, draft?.order ?? null, context);
  if (firesAt && context.mode === 'trade' && !doesCapActFirst(positions.filter(isHere), context)) {
    lines.push({
      id: 'autoProtect',
      kind: 'autoProtect',
      label: t`Auto-protect`,
      price: firesAt,
      stage: 'waiting',
    });
  }
  // Positions that share a stop or a target share its line.
  return [...new Map(lines.map((line) => [`${line.stage} ${line.label} ${line.price}`, line])).values()];
}
