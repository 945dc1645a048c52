import { type Baseline, NO_LIMITS, limitsOf, peaksAt } from '@risk-guardian/core/limits';
import type { RuleSet } from '@risk-guardian/core/rules';
import type { Account } from '../account/account';
import { baselineOf } from '../account/day';
import type { LimitTerms } from '../limits/thresholds';
import type { DayTerms } from './terms';

/** An edit or correction that has passed its checks and changed nothing yet. */
export interface Proposal {
  rules: RuleSet;
  /** The day and the limits that it would give; null until the broker has been read. */
  terms: DayTerms | null;
  /** The labels of what it loosens. */
  loosened: string[];
}

const NO_FIGURES: Baseline = { dayBalance: '0', dayEquity: '0', peaks: peaksAt('0'), peaksSincePayout: null };

/** The limits in force. Until the broker has been read after a restart, the stored day stands in for today. */
export function lastKnownTerms(account: Account): LimitTerms {
  const { rules, state } = account;
  const baseline = account.baseline ?? (state.day.opening && baselineOf(account, state.day.opening));
  return { rules, baseline, limits: baseline ? limitsOf(rules, baseline) : NO_LIMITS };
}

/** As `lastKnownTerms`, but before the broker's first reading a limit that is on still shows as on. */
export function termsAfterEdit(account: Account): LimitTerms {
  const terms = lastKnownTerms(account);
  return terms.baseline ? terms : { ...terms, limits: limitsOf(terms.rules, NO_FIGURES) };
}
