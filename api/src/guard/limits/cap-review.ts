import type { Big } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { type LossCap, breachTopic, logCapBreach } from './breach';
import { levelMetByTrading, settleExcuse } from './excuses';

const CAP_RULES = { ideaLoss: 'maxIdeaLoss', floatingLoss: 'maxFloatingLoss' } as const;

/** Logs a breach, once a day, if trading has brought this loss to its cap. */
export function noteCappedLoss(account: Account, name: LossCap, loss: Big): void {
  const cap = levelMetByTrading(account, CAP_RULES[name], loss);
  if (!cap || account.wasToldToday(breachTopic(name))) return;
  account.markToldToday(breachTopic(name));
  logCapBreach(account, name, cap, loss);
}

/** `losses` are the largest that each cap holds now. */
export function reviewCaps(account: Account, losses: Record<LossCap, Big>): void {
  for (const name of ['ideaLoss', 'floatingLoss'] as const) {
    settleExcuse(account, CAP_RULES[name], losses[name]);
    noteCappedLoss(account, name, losses[name]);
  }
}
