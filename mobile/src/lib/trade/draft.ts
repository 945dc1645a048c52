import { t } from '@lingui/core/macro';
import { openingPrice, type OrderType, type Side } from '@risk-guardian/core/market';
import { judgeOrder, type Order, type OrderContext, type Verdict } from '@risk-guardian/core/orders';

import { parseTyped, type Typed } from '../typed-decimal';
import { formatLots } from './levels';
import { readSize, type Size, type SizeReading } from './size';
import { readLevel, writeLevel, type Level, type LevelBasis, type LevelInput, type LevelUnit } from './units';

/** The ticket as typed. */
export interface Draft {
  side: Side;
  type: OrderType;
  price: string;
  sl: LevelInput;
  tp: LevelInput;
  /** Null is the smallest size. */
  size: Size | null;
}

export const EMPTY_DRAFT: Draft = {
  side: 'buy',
  type: 'market',
  price: '',
  sl: { unit: 'price', text: '' },
  tp: { unit: 'price', text: '' },
  size: null,
};

export interface DraftReading {
  price: Typed;
  /** As prices, whatever they were typed in. */
  sl: Typed;
  tp: Typed;
  volume: SizeReading;
  basis: LevelBasis;
  /** Null while something is missing or unreadable. */
  order: Order | null;
  verdict: Verdict | null;
}

const NOTHING: Typed = { value: null, problem: null };

const isBlank = ({ text }: LevelInput): boolean => text.trim() === '';

/** A size that is worked out needs the stop, and a stop in money needs the size, so only one of them can be. */
export function readDraft(draft: Draft, context: OrderContext): DraftReading {
  const { side, type, size } = draft;
  const { quote, symbol } = context;
  const price = type === 'market' ? NOTHING : parseTyped(draft.price, { near: quote?.bid });
  const entry = type === 'market' ? quote && openingPrice(side, quote) : price.value;
  const read = (level: Level, volume: LevelBasis['volume']): Typed =>
    readLevel(level, draft[level], { side, entry, volume }, context, quote?.bid);

  const sl = read(
    'sl',
    size === null ? symbol.minVolume : size.by === 'lots' ? parseTyped(size.text).value : null,
  );
  const unsized = { symbol: symbol.name, side, type, price: price.value, sl: sl.value };
  const volume = readSize(size, unsized, context);
  const tp = read('tp', volume.value);

  // A level that was typed and has no price yet must never be left off the order.
  const hasPrices =
    (type === 'market' || price.value) && (sl.value || isBlank(draft.sl)) && (tp.value || isBlank(draft.tp));
  const order = hasPrices && volume.value ? { ...unsized, tp: tp.value, volume: volume.value } : null;
  const basis = { side, entry, volume: volume.value };
  return { price, sl, tp, volume, basis, order, verdict: order && judgeOrder(order, context) };
}

/** Why a draft is not an order yet. */
export function whatIsMissing(draft: Draft, { price, sl, tp, volume, basis }: DraftReading): string {
  if ([price, sl, tp, volume].some(({ problem }) => problem)) return t`Correct the marked field.`;
  if (draft.type !== 'market' && !price.value) return t`Enter the entry price.`;
  if (!basis.entry) return t`There is no live price. This market may be closed.`;
  if (draft.sl.unit === 'money' && !isBlank(draft.sl) && !volume.value)
    return t`A stop in money needs a volume in lots.`;
  if (!volume.value) return volume.lack ?? t`Enter a volume, or a risk.`;
  return t`Enter the stop and the target as numbers, or leave them empty.`;
}

/** The same stop or target in another unit. */
export function withUnit(draft: Draft, level: Level, unit: LevelUnit, context: OrderContext): Draft {
  const reading = readDraft(draft, context);
  const text = writeLevel(level, reading[level].value, unit, reading.basis, context);
  const lots = reading.volume.value;
  const fixesSize = level === 'sl' && unit === 'money' && draft.size !== null && draft.size.by !== 'lots';
  const size: Size | null = fixesSize ? { by: 'lots', text: lots ? formatLots(lots) : '' } : draft.size;
  return { ...draft, [level]: { unit, text }, size };
}

/** Levels in money keep their prices, or a smaller size would only push them further away. */
export function withLargestSize(draft: Draft, context: OrderContext): Draft {
  const keepPrice = (kept: Draft, level: Level): Draft =>
    kept[level].unit === 'money' ? withUnit(kept, level, 'price', context) : kept;
  return { ...keepPrice(keepPrice(draft, 'tp'), 'sl'), size: { by: 'largest' } };
}

/** Whether any price has been typed, which is what makes a draft worth drawing and keeping. */
export function hasLevels({ type, price, sl, tp }: Draft): boolean {
  return !isBlank(sl) || !isBlank(tp) || (type !== 'market' && price !== '');
}
