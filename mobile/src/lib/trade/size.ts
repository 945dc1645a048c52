import { t } from '@lingui/core/macro';
import {
  isSizeRefusal,
  judgeOrder,
  volumeForRisk,
  type Order,
  type OrderContext,
  type Verdict,
} from '@risk-guardian/core/orders';
import { big, floorToStep, type Decimal } from '@risk-guardian/core/values';

import { parseTyped, type Typed } from '../typed-decimal';

/** Typed lots stay as they are. A risk and the largest size are worked out again at every price. */
export type Size = { by: 'lots' | 'risk'; text: string } | { by: 'largest' };

export interface SizeReading extends Typed {
  /** What a size that is worked out still needs. It is no fault in what was typed. */
  lack?: string;
}

type Unsized = Omit<Order, 'volume'>;

const lacking = (lack: string): SizeReading => ({ value: null, problem: null, lack });
const faulty = (problem: string): SizeReading => ({ value: null, problem });

function sizeByRisk(text: string, order: Unsized, context: OrderContext): SizeReading {
  const percent = parseTyped(text);
  if (!percent.value) return percent;
  if (big(percent.value).gt(100)) return faulty(t`Risk cannot be over 100%.`);
  if (!order.sl) return lacking(t`Set a stop-loss, and the size follows from your risk.`);
  const lots = volumeForRisk(order, percent.value, context);
  if (lots === null) return lacking(t`Sizing by risk needs a stop on the losing side.`);
  const { minVolume } = context.symbol;
  return lots === '0'
    ? faulty(t`Even ${minVolume} lots would risk more than that.`)
    : { value: lots, problem: null };
}

function largestSize(order: Unsized, context: OrderContext): SizeReading {
  if (!order.sl) return lacking(t`Set a stop-loss, and the largest size follows from it.`);
  const { minVolume, maxVolume, volumeStep } = context.symbol;
  // Asked of the broker's largest order, since on a netting account a small one may only reduce the position.
  const volume = floorToStep(big(maxVolume), volumeStep).toFixed();
  const { maxAllowedVolume, reason, message } = judgeOrder({ ...order, volume }, context);
  if (maxAllowedVolume === null)
    return lacking(reason ? message : t`No rule limits the size. Enter a volume.`);
  // Where no size is allowed, the verdict on the smallest says why.
  return { value: big(maxAllowedVolume).gt(0) ? maxAllowedVolume : minVolume, problem: null };
}

export function readSize(size: Size | null, order: Unsized, context: OrderContext): SizeReading {
  if (size?.by === 'largest') return largestSize(order, context);
  if (size?.by === 'risk') return sizeByRisk(size.text, order, context);
  return parseTyped(size?.text ?? context.symbol.minVolume);
}

/** The size to offer in place of a refused one, where size is what is wrong. */
export function sizeOnOffer({ reason, maxAllowedVolume }: Verdict): Decimal | null {
  return isSizeRefusal(reason) && maxAllowedVolume !== null && big(maxAllowedVolume).gt(0)
    ? maxAllowedVolume
    : null;
}
