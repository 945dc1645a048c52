import { dayStartOf, LINE_NAMES, limitsOf, lockoutsMet, type Baseline } from '@risk-guardian/core/limits';
import type { RuleSet } from '@risk-guardian/core/rules';
import { big, greatest, ZERO } from '@risk-guardian/core/values';
import type { AccountView, DayStanding, EditEffects } from '@risk-guardian/core/wire';

/**
 * What an edit would do, by the figures on the phone: for typing, and for when the server cannot be asked. It knows
 * nothing of a new clock, of stops, or of closes other than at a line.
 */
export function estimateEffects(
  account: AccountView,
  rules: RuleSet,
  baseline = account.baseline,
): EditEffects {
  const { equity, tradesToday, closedToday, resetsAt, isLive, mode, lockouts } = account;
  const nothing = { endsLockouts: [], cancels: 0, stops: [], dropsCorrection: false, isRuleBreak: false };
  if (!baseline || !account.baseline || equity === null)
    return { rules, figures: null, startsLockouts: [], closes: [], ...nothing };

  const standing = (under: RuleSet, from: Baseline): DayStanding => ({
    limits: limitsOf(under, from),
    dailyUsed: greatest(ZERO, big(dayStartOf(under, from)).minus(equity)).toFixed(),
    tradesToday,
    resetsAt,
  });
  const [before, after] = [standing(account.rules, account.baseline), standing(rules, baseline)];
  const day = { equity, tradesToday, closedToday: closedToday ?? '0', canClose: mode === 'trade' };
  const already = [...lockoutsMet(account.rules, before.limits, day), ...lockouts.map(({ cause }) => cause)];
  const startsLockouts = lockoutsMet(rules, after.limits, day).filter((cause) => !already.includes(cause));
  const reachesLine = startsLockouts.some((cause) => cause === 'dailyLoss' || cause === 'drawdown');
  const closes = reachesLine ? account.positions : [];
  return { rules, figures: { equity, isLive, before, after }, startsLockouts, closes, ...nothing };
}

function floorMoves({ figures }: EditEffects): ('raisesFloor' | 'lowersFloor')[] {
  return LINE_NAMES.flatMap((name) => {
    const [was, is] = [figures?.before.limits[name]?.floor, figures?.after.limits[name]?.floor];
    if (was === is) return [];
    return was !== undefined && (is === undefined || big(is).lt(was)) ? 'lowersFloor' : 'raisesFloor';
  });
}

/** Each thing about an edit that the trader must have agreed to, under a name that stays the same as prices move. */
export function consentsNeeded(effects: EditEffects, isOnScreen: boolean): string[] {
  const { figures, startsLockouts, closes, stops, cancels, dropsCorrection, isRuleBreak } = effects;
  const moves = floorMoves(effects);
  const needs = {
    lowersFloor: moves.includes('lowersFloor'),
    forgetsLoss: figures !== null && big(figures.after.dailyUsed).lt(figures.before.dailyUsed),
    cancels: cancels > 0,
    dropsCorrection,
    isRuleBreak,
    // These need only have been seen.
    raisesFloor: !isOnScreen && moves.includes('raisesFloor'),
    movesReset: !isOnScreen && figures?.before.resetsAt !== figures?.after.resetsAt,
  };
  return [
    ...Object.entries(needs).flatMap(([name, isNeeded]) => (isNeeded ? [name] : [])),
    ...startsLockouts,
    ...closes.map(({ id }) => `close ${id}`),
    ...stops.map(({ id }) => `stop ${id}`),
  ];
}

export function sendsTrades({ closes, stops }: EditEffects): boolean {
  return closes.length + stops.length > 0;
}
