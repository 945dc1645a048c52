import { LINE_NAMES, type Limit, type LineName } from '@risk-guardian/core/limits';
import { big, greatest, ZERO, type Decimal } from '@risk-guardian/core/values';
import type { AccountView } from '@risk-guardian/core/wire';

type RoomAccount = Pick<AccountView, 'limits' | 'equity' | 'rules' | 'mode'>;

interface Room {
  amount: Decimal;
  /** The limit that falling equity meets first. */
  limit: Limit & { name: LineName };
  /** True when auto-protect fires at the end of the room; otherwise it ends at a floor. */
  endsAtLine: boolean;
}

export function closesAtLines({ rules, mode }: Pick<AccountView, 'rules' | 'mode'>): boolean {
  return rules.autoProtect && mode === 'trade';
}

export function distanceTo(level: Decimal, equity: Decimal): Decimal {
  return greatest(ZERO, big(equity).minus(level)).toFixed();
}

/** What can be lost before auto-protect fires or, where it will not, before the nearest floor. */
export function leftToLose(account: RoomAccount): Room | null {
  const { limits, equity } = account;
  const endsAtLine = closesAtLines(account);
  const ends = LINE_NAMES.flatMap((name) => {
    const limit = limits[name];
    return limit ? { limit: { name, ...limit }, level: endsAtLine ? limit.line : limit.floor } : [];
  });
  const [first] = ends.sort((one, other) => big(other.level).comparedTo(one.level) ?? 0);
  if (!first || equity === null) return null;
  return { amount: distanceTo(first.level, equity), limit: first.limit, endsAtLine };
}
