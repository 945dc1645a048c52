import { isInIdea } from '@risk-guardian/core/caps';
import type { TracedTrade } from '@risk-guardian/core/market';
import { type Instant, big, countWhile } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { noteCappedLoss } from '../limits/cap-review';
import { ideasUnder } from '../orders/ideas';

/**
 * A trade that closed at `at` may have touched a cap unseen, through a gap or in an outage. What began before the last
 * edit is left out, since the edit may have brought the cap to it.
 */
export function lookBackAtCaps(account: Account, trade: TracedTrade, at: Instant): void {
  const { rules, ledger, state, today } = account;
  const editedAt = state.ruleChanges.lastAt;
  const lastLoss = big(trade.closes.at(-1)?.net ?? '0').negated();
  if (at < today.startsAt || trade.openAt <= editedAt || lastLoss.lte(0)) return;
  noteCappedLoss(account, 'floatingLoss', lastLoss);
  if (rules.maxIdeaLoss === null) return;

  const closed = ledger.closedTrades();
  const closedTrades = closed.slice(
    0,
    countWhile(closed, ({ closeAt }) => (closeAt ?? Infinity) <= at),
  );
  const idea = ideasUnder(account, rules, { positions: [], closedTrades, now: at }).find((one) =>
    isInIdea(one, trade),
  );
  if (idea && idea.since > editedAt) noteCappedLoss(account, 'ideaLoss', big(idea.closedLoss));
}
