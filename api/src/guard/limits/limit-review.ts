import {
  LIMIT_NAMES,
  type Lockout,
  type NamedLimit,
  linesReached,
  lockoutCauseOf,
  namedLimits,
} from '@risk-guardian/core/limits';
import type { Big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { breachTopic, logFloorBreach } from './breach';
import { causeOfMeeting, excusePayout, levelMetByTrading, settleExcuse, tradingLevel } from './excuses';
import { limitUsedLevels, tellOfLimitUsed, tellOfLinesReached, tellOnceADay } from './limit-alerts';
import { hasLockout, imposeLockout, isCovered, startLockout } from './lockouts';
import { isOnEquity, levelOf } from './thresholds';

const OWN_STOP_REASON = 'Auto-protect stopped trading for today, at your own daily stop.';

function settleExcuses(account: Account, equity: Big): void {
  excusePayout(account);
  const excused = account.state.excuses.thresholds.filter(isOnEquity);
  // Thresholds that are still met go first, so that a lockout shared by two ends only when both are clear.
  const isMet = (name: (typeof excused)[number]): number =>
    Number(levelOf(name, account)?.gte(equity) ?? false);
  for (const name of excused.sort((first, second) => isMet(second) - isMet(first)))
    settleExcuse(account, name, equity);
}

function lockOut(account: Account, { name, line }: NamedLimit, equity: Big): void {
  const causedBy = causeOfMeeting(account, `${name}Line`, equity);
  const cause = lockoutCauseOf(name);
  if (isCovered(account, undefined, ...LIMIT_NAMES) || isCovered(account, causedBy, cause)) return;
  const lockout: Lockout = {
    cause,
    since: account.now(),
    until: account.today.resetsAt,
    ...(causedBy && { causedBy }),
  };
  // An edit that passes both lines is told once, and each line holds its own lockout until it is mended.
  if (causedBy && hasLockout(account, ...LIMIT_NAMES)) return void imposeLockout(account, lockout);
  const met = levelMetByTrading(account, `${name}Line`, equity) ?? line;
  const detail = `Equity is ${account.money(equity)}; the line is ${account.money(met)}.`;
  startLockout(account, lockout, detail, name === 'ownDaily' && !causedBy ? OWN_STOP_REASON : undefined);
}

/** Stops trading until the reset, unless a line has done so already. */
export function lockOutAtLine(account: Account, limit: NamedLimit, equity: Big): void {
  settleExcuses(account, equity);
  // Above the line, positions are being closed for a lockout that is running already.
  if (equity.lte(limit.line)) lockOut(account, limit, equity);
}

function reviewLines(account: Account, broker: BrokerState, equity: Big): void {
  const { state, rules, limits } = account;
  const reached = rules.autoProtect ? linesReached(limits, equity) : [];
  // Equity that merely stays inside the drawdown buffer starts no new lockout each day. While an edit's lockout runs,
  // though, trading can still reach the earlier line.
  const isLeftInBuffer = state.lockouts.isInsideDrawdownBuffer && !hasLockout(account, 'drawdown');
  const due = reached.filter(({ name }) => name !== 'drawdown' || !isLeftInBuffer);
  if (broker.mode === 'trade') for (const limit of due) lockOut(account, limit, equity);
  state.lockouts.setInsideDrawdownBuffer(reached.some(({ name }) => name === 'drawdown'));
}

function reviewFloors(account: Account, broker: BrokerState, equity: Big): void {
  for (const name of LIMIT_NAMES) {
    const floor = levelMetByTrading(account, `${name}Floor`, equity);
    tellOnceADay(
      account,
      broker,
      breachTopic(name),
      floor && (() => logFloorBreach(account, name, floor, equity)),
    );
  }
}

/** Starts the lockouts, and logs the breaches, that this equity calls for. It runs after the closes have gone out. */
export function reviewLimits(account: Account, broker: BrokerState, equity: Big): void {
  settleExcuses(account, equity);
  reviewLines(account, broker, equity);
  tellOfLinesReached(account, broker, equity);
  reviewFloors(account, broker, equity);
  tellOfLimitUsed(account, broker, equity);
}

/** Every level of equity at which `reviewLimits` has something to do. A tick that falls to one wakes the guard. */
export function watchedLevels(account: Account): number[] {
  const earlier = account.state.excuses.thresholds
    .filter(isOnEquity)
    .flatMap((name) => tradingLevel(account, name)?.toNumber() ?? []);
  const present = namedLimits(account.limits).flatMap(({ line, floor }) => [Number(line), Number(floor)]);
  return [...present, ...earlier, ...limitUsedLevels(account)];
}

/** A tick above this wakes the guard too: once equity has been above an excused floor, that floor counts. */
export function recoveryLevel(account: Account): number {
  const excused = LIMIT_NAMES.filter((name) => account.state.excuses.of(`${name}Floor`));
  return Math.min(...excused.map((name) => Number(account.limits[name]?.floor ?? Infinity)));
}
