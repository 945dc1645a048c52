import { z } from 'zod';
import { decimal } from '../values';

const grade = z.enum(['A', 'B', 'C', 'D', 'F']);
export type Grade = z.output<typeof grade>;

const conduct = { blocks: z.number(), breaches: z.number(), coolOffs: z.number() };

/** A day with trading since the account was connected. Other days have no record. */
const dayRecord = z.object({
  date: z.iso.date(),
  clean: z.boolean(),
  /** Today: a broken rule ends the streak at once, and a clean day adds to it at the reset. */
  isOngoing: z.boolean(),
  /** Closed that day. */
  trades: z.number(),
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
  /** Newest first. */
  reports: z.array(weeklyReport),
  /** Null until a clean day has finished. */
  certificate: certificate.nullable(),
});
export type Discipline = z.output<typeof discipline>;
