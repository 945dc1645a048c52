import { LIMIT_WORDS, type NamedLimit, firstLine, limitsOf, tomorrowsBaseline } from '../limits';
import { lastTradingMoment, swapDue } from '../market';
import { type Big, type Instant, MINUTE_MS, ZERO, big, greatest, sum } from '../values';
import { endDay } from './end-of-day';
import { NOTHING, type Policy, type Situation, nextAfter, symbolsOf } from './policy';

const CLOSE_BEFORE_MS = 5 * MINUTE_MS;

export interface ResetRisk {
  line: NamedLimit;
  /** The swap that will be charged by the reset, as a cost. */
  swap: Big;
  /** The equity now that would be on `line` then. */
  level: Big;
  /** The last five minutes in which each held symbol trades before the reset. */
  lastChances: { from: Instant; until: Instant }[];
}

function swapCost(situation: Situation): Big {
  const { positions, now, today } = situation;
  const swaps = positions.map((position) => {
    const symbol = situation.symbol(position.symbol);
    return symbol?.swap ? swapDue(position, symbol, situation.tickValue(symbol), now, today.resetsAt) : ZERO;
  });
  return greatest(ZERO, sum(swaps).negated());
}

/** Tomorrow's first line, where the reset sets it from the balance. */
function lineSetByReset({ rules, baseline, balance }: Situation): NamedLimit | null {
  const startsFromEquity = rules.dayStartBasis === 'equity';
  if (!baseline || (startsFromEquity && rules.trailOn !== 'endOfDayBalance')) return null;
  const { drawdown, dailyLoss } = limitsOf(rules, tomorrowsBaseline(baseline, balance));
  return firstLine({ drawdown, dailyLoss: startsFromEquity ? null : dailyLoss });
}

/**
 * A day that starts from the balance can open below its own floor, when a floating loss is carried into it, and swap can
 * take equity there. Null where the reset brings no line nearer than today's.
 */
export function resetRiskOf(situation: Situation): ResetRisk | null {
  const { limits, today } = situation;
  const todays = firstLine(limits);
  if (!todays || situation.positions.length === 0) return null;
  const tomorrows = lineSetByReset(situation);
  // Swap may be booked just before the reset, and then counts against today.
  const line = limits.ownDaily ? firstLine({ ...limits, ownDaily: null }) : todays;
  const higher = tomorrows && line && big(tomorrows.line).gt(line.line) ? tomorrows : line;
  const swap = swapCost(situation);
  if (!higher || swap.plus(higher.line).lte(todays.line)) return null;

  const lastChances = symbolsOf(situation.positions).map((name) => {
    const symbol = situation.symbol(name);
    const until = symbol ? lastTradingMoment(today.resetsAt, symbol) : today.resetsAt;
    return { from: until - CLOSE_BEFORE_MS, until };
  });
  return { line: higher, swap, level: swap.plus(higher.line), lastChances };
}

function swapText({ money }: Situation, { swap }: ResetRisk): string {
  return swap.isZero() ? '' : `, less ${money(swap)} of swap,`;
}

export function resetRiskText(situation: Situation, risk: ResetRisk): string {
  const { money, rules, canClose } = situation;
  const outcome =
    rules.autoProtect && canClose
      ? ' Auto-protect closes your positions in the last five minutes of trading unless it recovers.'
      : '';
  return `At the reset your floor will be ${money(risk.line.floor)}, and equity${swapText(situation, risk)} is at or below ${money(risk.line.line)}.${outcome}`;
}

/** The reset itself would breach the account. */
export const resetRisk: Policy = (situation) => {
  const { now, equity, limits, rules, money, today } = situation;
  const risk = equity && resetRiskOf(situation);
  if (!risk || equity.lte(firstLine(limits)?.line ?? 0)) return NOTHING;
  if (equity.gt(risk.level)) return { askAtEquity: risk.level.toNumber() };

  const { line, lastChances } = risk;
  const isLastChance = lastChances.some(({ from, until }) => from <= now && now < until);
  if (rules.autoProtect && situation.canClose && isLastChance) {
    const why = `Equity of ${money(equity)}${swapText(situation, risk)} reached tomorrow’s auto-protect line of ${money(line.line)}; the ${LIMIT_WORDS[line.name]} floor is ${money(line.floor)}.`;
    return {
      actions: endDay(situation, {
        reason: 'resetRisk',
        why,
        endsDayAt: { ...line, line: risk.level.toFixed() },
      }),
    };
  }
  const [title, body] = ['The reset could breach your account', resetRiskText(situation, risk)];
  return {
    actions: [{ type: 'notify', kind: 'resetRisk', topic: 'resetRisk', until: today.resetsAt, title, body }],
    askAt: nextAfter(
      now,
      lastChances.map(({ from }) => from),
    ),
  };
};
