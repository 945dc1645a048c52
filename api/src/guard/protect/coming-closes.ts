import type { Warning } from '@risk-guardian/core/orders';
import { type Situation, resetRiskOf, resetRiskText, symbolsOf } from '@risk-guardian/core/policies';
import { flatWindows } from '@risk-guardian/core/schedule';
import type { NextClose } from '@risk-guardian/core/wire';

function resetRiskNow(situation: Situation): ReturnType<typeof resetRiskOf> {
  const risk = resetRiskOf(situation);
  return risk && situation.equity?.lte(risk.level) ? risk : null;
}

export function resetRiskWarnings(situation: Situation): Warning[] {
  const risk = resetRiskNow(situation);
  return risk ? [{ code: 'resetRisk', message: resetRiskText(situation, risk) }] : [];
}

/** The next time that the guard will close or cancel something by the clock. */
export function nextCloseOf(situation: Situation): NextClose | null {
  const { rules, now, positions, orders } = situation;
  if (!rules.autoProtect || !situation.canClose) return null;
  const symbols = symbolsOf([...positions, ...orders]);
  const byWindow = symbols.flatMap((name): NextClose[] => {
    const symbol = rules.flatBeforeNews || rules.flatBeforeBreaks ? situation.symbol(name) : undefined;
    const windows = symbol ? flatWindows(rules, symbol, situation.news, now) : [];
    return windows.map(({ reason, from }) => ({ reason, at: from, symbols: [name] }));
  });
  const byReset = (resetRiskNow(situation)?.lastChances ?? []).map(({ from }): NextClose => ({
    reason: 'resetRisk',
    at: from,
    symbols,
  }));
  const coming = [...byReset, ...byWindow]
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at - second.at);
  const [next] = coming;
  return next
    ? { ...next, symbols: [...new Set(coming.flatMap((one) => (one.at === next.at ? one.symbols : [])))] }
    : null;
}
