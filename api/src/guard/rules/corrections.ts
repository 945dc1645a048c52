import { type Baseline, dayStartOf, limitsOf, withPeak } from '@risk-guardian/core/limits';
import { type RuleSet, isLocked } from '@risk-guardian/core/rules';
import { type Decimal, big, least } from '@risk-guardian/core/values';
import { type BaselineCorrection, RequestError } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { refreshLimits } from '../account/day';
import { askBeforeClosing, noteChange, ruleBreakEvents } from './rule-editor';

function withDayStart(baseline: Baseline, { dayStartBasis }: RuleSet, dayStart: Decimal): Baseline {
  if (dayStartBasis === 'balance') return { ...baseline, dayBalance: dayStart };
  const dayBalance =
    dayStartBasis === 'higher'
      ? least(big(baseline.dayBalance), big(dayStart)).toFixed()
      : baseline.dayBalance;
  return { ...baseline, dayBalance, dayEquity: dayStart };
}

/** Sets today's start or the trailing peak to what the firm's dashboard shows. */
export function correctBaseline(
  account: Account,
  { dayStart, peak, confirmClose }: BaselineCorrection,
): void {
  const { rules, baseline, state, today } = account;
  if (!baseline || !state.day.opening)
    throw new RequestError('unavailable', 'Today’s figures are not known until the broker has been read.');
  let next = dayStart ? withDayStart(baseline, rules, dayStart) : baseline;
  if (peak) next = { ...next, peaks: withPeak(next.peaks, rules.trailOn, peak) };

  const changes = [
    { field: 'dayStart', label: 'Today’s start', from: dayStartOf(rules, baseline), to: dayStart },
    { field: 'peak', label: 'Trailing peak', from: state.peaks.current[rules.trailOn], to: peak },
  ].flatMap(({ to, ...change }) => (to === undefined ? [] : [{ ...change, to }]));
  if (changes.length === 0) throw new RequestError('invalid', 'Give dayStart, peak or both.');
  const lowered = changes.filter(({ from, to }) => big(to).lt(from));
  if (lowered.length > 0 && isLocked(rules, account.now())) {
    const fields = lowered.map(({ field }) => field);
    throw new RequestError(
      'rulesLocked',
      'Your rules are locked until the reset, so a correction may only raise a floor.',
      fields,
    );
  }
  const limits = limitsOf(rules, next);
  askBeforeClosing(account, { rules, baseline: next, limits, today }, confirmClose);

  const shifted = (opening: Decimal, key: 'dayBalance' | 'dayEquity'): Decimal =>
    big(opening).plus(next[key]).minus(baseline[key]).toFixed();
  if (dayStart) {
    const { startsAt, balance, equity } = state.day.opening;
    state.day.open({
      startsAt,
      balance: shifted(balance, 'dayBalance'),
      equity: shifted(equity, 'dayEquity'),
      isEstimated: false,
    });
  }
  if (peak) {
    // History would undo only a correction downwards. Cutting it off for any other could hide a peak not yet seen.
    const since = lowered.some(({ field }) => field === 'peak') ? account.now() : state.peaks.current.since;
    state.peaks.set({ ...withPeak(state.peaks.current, rules.trailOn, peak), since });
    state.day.confirmPeak();
  }
  const message = changes
    .map(({ label, from, to }) => `${label}: ${account.money(from)} → ${account.money(to)}.`)
    .join('\n');
  account.log('ruleChange', 'correction', message, {
    changes: changes.map(({ field, from, to }) => ({ field, from, to })),
  });
  for (const event of ruleBreakEvents(
    account,
    lowered.map(({ label }) => label),
  ))
    account.recorder.saveEvent(event);
  noteChange(account, null);
  refreshLimits(account);
}
