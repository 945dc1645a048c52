import { remainingUnder, type Limit, type LimitName } from '@risk-guardian/core/limits';
import { big, type Decimal } from '@risk-guardian/core/values';

import type { Tone } from '@/components/ui';

const DANGER_SHARE = 0.25;
const WARNING_SHARE = 0.5;

interface Room {
  left: Decimal;
  /** What is left, and where auto-protect acts, as shares of the limit. */
  share: number;
  lineShare: number;
  tone: Tone;
}

export function roomUnder(name: LimitName, limit: Limit, equity: Decimal): Room {
  const left = remainingUnder(name, limit, big(equity));
  const share = left.div(limit.amount).toNumber();
  const isNear = share <= DANGER_SHARE || big(equity).lte(limit.line);
  return {
    left: left.toFixed(),
    share,
    lineShare: big(limit.line).minus(limit.floor).div(limit.amount).toNumber(),
    tone: isNear ? 'danger' : share <= WARNING_SHARE ? 'warning' : 'success',
  };
}
