import { t } from '@lingui/core/macro';
import { favourableMove, valuePerLot, type SymbolSpec } from '@risk-guardian/core/market';
import { placeOf } from '@risk-guardian/core/orders';
import { big, type Big } from '@risk-guardian/core/values';

import { formatMoney } from '../format';
import type { Typed } from '../typed-decimal';
import { formatPrice } from './levels';
import { pipSize, type Level, type LevelBasis, type LevelUnit, type Pricing } from './units';

export interface LevelNote {
  hint?: string;
  error?: string;
}

/** A space keeps the line's height. */
const BLANK: LevelNote = { hint: ' ' };

export function distanceText(move: Big, symbol: SymbolSpec): string {
  const pip = pipSize(symbol);
  if (!pip) {
    const distance = move.abs().decimalPlaces(symbol.digits).toFixed();
    return t`${distance} away`;
  }
  const pips = move.abs().dividedBy(pip).decimalPlaces(1).toFixed();
  return pips === '1' ? t`1 pip` : t`${pips} pips`;
}

/**
 * The line under a stop's or target's field: where it belongs, what is wrong with it, or what it comes to in the two
 * units that it was not typed in, such as "-$100.00 · 20 pips".
 */
export function levelNote(
  level: Level,
  unit: LevelUnit,
  { value, problem }: Typed,
  { side, entry, volume, market }: LevelBasis,
  pricing: Pricing | undefined,
): LevelNote {
  if (problem) return { error: problem };
  if (!entry || !pricing) return BLANK;
  const { symbol, tickValue, currency } = pricing;
  const price = formatPrice(market ?? entry, symbol.digits);
  const isBelow = placeOf(level === 'sl' ? 'stop-loss' : 'take-profit', side) === 'below';
  if (!value) {
    if (unit === 'price') return { hint: isBelow ? t`Below ${price}` : t`Above ${price}` };
    return {
      hint: unit !== 'money' ? t`From the entry` : level === 'sl' ? t`The loss there` : t`The gain there`,
    };
  }
  if (isBelow && big(value).gt(price)) return { error: t`Must be below ${price}` };
  if (!isBelow && big(value).lt(price)) return { error: t`Must be above ${price}` };

  const move = favourableMove(side, entry, value);
  const result = volume && valuePerLot(move, symbol.tickSize, tickValue).times(volume).toFixed();
  const parts = [
    unit !== 'price' && formatPrice(value, symbol.digits),
    unit !== 'money' && result && formatMoney(result, currency, { signed: true }),
    (unit === 'price' || unit === 'money') && distanceText(move, symbol),
  ];
  return { hint: parts.filter(Boolean).join(' · ') };
}
