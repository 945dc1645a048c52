import { t } from '@lingui/core/macro';
import { favourableMove, valuePerLot, type Side, type SymbolSpec } from '@risk-guardian/core/market';
import type { OrderContext, Stops } from '@risk-guardian/core/orders';
import { big, floorToStep, isOnStep, type Big, type Decimal } from '@risk-guardian/core/values';

import { parseTyped, type Typed } from '../typed-decimal';
import { formatPrice } from './levels';

const FOREX_LOT = 100_000;
const MONEY_PLACES = 2;
const [ROUND_UP, ROUND_DOWN] = [0, 1] as const;
const SIGNED = /^\s*([+\-−])?(.*)$/s;

export type Level = keyof Stops;
export type LevelUnit = 'price' | 'pips' | 'points' | 'money';

/** A stop or target as typed. */
export interface LevelInput {
  unit: LevelUnit;
  text: string;
}

/** What a distance is measured from. The entry and the volume are null while they are not known. */
export interface LevelBasis {
  side: Side;
  entry: Decimal | null;
  volume: Decimal | null;
  /** An open position's levels lie either side of the market, wherever it was entered. */
  market?: Decimal;
}

export type Pricing = Pick<OrderContext, 'symbol' | 'tickValue' | 'currency'>;

/** Only currency pairs have one: for gold and indices, brokers disagree on what a pip is. */
export function pipSize({ contractSize, digits, profitCurrency }: SymbolSpec): Decimal | null {
  if (big(contractSize).lt(FOREX_LOT) || digits < 2) return null;
  return profitCurrency === 'JPY' || digits < 4 ? '0.01' : '0.0001';
}

/** The last digit of the price, as in MetaTrader. */
export function pointSize({ digits }: SymbolSpec): Decimal {
  return big(1).shiftedBy(-digits).toFixed();
}

export function unitsOf(symbol: SymbolSpec): LevelUnit[] {
  return pipSize(symbol) ? ['price', 'pips', 'points', 'money'] : ['price', 'points', 'money'];
}

/** What a move of one tick comes to in the unit; null where that cannot be told. */
function tickIn(unit: LevelUnit, volume: Decimal | null, { symbol, tickValue }: Pricing): Big | null {
  const tick = big(symbol.tickSize);
  if (unit === 'money') {
    const worth = valuePerLot(tick, symbol.tickSize, tickValue).times(volume ?? 0);
    return worth.gt(0) ? worth : null;
  }
  const size = unit === 'pips' ? pipSize(symbol) : pointSize(symbol);
  return size ? tick.dividedBy(size) : null;
}

/** Rounded down or up to the tick grid, which an averaged entry may lie off. */
function onGrid(price: Big, isUp: boolean, tickSize: Decimal): Big {
  const below = floorToStep(price, tickSize);
  return isUp && !isOnStep(price, tickSize) ? below.plus(tickSize) : below;
}

/**
 * The price that a level stands for. A stop's distance is a loss and a target's a gain, unless a sign says otherwise:
 * a stop of "+10" pips keeps a profit. Rounding never makes the loss larger or the gain smaller than what was typed.
 * There is neither a value nor a problem while the entry or the volume that it depends on is missing.
 */
export function readLevel(
  level: Level,
  { unit, text }: LevelInput,
  { side, entry, volume, market }: LevelBasis,
  pricing: Pricing | undefined,
  near: Decimal | null | undefined,
): Typed {
  if (unit === 'price') return parseTyped(text, { near });
  const [, sign, digits = ''] = SIGNED.exec(text) ?? [];
  const amount = parseTyped(digits, { isMoney: unit === 'money', allowZero: market !== undefined });
  const perTick = pricing && tickIn(unit, volume, pricing);
  if (!amount.value || !entry || !perTick) return { value: null, problem: amount.problem };

  const { tickSize } = pricing.symbol;
  const isGain = sign ? sign === '+' : level === 'tp';
  const distance = big(amount.value).times(tickSize).dividedBy(perTick);
  const isAbove = isGain === (side === 'buy');
  const price = onGrid(big(entry).plus(isAbove ? distance : distance.negated()), side === 'buy', tickSize);
  if (price.gt(0)) return { value: price.toFixed(), problem: null };
  return { value: null, problem: t`That is further than the price can fall.` };
}

/** A level's price as it would be typed in a unit; empty where that cannot be told. */
export function writeLevel(
  level: Level,
  price: Decimal | null,
  unit: LevelUnit,
  { side, entry, volume }: LevelBasis,
  pricing: Pricing | undefined,
): string {
  if (!price) return '';
  if (unit === 'price') return formatPrice(price, pricing?.symbol.digits);
  const perTick = pricing && tickIn(unit, volume, pricing);
  if (!entry || !perTick) return '';

  const move = favourableMove(side, entry, price);
  const amount = move.abs().times(perTick).dividedBy(pricing.symbol.tickSize);
  const isUsualSide = move.isZero() || move.gt(0) === (level === 'tp');
  const sign = isUsualSide ? '' : move.gt(0) ? '+' : '-';
  // Rounded against `readLevel`, so that reading it gives the same price back.
  return sign + amount.decimalPlaces(MONEY_PLACES, move.gt(0) ? ROUND_DOWN : ROUND_UP).toFixed();
}
