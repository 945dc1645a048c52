import { LIMIT_WORDS, linesReached } from '@risk-guardian/core/limits';
import { NEWS_UNKNOWN, POSITION_WITHOUT_STOP, type Warning } from '@risk-guardian/core/orders';
import type { Situation } from '@risk-guardian/core/policies';
import type { ProtectionCode, ProtectionReason } from '@risk-guardian/core/protection';
import type { Account } from './account/account';
import { estimatedFigures } from './account/progress';
import { resetRiskWarnings } from './protect/coming-closes';

function protectionWarnings({ state }: Account, reasons: readonly ProtectionReason[]): Warning[] {
  const messageOf = (code: ProtectionCode): string | undefined =>
    reasons.find((reason) => reason.code === code)?.message;
  const warnings: Warning[] = [];
  const blind = state.protection.isUnprotected && (messageOf('linkDown') ?? messageOf('feedLost'));
  if (blind)
    warnings.push({
      code: 'unprotected',
      message: `${blind} The guard cannot close in time, so watch your positions in MetaTrader.`,
    });
  const stillClosing = messageOf('closeFailing');
  if (stillClosing) warnings.push({ code: 'stillClosing', message: stillClosing });
  if (messageOf('newsUnknown')) warnings.push(NEWS_UNKNOWN);
  return warnings;
}

function estimateWarnings(account: Account): Warning[] {
  const { state, rules } = account;
  const warnings: Warning[] = [];
  if (state.day.opening?.isEstimated && rules.dayStartBasis !== 'balance') {
    const message =
      'Positions were open at the last reset, so today’s start is estimated from the balance. Compare it with your firm’s dashboard.';
    warnings.push({ code: 'dayStartEstimated', message });
  }
  const figures = estimatedFigures(account).map((name) =>
    name === 'peak' ? 'the peak' : 'the start balance',
  );
  if (figures.length > 0) {
    const message = `Your broker’s history does not reach back to the first deposit. Compare ${figures.join(' and ')} with your firm’s dashboard.`;
    warnings.push({ code: 'historyCutShort', message });
  }
  return warnings;
}

export function warningsOf(
  account: Account,
  situation: Situation | null,
  reasons: readonly ProtectionReason[],
): Warning[] {
  const warnings = protectionWarnings(account, reasons);
  if (!situation?.baseline || !situation.equity) return warnings;
  const { positions, orders, limits, equity, canClose } = situation;
  warnings.push(...resetRiskWarnings(situation), ...estimateWarnings(account));
  const [near] = canClose ? [] : linesReached(limits, equity);
  if (near)
    warnings.push({
      code: 'limitNear',
      message: `Equity is near the ${LIMIT_WORDS[near.name]} floor of ${account.money(near.floor)}.`,
    });
  if ([...positions, ...orders].some(({ sl }) => sl === null)) warnings.push(POSITION_WITHOUT_STOP);
  return warnings;
}
