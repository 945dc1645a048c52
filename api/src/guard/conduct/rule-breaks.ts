import { hasCap } from '@risk-guardian/core/caps';
import type { Refusal } from '@risk-guardian/core/orders';
import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { Account } from '../account/account';

/** MT4 stamps deals to the second, and no two clocks agree. */
const CLOCK_SLACK_MS = 2 * SECOND_MS;

/** Our clock's reading at a broker's stamp, and never later than now. */
export function ourTime(account: Account, stamp: Instant): Instant {
  return Math.min(stamp + account.clock.leadMs, account.now());
}

/** Whether something done elsewhere at `at` is held to rules that have been in force since `inForceSince`. */
export function isJudgedSince(account: Account, at: Instant, inForceSince: Instant): boolean {
  const { rules, today } = account;
  return rules.armed && at >= today.startsAt && at >= account.brokerTime(inForceSince) - CLOCK_SLACK_MS;
}

export function hasSizeRule({ rules, limits }: Account): boolean {
  return (
    rules.requireSL || rules.riskPerTradePct !== null || hasCap(rules) || Object.values(limits).some(Boolean)
  );
}

export function reportRuleBreak(
  account: Account,
  what: string,
  refusal: Refusal,
  remedy: string | null,
): void {
  const why = refusal.message.endsWith('.') ? refusal.message : `${refusal.message}.`;
  const message = [what, why, remedy].filter(Boolean).join(' ');
  account.log('ruleBreak', refusal.reason, message);
  account.alert('ruleBreak', 'A trade broke your rules', message, refusal.lockout?.cause ?? refusal.reason);
}
