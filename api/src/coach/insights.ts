import { type ClosedTrade, PatternFinder, TRADES_FOR_INSIGHTS } from '@risk-guardian/core/coach';
import type { AnswerOf, listInsights } from '@risk-guardian/core/wire';
import type { Database } from '../db/database';
import { closedTrades } from '../db/history';
import type { AccountGuard } from '../guard/account-guard';
import { pacer } from '../time/pacer';

/** Habits change, so insights follow the latest trades. */
const MOST_TRADES_READ = 2000;

export async function insightsOf(db: Database, guard: AccountGuard): Promise<AnswerOf<typeof listInsights>> {
  const { rules, currency } = guard.view();
  const trades: ClosedTrade[] = [];
  for await (const trade of closedTrades(db, guard.account.id)) {
    if (trades.push(trade) === MOST_TRADES_READ) break;
  }
  const finder = new PatternFinder(trades.reverse(), rules);
  const pause = pacer();
  for (const trade of finder.inOrderOfEntry) {
    finder.count(trade);
    await pause();
  }
  return {
    insights: finder.insights(currency ?? ''),
    tradesRead: trades.length,
    tradesNeeded: TRADES_FOR_INSIGHTS,
  };
}
