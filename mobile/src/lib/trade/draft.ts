import { t } from '@lingui/core/macro';
import type { OrderType, Side } from '@risk-guardian/core/market';
import {
  judgeOrder,
  volumeForRisk,
  type Order,
  type OrderContext,
  type Verdict,
} from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';

import { parseTyped, type Typed } from '../typed-decimal';

/** The ticket as typed. */
export interface Draft {
  side: Side;
  type: OrderType;
  price: string;
  sl: string;
  tp: string;
  /** Whichever of the two size fields was typed in last; the other is worked out. Null is the smallest size. */
  size: { by: 'lots' | 'risk'; text: string } | null;
}

export const EMPTY_DRAFT: Draft = { side: 'buy', type: 'market', price: '', sl: '', tp: '', size: null };

export interface DraftReading {
  price: Typed;
  sl: Typed;
  tp: Typed;
  volume: Typed;
  /** Null while something is missing or unreadable. */
  order: Order | null;
  verdict: Verdict | null;
}

const NOTHING: Typed = { value: null, problem: null };

function sizedByRisk(text: string, levels: Omit<Order, 'volume'>, context: OrderContext): Typed {
  const percent = parseTyped(text);
  if (!percent.value) return percent;
  const problem = (message: string): Typed => ({ value: null, problem: message });
  if (big(percent.value).gt(100)) return problem(t`Risk cannot be over 100%.`);
  if (!levels.sl) return problem(t`Set a stop-loss to size by risk.`);
  const lots = volumeForRisk(levels, percent.value, context);
  if (lots === null) return problem(t`Sizing by risk needs a live price and a stop on the losing side.`);
  const { minVolume } = context.symbol;
  return lots === '0'
    ? problem(t`Even ${minVolume} lots would risk more than that.`)
    : { value: lots, problem: null };
}

export function readDraft(draft: Draft, context: OrderContext): DraftReading {
  const { side, type, size } = draft;
  const near = context.quote?.bid;
  const price = type === 'market' ? NOTHING : parseTyped(draft.price, { near });
  const sl = parseTyped(draft.sl, { near });
  const tp = parseTyped(draft.tp, { near });
  const levels = { symbol: context.symbol.name, side, type, price: price.value, sl: sl.value, tp: tp.value };
  const volume =
    size?.by === 'risk'
      ? sizedByRisk(size.text, levels, context)
      : parseTyped(size?.text ?? context.symbol.minVolume);

  const isReadable = !price.problem && !sl.problem && !tp.problem && (type === 'market' || price.value);
  const order = isReadable && volume.value ? { ...levels, volume: volume.value } : null;
  return { price, sl, tp, volume, order, verdict: order && judgeOrder(order, context) };
}

/** Why a draft is not an order yet. */
export function whatIsMissing({ type }: Draft, { price, sl, tp, volume }: DraftReading): string {
  if ([price, sl, tp, volume].some(({ problem }) => problem)) return t`Correct the marked field.`;
  return type !== 'market' && !price.value ? t`Enter the entry price.` : t`Enter a volume, or a risk.`;
}

/** The size to offer in place of a refused one, where size is what is wrong. */
export function sizeOnOffer({ reason, maxAllowedVolume }: Verdict): Decimal | null {
  const isTooLarge = reason === 'risk' || reason === 'drawdown';
  return isTooLarge && maxAllowedVolume !== null && big(maxAllowedVolume).gt(0) ? maxAllowedVolume : null;
}

/** Whether any price has been typed, which is what makes a draft worth drawing and keeping. */
export function hasLevels({ type, price, sl, tp }: Draft): boolean {
  return sl !== '' || tp !== '' || (type !== 'market' && price !== '');
}
