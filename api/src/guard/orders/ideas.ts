import { ClosedIdeas, type Idea, type IdeaInput, ideasOf } from '@risk-guardian/core/caps';
import type { RuleSet } from '@risk-guardian/core/rules';
import type { Account, BrokerState } from '../account/account';

const closedIdeas = new WeakMap<Account, ClosedIdeas>();

/** Closed trades are looked at only while ideas are capped. */
export function ideasUnder(
  account: Account,
  { maxIdeaLoss, ideaScope: scope }: Pick<RuleSet, 'maxIdeaLoss' | 'ideaScope'>,
  { positions, closedTrades, now }: Pick<IdeaInput, 'positions' | 'closedTrades' | 'now'>,
): Idea[] {
  const { openTrades } = account.ledger;
  if (maxIdeaLoss === null) return ideasOf({ positions, openTrades, closedTrades: [], scope, now });
  const known = closedIdeas.get(account) ?? new ClosedIdeas();
  closedIdeas.set(account, known);
  return ideasOf({ positions, openTrades, closedTrades, scope, now }, known);
}

export function ideasNow(
  account: Account,
  { positions }: Pick<BrokerState, 'positions'>,
  rules = account.rules,
): Idea[] {
  return ideasUnder(account, rules, {
    positions,
    closedTrades: account.ledger.closedTrades(),
    now: account.now(),
  });
}
