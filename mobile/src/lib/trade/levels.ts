import { t } from '@lingui/core/macro';
import { openingPrice, type Side, type SymbolSpec } from '@risk-guardian/core/market';
import { volumeProblem, type OrderContext, type Stops } from '@risk-guardian/core/orders';
import type { RuleSet } from '@risk-guardian/core/rules';
import { big, floorToStep, greatest, least, type Decimal } from '@risk-guardian/core/values';

const USUAL_LOT_PLACES = 2;

/** With the symbol's number of decimals where that is known, and never rounded. */
export function formatPrice(price: Decimal, digits = 0): string {
  const value = big(price);
  return value.toFixed(Math.max(digits, value.decimalPlaces() ?? 0));
}

export function formatLots(volume: Decimal): string {
  return formatPrice(volume, USUAL_LOT_PLACES);
}

/** The price at which a market order on that side would open; empty without a quote. */
export function marketPrice(side: Side, context: OrderContext | undefined): string {
  return context?.quote ? formatPrice(openingPrice(side, context.quote), context.symbol.digits) : '';
}

export function isRequired(
  level: keyof Stops,
  { armed, minRR, requireSL, riskPerTradePct }: RuleSet,
): boolean {
  return armed && (minRR !== null || (level === 'sl' && (requireSL || riskPerTradePct !== null)));
}

/** Why the broker would not close `part` of a position of `whole` lots. Without the symbol, the server will say. */
export function partProblem(part: Decimal, whole: Decimal, symbol: SymbolSpec | undefined): string | null {
  const left = big(whole).minus(part);
  const open = formatLots(whole);
  if (left.lt(0)) return t`Only ${open} lots are open.`;
  if (!symbol || left.isZero()) return null;
  const smallest = formatLots(symbol.minVolume);
  const leftProblem = left.lt(symbol.minVolume)
    ? t`That would leave less than ${smallest} lots, the smallest size.`
    : null;
  return volumeProblem(part, symbol, 'close') ?? leftProblem;
}

/** Part of a position that the broker would close, leaving a size that it allows; null if there is none. */
export function partOf(volume: Decimal, share: Decimal, symbol: SymbolSpec): Decimal | null {
  const part = floorToStep(big(volume).times(share), symbol.volumeStep).toFixed();
  return partProblem(part, volume, symbol) ? null : part;
}

/**
 * Where the size slider ends: a round figure somewhat past the largest size allowed, so that it holds still while
 * prices move. Without a limit it covers everyday sizes; larger ones are typed.
 */
export function sliderEnd(
  largest: Decimal | null,
  { minVolume, maxVolume, volumeStep }: SymbolSpec,
): Decimal {
  const wanted = greatest(
    big(largest ?? big(minVolume).times(400).toFixed()).times('1.2'),
    big(minVolume).times(10),
  );
  const magnitude = big(1).shiftedBy(wanted.e ?? 0);
  const round = [1, 2, 5].map((factor) => magnitude.times(factor)).find((end) => end.gte(wanted));
  return floorToStep(least(round ?? magnitude.times(10), big(maxVolume)), volumeStep).toFixed();
}

/** The stop and target that differ from the broker's, however each is spelt. */
export function changedLevels(before: Stops, after: Stops): Partial<Stops> {
  const isChanged = (level: keyof Stops): boolean => {
    const [was, is] = [before[level], after[level]];
    return was === null || is === null ? was !== is : !big(was).eq(is);
  };
  return { ...(isChanged('sl') && { sl: after.sl }), ...(isChanged('tp') && { tp: after.tp }) };
}
