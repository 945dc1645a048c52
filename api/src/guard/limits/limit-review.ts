import { LIMIT_NAMES } from '@risk-guardian/core/limits';
import type { Big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { breachTopic, logBreach } from './breach';
import { LIMIT_WORDS, type NamedLimit, linesReached } from './lines';
import { hasLockout, startLockout } from './lockouts';

/** Stops trading until the reset, unless a line has done so already. */
export function lockOutAtLine(account: Account, limit: NamedLimit, equity: Big): void {
  if (hasLockout(account, ...LIMIT_NAMES)) return;
  const lockout = { cause: limit.name, since: account.now(), until: account.today.resetsAt };
  startLockout(
    account,
    lockout,
    `Equity is ${account.money(equity)}; the line is ${account.money(limit.line)}.`,
  );
}

/** Being past a level is told once a day, but not on each idle day of an account that was left there. */
function tellOnceADay(account: Account, broker: BrokerState, topic: string, tell: (() => void) | null): void {
  const { state, ledger, today } = account;
  if (account.wasToldToday(topic)) return;
  if (!tell) return state.notices.forget(topic);
  const isLeftThere =
    state.notices.lastTold(topic) !== undefined &&
    broker.positions.length === 0 &&
    !ledger.dealsSince(today.startsAt).some(({ kind }) => kind === 'trade');
  if (isLeftThere) return;
  account.markToldToday(topic);
  tell();
}

function alertLimitNear(account: Account, { name, floor }: NamedLimit, equity: Big): void {
  const numbers = `Equity is ${account.money(equity)} and the ${LIMIT_WORDS[name]} floor is ${account.money(floor)}.`;
  account.alert(
    'limitNear',
    'You are near a limit',
    `${numbers} With an investor password the guard cannot close anything.`,
  );
}

function reviewLines(account: Account, broker: BrokerState, equity: Big): void {
  const { state, rules, limits } = account;
  const reached = rules.autoProtect ? linesReached(limits, equity) : [];
  // Equity that merely stays inside the drawdown buffer starts no new lockout each day.
  const fresh = reached.find(({ name }) => name === 'dailyLoss' || !state.lockouts.isInsideDrawdownBuffer);
  if (fresh && broker.mode === 'trade') lockOutAtLine(account, fresh, equity);
  for (const name of broker.mode === 'monitor' ? LIMIT_NAMES : []) {
    const limit = reached.find((one) => one.name === name);
    tellOnceADay(
      account,
      broker,
      `limitNear ${name}`,
      limit ? () => alertLimitNear(account, limit, equity) : null,
    );
  }
  state.lockouts.setInsideDrawdownBuffer(reached.some(({ name }) => name === 'drawdown'));
}

function reviewFloors(account: Account, broker: BrokerState, equity: Big): void {
  for (const name of LIMIT_NAMES) {
    const limit = account.limits[name];
    const tell = limit && equity.lte(limit.floor) ? () => logBreach(account, name, limit, equity) : null;
    tellOnceADay(account, broker, breachTopic(name), tell);
  }
}

/** Starts the lockouts, and logs the breaches, that this equity calls for. It runs after the closes have gone out. */
export function reviewLimits(account: Account, broker: BrokerState, equity: Big): void {
  reviewLines(account, broker, equity);
  reviewFloors(account, broker, equity);
}

/** Every level of equity at which `reviewLimits` has something to do. A tick that reaches one wakes the guard. */
export function watchedLevels({ limits }: Account): number[] {
  return Object.values(limits).flatMap((limit) => (limit ? [Number(limit.line), Number(limit.floor)] : []));
}
