import {
  type Baseline,
  dayStartOf,
  limitsOf,
  trailingPeakOf,
  withDayStart,
  withTrailingPeak,
} from '@risk-guardian/core/limits';
import { isLocked } from '@risk-guardian/core/rules';
import { big } from '@risk-guardian/core/values';
import { type BaselineCorrection, RequestError } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { refreshLimits } from '../account/day';
import { excuseEdit } from '../limits/excuses';
import type { DayOpening } from '../state/day';
import { type Change, changeEvents } from './change-log';
import { effectsOf, requireConfirmation } from './effects';
import { type Proposal, lastKnownTerms } from './proposal';
import type { DayTerms } from './terms';

interface CorrectionProposal extends Proposal {
  terms: DayTerms;
  changes: Change[];
  /** Null where today's start stays. */
  opening: DayOpening | null;
}

/** The opening is stored without the day's deposits and payouts, so it moves by as much as the baseline does. */
function movedOpening({ startsAt, balance, equity }: DayOpening, from: Baseline, to: Baseline): DayOpening {
  return {
    startsAt,
    balance: big(balance).plus(to.dayBalance).minus(from.dayBalance).toFixed(),
    equity: big(equity).plus(to.dayEquity).minus(from.dayEquity).toFixed(),
    isEstimated: false,
  };
}

export function proposeCorrection(
  account: Account,
  { dayStart, peak }: BaselineCorrection,
): CorrectionProposal {
  const { rules, baseline, state, today } = account;
  if (!baseline || state.day.opening?.startsAt !== today.startsAt)
    throw new RequestError('unavailable', 'Today’s figures are not known until the broker has been read.');
  // The firm's figure may count a payout that we have not seen, which would then be taken off twice.
  if (dayStart && !account.isLive)
    throw new RequestError(
      'unavailable',
      'Today’s start can be corrected once the link to your broker is back.',
    );
  const changes = [
    { field: 'dayStart', label: 'Today’s start', from: dayStartOf(rules, baseline), to: dayStart },
    { field: 'peak', label: 'Trailing peak', from: trailingPeakOf(rules, baseline), to: peak },
  ].flatMap(({ to, ...change }) =>
    to === undefined
      ? []
      : [{ ...change, to, fromText: account.money(change.from), toText: account.money(to) }],
  );
  if (changes.length === 0) throw new RequestError('invalid', 'Give dayStart, peak or both.');
  const lowered = changes.filter(({ from, to }) => big(to).lt(from));
  if (lowered.length > 0 && isLocked(rules, account.now())) {
    const message = 'Your rules are locked until the reset, so a correction may only raise a floor.';
    throw new RequestError(
      'rulesLocked',
      message,
      lowered.map(({ field }) => field),
    );
  }

  let next = dayStart ? withDayStart(rules, baseline, dayStart) : baseline;
  if (peak) {
    next = withTrailingPeak(rules, next, peak);
    const least = trailingPeakOf(rules, next);
    if (big(peak).lt(least))
      throw new RequestError(
        'invalid',
        `The peak cannot be under the start balance of ${account.money(least)}.`,
      );
  }
  return {
    rules,
    terms: { rules, baseline: next, limits: limitsOf(rules, next), today },
    loosened: lowered.map(({ label }) => label),
    changes,
    opening: dayStart ? movedOpening(state.day.opening, baseline, next) : null,
  };
}

/** Sets today's start or the trailing peak to what the firm's dashboard shows. */
export function correctBaseline(account: Account, correction: BaselineCorrection): void {
  const { state } = account;
  const proposal = proposeCorrection(account, correction);
  const { terms, changes, loosened, opening } = proposal;
  const effects = effectsOf(account, proposal);
  requireConfirmation(effects, correction.confirmClose);

  const before = lastKnownTerms(account);
  if (opening) state.day.open(opening);
  if (correction.peak) {
    state.peaks.correct(terms.baseline, account.now());
    state.day.confirmPeak();
  }
  for (const event of changeEvents(account, 'correction', changes, loosened, effects))
    account.recorder.saveEvent(event);
  state.ruleChanges.note(account.now(), false);
  refreshLimits(account);
  excuseEdit(account, before, account);
}
