import { z } from 'zod';
import { decimal } from '../values';

const grade = z.enum(['A', 'B', 'C', 'D', 'F']);
export type Grade = z.output<typeof grade>;

const conduct = { blocks: z.number(), breaches: z.number(), coolOffs: z.number() };

/** A day with trading since the account was connected, unless it is one of `unwatchedDays`. Other days have no record. */
const dayRecord = z.object({
  date: z.iso.date(),
  clean: z.boolean(),
  /** Today: a broken rule ends the streak at once, and a clean day adds to it at the reset. */
  isOngoing: z.boolean(),
  /** Closed in full that day. */
  trades: z.number(),
  /** Of that day's closes, partial ones too. */
  netPnl: decimal,
  ...conduct,
});
export type DayRecord = z.output<typeof dayRecord>;

const weeklyReport = z.object({
  /** A Monday. */
  weekStart: z.iso.date(),
  isOngoing: z.boolean(),
  score: z.number(),
  grade,
  summary: z.string(),
  tradingDays: z.number(),
  cleanDays: z.number(),
  /** Not among `tradingDays`. */
  unwatchedDays: z.number().default(0),
  ...conduct,
});
export type WeeklyReport = z.output<typeof weeklyReport>;

/** Safe to share: it holds no money, login or address. Its counts are of finished days. */
const certificate = z.object({
  issuedOn: z.iso.date(),
  since: z.iso.date(),
  streak: z.number(),
  bestStreak: z.number(),
  cleanDays: z.number(),
  tradingDays: z.number(),
  /** Of the latest finished week with trading. */
  grade: grade.nullable(),
});
export type Certificate = z.output<typeof certificate>;

export const discipline = z.object({
  /** The current trading day. */
  today: z.iso.date(),
  streak: z.number(),
  bestStreak: z.number(),
  /** Oldest first. */
  days: z.array(dayRecord),
  /** Days on which a trade was held while the guard was not watching, and history shows no break. They count for nothing. */
  unwatchedDays: z.array(z.iso.date()).default([]),
  /** Newest first. */
  reports: z.array(weeklyReport),
  /** Null until a clean day has finished. */
  certificate: certificate.nullable(),
});
export type Discipline = z.output<typeof discipline>;
