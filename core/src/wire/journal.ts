import { z } from 'zod';
import { side, trade } from '../market';
import { decimal, instant } from '../values';
import { accountParams, endpoint, id, pageQuery } from './endpoint';

const NOTE_MAX_LENGTH = 4000;
const TAG_MAX_LENGTH = 32;
export const MAX_TAGS = 12;

/** One closing deal. `date` is the trading day that its net belongs to. */
const journalClose = z.object({
  at: instant,
  date: z.iso.date(),
  volume: decimal,
  price: decimal,
  net: decimal,
});

const journalTrade = trade.extend({
  /** The trading day of its close (of its entry while it is open), by the account's reset clock. */
  date: z.iso.date(),
  /** The part of `net` that belongs to that day, given when a partial close on an earlier one took the rest. */
  dayNet: decimal.optional(),
  /** Oldest first. */
  closes: z.array(journalClose).default([]),
  note: z.string(),
  tags: z.array(z.string()),
});
export type JournalTrade = z.output<typeof journalTrade>;

/** A close of a trade that was still open when the day ended, or is now. */
const partialClose = journalClose.extend({ tradeId: z.string(), symbol: z.string(), side });
export type PartialClose = z.output<typeof partialClose>;

/** Totals of the whole day, also where a page holds only part of it. `net` counts partial closes, and `trades` does not. */
const journalDay = z.object({ date: z.iso.date(), net: decimal, trades: z.number() });
export type JournalDay = z.output<typeof journalDay>;

const tags = z
  .array(
    z
      .string()
      .trim()
      .min(1, 'must not be empty')
      .max(TAG_MAX_LENGTH, `must be at most ${TAG_MAX_LENGTH} characters`)
      .regex(/^\P{Cc}*$/u, 'must be on one line'),
  )
  .max(MAX_TAGS, `must be at most ${MAX_TAGS} tags`);

export const tradeNotes = z
  .strictObject({
    note: z.string().max(NOTE_MAX_LENGTH, `must be at most ${NOTE_MAX_LENGTH} characters`),
    /** Replaces every tag. `addTags` and `removeTags` keep those that another device has saved meanwhile. */
    tags,
    addTags: tags,
    removeTags: tags,
  })
  .partial();
export type TradeNotes = z.output<typeof tradeNotes>;

const tradeParams = accountParams.extend({ tradeId: id });
const tradeAnswer = z.object({ trade: journalTrade });

export const listTrades = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/trades',
  summary: 'Closed trades and partial closes, newest first, with the totals of their days',
  access: 'entitled',
  params: accountParams,
  query: pageQuery.extend({
    cursor: z.string().min(1).max(256).optional(),
    /** Keeps the closed trades that hold every word in their symbol, tags or note, in any case. `days` and `partialCloses` are then empty. */
    search: z.string().trim().max(100).optional(),
  }),
  response: z.object({
    trades: z.array(journalTrade),
    partialCloses: z.array(partialClose).default([]),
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
