import type { ResetClock } from '@risk-guardian/core/limits';
import { type JournalTrade, MAX_TAGS, RequestError, type TradeNotes } from '@risk-guardian/core/wire';
import type { Database } from '../db/database';
import { journalTrade } from './journal-trades';

/** The first spelling of each tag, whatever its case. */
function distinctTags(tags: readonly string[]): string[] {
  return tags.filter(
    (tag, index) => tags.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
}

export function saveNotes(
  db: Database,
  accountId: string,
  clock: ResetClock,
  tradeId: string,
  edit: TradeNotes,
): Promise<JournalTrade> {
  return db.write(async (queries) => {
    const trade = await journalTrade(queries, accountId, clock, tradeId);
    const note = edit.note ?? trade.note;
    const removed = new Set(edit.removeTags?.map((tag) => tag.toLowerCase()));
    const kept = (edit.tags ?? trade.tags).filter((tag) => !removed.has(tag.toLowerCase()));
    const tags = distinctTags([...kept, ...(edit.addTags ?? [])]);
    if (tags.length > MAX_TAGS)
      throw new RequestError('invalid', `A trade can have ${MAX_TAGS} tags at most.`, ['addTags']);
    const columns = { note, tags: JSON.stringify(tags) };
    await queries
      .insertInto('trade_notes')
      .values({ account_id: accountId, trade_id: tradeId, ...columns })
      .onConflict((conflict) => conflict.columns(['account_id', 'trade_id']).doUpdateSet(columns))
      .execute();
    return { ...trade, note, tags };
  });
}
