import { meetsEveryTerm } from '@risk-guardian/core/progress';
import type { RuleSet } from '@risk-guardian/core/rules';
import type { Instant } from '@risk-guardian/core/values';
import type { Account, BrokerState } from './account';
import { refreshLimits } from './day';
import { hasCurrentDays } from './past-days';
import { challengeNow, phaseProfit, recentFrom } from './progress';

function termsOf({ startBalance, phaseTarget, minTradingDays, minDayProfit, bestDayPct }: RuleSet): string {
  return JSON.stringify([startBalance, phaseTarget, minTradingDays, minDayProfit, bestDayPct]);
}

/** Preset ids read `firm:programme:phase:size`, and phases `phase-1`, `phase-2` and so on, then `funded`. */
function phaseNumberOf(presetId: string | null): number {
  const phase = presetId?.split(':')[2];
  return phase === 'funded' ? Infinity : Number(phase?.replace('phase-', '') ?? NaN);
}

/** Whether these rules go on from a passed phase to a later one, which starts the peaks and the count again. */
export function opensNewPhase({ state }: Account, { presetId }: RuleSet): boolean {
  const { pass } = state.passing;
  return pass !== null && phaseNumberOf(presetId) > phaseNumberOf(pass.presetId);
}

function openPhase(account: Account, { balance }: BrokerState, at: Instant): void {
  account.state.peaks.openPhase(balance, at);
  refreshLimits(account);
}

/** Going on from a passed phase on the same login starts the count again. Any other change of terms is judged afresh. */
function followTerms(account: Account, broker: BrokerState, now: Instant): void {
  const { rules, state, ledger } = account;
  const { pass } = state.passing;
  if (!pass) return;
  if (opensNewPhase(account, rules)) {
    const phaseStartedAt = Math.max(account.brokerTime(now), ledger.latestDeal?.at ?? 0);
    state.archive.amendHistory({ days: [], phaseStartedAt });
    state.passing.forget();
    openPhase(account, broker, phaseStartedAt);
  } else if (pass.terms !== termsOf(rules)) state.passing.withdraw();
}

/** A firm that keeps the login sets its balance back before the first trade of the new phase. That is no payout. */
function followOpeningBalance(account: Account, broker: BrokerState): void {
  const { state, ledger } = account;
  const { history } = state.archive;
  if (!history || history.phaseStartedAt === null || broker.positions.length > 0) return;
  const transfer = ledger.transfersSince(state.peaks.phaseOpenedAt).at(-1);
  const hasTraded = history.days.length > 0 || ledger.countEntries(recentFrom(account, history)) > 0;
  if (!transfer || hasTraded || state.peaks.current.closedBalance === broker.balance) return;
  openPhase(account, broker, transfer.at);
}

/** Follows the account from phase to phase. It runs before anything is judged, since it can move a floor. */
export function followPhase(account: Account, broker: BrokerState, now: Instant): void {
  followTerms(account, broker, now);
  followOpeningBalance(account, broker);
}

/** Tells the trader, once, when the account is flat with every term of the phase met. */
export function reviewPassing(account: Account, broker: BrokerState): void {
  const { rules, state } = account;
  if (rules.phaseTarget === null || state.passing.pass || broker.positions.length > 0) return;
  if (!broker.unexplained.isZero() || !hasCurrentDays(account)) return;
  const challenge = phaseProfit(account)?.gte(rules.phaseTarget) ? challengeNow(account) : null;
  if (!challenge || !meetsEveryTerm(challenge)) return state.passing.forget();

  const { isTold } = state.passing;
  state.passing.notePass({ presetId: rules.presetId, terms: termsOf(rules) });
  if (isTold) return;
  const numbers = `Closed profit is ${account.money(challenge.profit)}, against a target of ${account.money(challenge.target)}.`;
  const refusal = rules.armed
    ? ' New orders are refused until you pick the next phase or switch the target off.'
    : ' The guard is disarmed, so it will not stop you trading it away.';
  const pending = broker.orders.length > 0 ? ' A pending order could still fill and undo it: cancel it.' : '';
  account.alert(
    'passed',
    'You have met this phase’s terms',
    `${numbers} Your firm decides who has passed.${refusal}${pending}`,
  );
}
