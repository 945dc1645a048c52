import { z } from 'zod';
import { trade } from '../market';
import { decimal } from '../values';
import { accountParams, endpoint, id, pageQuery } from './endpoint';

const NOTE_MAX_LENGTH = 4000;
const TAG_MAX_LENGTH = 32;
const MAX_TAGS = 12;

const journalTrade = trade.extend({
  /** The trading day of its close (of its entry while it is open), by the account's reset clock. */
  date: z.iso.date(),
  note: z.string(),
  tags: z.array(z.string()),
});
export type JournalTrade = z.output<typeof journalTrade>;

/** Totals of the whole day, also where a page holds only part of it. */
const journalDay = z.object({ date: z.iso.date(), net: decimal, trades: z.number() });
export type JournalDay = z.output<typeof journalDay>;

export const tradeNotes = z
  .strictObject({
    note: z.string().max(NOTE_MAX_LENGTH, `must be at most ${NOTE_MAX_LENGTH} characters`),
    tags: z
      .array(
        z
          .string()
          .trim()
          .min(1, 'must not be empty')
          .max(TAG_MAX_LENGTH, `must be at most ${TAG_MAX_LENGTH} characters`)
          .regex(/^\P{Cc}*$/u, 'must be on one line'),
      )
      .max(MAX_TAGS, `must be at most ${MAX_TAGS} tags`),
  })
  .partial();
export type TradeNotes = z.output<typeof tradeNotes>;

const tradeParams = accountParams.extend({ tradeId: id });
const tradeAnswer = z.object({ trade: journalTrade });

export const listTrades = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/trades',
  summary: 'Closed trades, newest first, with the totals of their days',
  access: 'entitled',
  params: accountParams,
  query: pageQuery.extend({ cursor: z.string().min(1).max(256).optional() }),
  response: z.object({
    trades: z.array(journalTrade),
    days: z.array(journalDay),
    nextCursor: z.string().nullable(),
  }),
});

export const getTrade = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/trades/:tradeId',
  summary: 'One trade, with its note and tags',
  access: 'entitled',
  params: tradeParams,
  response: tradeAnswer,
});

export const editTradeNotes = endpoint({
  method: 'PATCH',
  path: '/accounts/:accountId/trades/:tradeId',
  summary: 'Change a trade’s note, its tags or both',
  access: 'entitled',
  params: tradeParams,
  body: tradeNotes,
  response: tradeAnswer,
});
