import {
  LIMIT_WORDS,
  LINE_NAMES,
  type NamedLimit,
  firstLine,
  linesReached,
  namedLimits,
} from '@risk-guardian/core/limits';
import { SIZE_LIMIT_WORDS } from '@risk-guardian/core/orders';
import { type Big, ZERO, big, greatest, percentOf } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';

/** Highest first. */
const SHARES_TOLD = ['80', '50'] as const;

/** Being past a level is told once a day, but not on each idle day of an account that was left there. */
export function tellOnceADay(
  account: Account,
  broker: BrokerState,
  topic: string,
  tell: (() => void) | null,
): void {
  const { state, ledger, today } = account;
  if (account.wasToldToday(topic)) return;
  if (!tell) return state.notices.forget(topic);
  const isLeftThere =
    state.notices.lastTold(topic) !== undefined &&
    broker.positions.length === 0 &&
    ledger.closedSince(today.startsAt).length === 0;
  if (isLeftThere) return;
  account.markToldToday(topic);
  tell();
}

function limitNearText(account: Account, { name, floor }: NamedLimit): string {
  const level = name === 'ownDaily' ? 'your own daily stop' : `the ${LIMIT_WORDS[name]} floor`;
  return `${level} is ${account.money(floor)}`;
}

/** With an investor password, this is all that the guard can do at a line. */
export function tellOfLinesReached(account: Account, broker: BrokerState, equity: Big): void {
  if (broker.mode !== 'monitor') return;
  const reached = account.rules.autoProtect ? linesReached(account.limits, equity) : [];
  for (const name of LINE_NAMES) {
    const limit = reached.find((one) => one.name === name);
    const tell = (near: NamedLimit): void => {
      const numbers = `Equity is ${account.money(equity)} and ${limitNearText(account, near)}.`;
      const body = `${numbers} With an investor password the guard cannot close anything.`;
      account.alert('limitNear', 'You are near a limit', body);
    };
    tellOnceADay(account, broker, `limitNear ${name}`, limit ? () => tell(limit) : null);
  }
}

/** The limit whose floor falling equity meets first. */
function nearerLimit({ limits }: Account): NamedLimit | undefined {
  return namedLimits(limits).sort((first, second) => Number(second.floor) - Number(first.floor))[0];
}

function equityWhenUsed({ floor, amount }: NamedLimit, share: string): Big {
  return big(floor).plus(big(amount)).minus(percentOf(share, amount));
}

export function limitUsedLevels(account: Account): number[] {
  const limit = nearerLimit(account);
  return limit ? SHARES_TOLD.map((share) => equityWhenUsed(limit, share).toNumber()) : [];
}

function alertLimitUsed(account: Account, limit: NamedLimit, share: string, equity: Big): void {
  const { rules, broker, limits } = account;
  const leftTo = (level: string): string => account.money(greatest(ZERO, equity.minus(level)));
  const first = rules.autoProtect && broker?.mode === 'trade' ? firstLine(limits) : null;
  const left = first
    ? `${leftTo(first.line)} before auto-protect fires`
    : `${leftTo(limit.floor)} of ${account.money(limit.amount)}`;
  const body = `Equity is ${account.money(equity)}, which leaves ${left}.`;
  account.alert('limitUsed', `${share}% of ${SIZE_LIMIT_WORDS[limit.name]} is used`, body);
}

/** One fall past both shares is told once, and one past the line is left to the alert of the line. */
export function tellOfLimitUsed(account: Account, broker: BrokerState, equity: Big): void {
  const limit = nearerLimit(account);
  let isTold = account.rules.autoProtect && linesReached(account.limits, equity).length > 0;
  for (const share of SHARES_TOLD) {
    const used = limit && equity.lte(equityWhenUsed(limit, share)) ? limit : null;
    const tell = (nearer: NamedLimit): void => {
      if (!isTold) alertLimitUsed(account, nearer, share, equity);
      isTold = true;
    };
    tellOnceADay(account, broker, `limitUsed ${share}`, used && (() => tell(used)));
  }
}
