import { dealNet } from '@risk-guardian/core/market';
import { big, sum } from '@risk-guardian/core/values';
import type { GuardView, Receipt } from '@risk-guardian/core/wire';
import type { Queries } from '../../../db/database';
import type { World } from './world';
import type { Range, TrueBooks } from './true-books';

const LINES = ['dailyLoss', 'drawdown', 'ownDaily', 'resetRisk'];

const isWithin = (value: number, { low, high }: Range): boolean => value > low - 0.01 && value < high + 0.01;
const listed = (held: readonly { id: string; volume: string }[]): string =>
  held
    .map(({ id, volume }) => `${id}: ${volume}`)
    .sort()
    .join(', ');

/** Once every fault has passed, what the guard shows and has stored must be the broker's truth. Returns what is not. */
export async function reckon(
  { account }: World,
  books: TrueBooks,
  view: GuardView,
  queries: Queries,
  wasProtectionOff: boolean,
): Promise<string[]> {
  const problems: string[] = [];
  const same = (what: string, ours: unknown, truth: unknown): void => {
    if (ours !== truth) problems.push(`The guard has ${what} ${ours}, but it is ${truth}`);
  };
  const within = (what: string, ours: string | null | undefined, truth: Range): void => {
    if (!isWithin(Number(ours), truth))
      problems.push(`The guard has ${what} ${ours}, outside ${truth.low} to ${truth.high}`);
  };
  const { rules, baseline } = view;
  const { holdings, orders, balance } = account.record;
  same('live', view.isLive, true);
  same('the balance', Number(view.balance), Number(balance));
  same('equity', Number(view.equity), books.equity);
  same('the positions', listed(view.positions), listed(holdings));
  same('the orders', listed(view.orders), listed(orders));
  same('the next reset', view.resetsAt, books.day.resetsAt);
  same('the day’s trades', view.tradesToday, books.entries.size);
  within('the day’s start', view.dayStart, books.dayStart(rules));
  if (rules.drawdownType === 'trailing')
    within('the peak', baseline?.peaks[rules.trailOn], books.peaks[rules.trailOn]);

  const trades = await queries.selectFrom('trades').select(['net', 'close_at']).execute();
  const traded = sum(
    account
      .dealsFrom(0)
      .filter(({ kind }) => kind === 'trade' || kind === 'commission')
      .map(dealNet),
  );
  same('a journal total of', sum(trades.map(({ net }) => big(net))).toFixed(), traded.toFixed());
  same(
    'open trades in the journal:',
    trades.filter((trade) => trade.close_at === null).length,
    holdings.length,
  );

  // Where the oldest must go first, one position cannot be closed without closing others that have no cause.
  const isBehindAnother = (held: (typeof holdings)[number]): boolean =>
    account.record.isFifo && holdings.find(({ symbol }) => symbol === held.symbol) !== held;
  const closings = await queries
    .selectFrom('guard_events')
    .select(['reason', 'detail'])
    .where('kind', '=', 'autoClose')
    .execute();
  for (const { reason, detail } of closings) {
    const { closes, flatAfterMs } = (JSON.parse(detail) as { receipt: Receipt }).receipt;
    const isAnyOpen = closes.some(({ positionId }) =>
      holdings.some((held) => held.id === positionId && (LINES.includes(reason) || !isBehindAnother(held))),
    );
    if (isAnyOpen && (flatAfterMs !== null || !wasProtectionOff))
      problems.push('An auto-close left a position open');
  }
  const trip = view.lockouts.find(({ cause }) => cause === 'dailyLoss' || cause === 'drawdown');
  if (trip && rules.armed && rules.autoProtect && holdings.length + orders.length > 0)
    problems.push(`The account is locked out (${trip.cause}), but not flat`);
  if (view.warnings.some(({ code }) => code === 'stillClosing') && !holdings.some(isBehindAnother))
    problems.push('The guard is still closing');
  const slack = holdings.length + orders.length === 0 && Number(view.equityAtStops) !== Number(balance);
  if (slack) problems.push(`The account is flat, yet risk is held: equity at stops is ${view.equityAtStops}`);
  return problems;
}
