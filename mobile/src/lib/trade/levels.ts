import { t } from '@lingui/core/macro';
import {
  favourableMove,
  openingPrice,
  valuePerLot,
  type Side,
  type SymbolSpec,
} from '@risk-guardian/core/market';
import { placeOf, type OrderContext, type Stops } from '@risk-guardian/core/orders';
import type { RuleSet } from '@risk-guardian/core/rules';
import { big, floorToStep, greatest, least, type Decimal } from '@risk-guardian/core/values';

import { formatMoney } from '../format';
import type { Typed } from '../typed-decimal';

const FOREX_LOT = 100_000;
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

/** Currency traders count pips; for everything else a distance is the difference in price. */
function distanceText(distance: Decimal, { contractSize, digits, profitCurrency }: SymbolSpec): string {
  if (big(contractSize).lt(FOREX_LOT) || digits < 2) return t`${distance} away`;
  const pips = big(distance)
    .shiftedBy(profitCurrency === 'JPY' || digits < 4 ? 2 : 4)
    .toFixed();
  return t`${pips} pips`;
}

export type Level = keyof Stops;

export interface LevelBasis {
  side: Side;
  entry: Decimal;
  volume: Decimal | null;
  /** An open position's levels lie either side of the market, wherever it was entered. */
  market?: Decimal;
}

/** What a stop or target means, such as "-$100.00 · 20 pips". */
function levelHint(level: Decimal, { side, entry, volume }: LevelBasis, context: OrderContext): string {
  const move = favourableMove(side, entry, level);
  const distance = distanceText(move.abs().toFixed(), context.symbol);
  if (!volume) return distance;
  const money = valuePerLot(move, context.symbol.tickSize, context.tickValue).times(volume);
  return `${formatMoney(money.toFixed(), context.currency, { signed: true })} · ${distance}`;
}

export function isRequired(level: Level, { armed, minRR, requireSL, riskPerTradePct }: RuleSet): boolean {
  return armed && (minRR !== null || (level === 'sl' && (requireSL || riskPerTradePct !== null)));
}

export interface LevelNote {
  hint?: string;
  error?: string;
}

/** The line under a stop's or target's field: where it belongs, what it would mean, or what is wrong with it. */
export function levelNote(
  level: Level,
  { value, problem }: Typed,
  basis: LevelBasis | null,
  context: OrderContext | undefined,
): LevelNote {
  if (problem) return { error: problem };
  // A space keeps the line's height.
  if (!basis || !context) return { hint: ' ' };
  const price = formatPrice(basis.market ?? basis.entry, context.symbol.digits);
  const isBelow = placeOf(level === 'sl' ? 'stop-loss' : 'take-profit', basis.side) === 'below';
  if (!value) return { hint: isBelow ? t`Below ${price}` : t`Above ${price}` };
  if (isBelow && big(value).gt(price)) return { error: t`Must be below ${price}` };
  if (!isBelow && big(value).lt(price)) return { error: t`Must be above ${price}` };
  return { hint: levelHint(value, basis, context) };
}

/** Part of a position that the broker would close, leaving a size that it allows; null if there is none. */
export function partOf(
  volume: Decimal,
  share: Decimal,
  { volumeStep, minVolume }: SymbolSpec,
): Decimal | null {
  const part = floorToStep(big(volume).times(share), volumeStep);
  return part.gte(minVolume) && big(volume).minus(part).gte(minVolume) ? part.toFixed() : null;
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
  const isChanged = (level: Level): boolean => {
    const [was, is] = [before[level], after[level]];
    return was === null || is === null ? was !== is : !big(was).eq(is);
  };
  return { ...(isChanged('sl') && { sl: after.sl }), ...(isChanged('tp') && { tp: after.tp }) };
}
