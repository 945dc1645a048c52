import { isDeepStrictEqual } from 'node:util';
import { type Limits, limits } from '@risk-guardian/core/limits';
import { type TracedTrade, isSameLevel, side } from '@risk-guardian/core/market';
import { type RuleSet, ruleSet } from '@risk-guardian/core/rules';
import { DAY_MS, type Instant, decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

/** So many are stored by name, which keeps a write small however long the day. What is older counts as judged after a restart. */
const JUDGED_STORED = 50;
/** No rule reaches back further than the longest cooldown or trading day. */
const JUDGED_REMEMBERED_MS = 2 * DAY_MS;
/** Replies may be lost, so any of the last few changes may be the one that the broker shows. */
const APPROVALS_KEPT = 20;

/** A stop, with the price of the pending order that it belongs to. */
const levels = z.object({ sl: decimal.nullable(), price: decimal.optional() });
export type Levels = z.output<typeof levels>;

/** The rules that a trade made elsewhere is sized by. */
const sizeRules = ruleSet.pick({
  requireSL: true,
  riskPerTradePct: true,
  keepBuffer: true,
  autoProtect: true,
  autoProtectBufferPct: true,
  maxOpenRisk: true,
  maxFloatingLoss: true,
  maxIdeaLoss: true,
  ideaScope: true,
  maxOpenLots: true,
});

/** The limits and rules that acts are held to. Most acts share them, so they are stored once. */
const actTerms = z.object({ id: z.number(), limits, rules: sizeRules });
export type ActTerms = Readonly<z.output<typeof actTerms>>;

/** Something done in MetaTrader, waiting out the time that it takes to add a stop. */
const outsideAct = z.object({
  kind: z.enum(['opened', 'widened']),
  /** The trade's first ticket, which an MT4 remainder keeps. */
  ticket: z.string(),
  /** The order that opened or added to it; null for a wider stop. */
  orderId: z.string().nullable(),
  /** By the broker's clock, and when it is judged by ours. */
  at: z.number(),
  dueAt: z.number(),
  /** As it stood last. For an addition to a netted position, only that part. */
  position: z.object({
    symbol: z.string(),
    side,
    volume: decimal,
    openPrice: decimal,
    sl: decimal.nullable(),
  }),
  /** What a netted position held before the addition. */
  heldBefore: z.object({ volume: decimal, openPrice: decimal }).optional(),
  /** The stop before it was widened, and whether the position grew in the same step. */
  widenedFrom: z.object({ sl: decimal, hasGrown: z.boolean() }).optional(),
  /** The account just before the act, which later trades, edits and resets must not change. */
  before: z.object({ equity: decimal, balance: decimal, termsId: z.number() }),
});
export type OutsideAct = Readonly<z.output<typeof outsideAct>>;

export const conductFields = z.object({
  /** The latest entries and closings judged, with their times. */
  lastJudged: z.array(z.tuple([z.string(), z.number()])).default([]),
  /** How release 0.2.0 stored them. The first review moves them over. */
  judged: z.record(z.string(), z.literal(true)).default({}),
  judgedThrough: z.number().default(0),
  /** Ids of trades made elsewhere that are being closed. */
  closingTradeIds: z.array(z.string()).default([]),
  /** By trade, the causes for which it has been a rule break. Each is told once. */
  brokenRules: z.record(z.string(), z.array(z.string())).default({}),
  /** Pending orders of ours, as they were last seen. */
  ownOrdersSeen: z.record(z.string(), levels).default({}),
  /** Changes that passed in the app, and so are not acts made elsewhere when the broker shows them. */
  approvedLevels: z.array(levels.extend({ ticket: z.string() })).default([]),
  /** Pending orders of ours whose risk was raised in MetaTrader. */
  alteredOrderIds: z.array(z.string()).default([]),
  outsideActs: z.array(outsideAct).default([]),
  actTerms: z.array(actTerms).default([]),
});
type Fields = z.output<typeof conductFields>;

export const entryKey = (orderId: string): string => `in:${orderId}`;

export class ConductState extends StatePart<Fields> {
  /** By id, trades with an entry or closing still to judge. A start finds them all again, so they are not stored. */
  readonly unreviewed = new Map<string, TracedTrade>();
  /** All that this process knows to be judged; only the latest are stored. */
  readonly #judged = new Map<string, Instant | true>([
    ...Object.entries(this.stored.judged),
    ...this.stored.lastJudged,
  ]);
  #judgedThrough = this.stored.judgedThrough;
  readonly #unsaved: [key: string, at: Instant][] = [];

  get closingTradeIds(): readonly string[] {
    return this.stored.closingTradeIds;
  }

  get ownOrdersSeen(): Readonly<Record<string, Levels>> {
    return this.stored.ownOrdersSeen;
  }

  get outsideActs(): readonly OutsideAct[] {
    return this.stored.outsideActs;
  }

  isJudged(key: string, at: Instant = Infinity): boolean {
    return at <= this.#judgedThrough || this.#judged.has(key);
  }

  /** Whether 0.2.0 left it without a time. */
  isUndated(key: string): boolean {
    return this.#judged.get(key) === true;
  }

  /** It is stored by the next `saveJudged`. */
  markJudged(key: string, at: Instant): void {
    this.#judged.set(key, at);
    this.#unsaved.push([key, at]);
  }

  saveJudged(now: Instant): void {
    if (this.#unsaved.length === 0) return;
    const added = this.#unsaved.splice(0).sort((first, second) => first[1] - second[1]);
    const all = [...this.stored.lastJudged, ...added];
    const judgedThrough = all
      .slice(0, -JUDGED_STORED)
      .reduce((latest, [, at]) => Math.max(latest, at), this.stored.judgedThrough);
    this.save({ lastJudged: all.slice(-JUDGED_STORED), judgedThrough, judged: {} });
    if (now - this.#judgedThrough > JUDGED_REMEMBERED_MS + DAY_MS)
      this.#forgetThrough(now - JUDGED_REMEMBERED_MS);
  }

  setClosingTradeIds(ids: readonly string[]): void {
    this.save({ closingTradeIds: [...new Set(ids)] });
  }

  /** What the broker shows can be seen again, so it waits for the next write. */
  setOwnOrdersSeen(ownOrdersSeen: Record<string, Levels>): void {
    this.saveLater({ ownOrdersSeen });
  }

  hasBrokenRule(tradeId: string, reason: string): boolean {
    return this.stored.brokenRules[tradeId]?.includes(reason) ?? false;
  }

  /** `stillNeeded` are the trades that may yet be judged again. */
  noteBrokenRule(tradeId: string, reason: string, stillNeeded: ReadonlySet<string>): void {
    const { brokenRules } = this.stored;
    const kept = Object.entries(brokenRules).filter(([id]) => stillNeeded.has(id));
    this.save({
      brokenRules: { ...Object.fromEntries(kept), [tradeId]: [...(brokenRules[tradeId] ?? []), reason] },
    });
  }

  approve(ticket: string, { sl, price }: Levels): void {
    this.save({
      approvedLevels: [...this.stored.approvedLevels, { ticket, sl, price }].slice(-APPROVALS_KEPT),
    });
  }

  isApproved(ticket: string, { sl, price }: Levels): boolean {
    return this.stored.approvedLevels.some(
      (each) => each.ticket === ticket && isSameLevel(each.sl, sl) && isSameLevel(each.price, price),
    );
  }

  /** An approval covers one change: dragging the stop there again later is a new act. */
  spendApproval(ticket: string, { sl }: Levels): void {
    const approvedLevels = this.stored.approvedLevels.filter(
      (each) => each.ticket !== ticket || !isSameLevel(each.sl, sl),
    );
    this.saveLater({ approvedLevels });
  }

  isAltered(orderId: string): boolean {
    return this.stored.alteredOrderIds.includes(orderId);
  }

  /** `stillPending` are the tickets whose note is still needed. */
  noteAltered(orderId: string, stillPending: readonly string[]): void {
    const others = this.stored.alteredOrderIds.filter((id) => id !== orderId && stillPending.includes(id));
    this.save({ alteredOrderIds: [...others, orderId] });
  }

  termsOf({ before }: OutsideAct): ActTerms | undefined {
    return this.stored.actTerms.find(({ id }) => id === before.termsId);
  }

  /** Gives the id for an act that is about to be added. */
  keepTerms(limits: Limits, allRules: RuleSet): number {
    const { actTerms } = this.stored;
    const last = actTerms.at(-1);
    const rules = sizeRules.parse(allRules);
    if (last && isDeepStrictEqual(last, { id: last.id, limits, rules })) return last.id;
    const id = (last?.id ?? 0) + 1;
    this.saveLater({ actTerms: [...actTerms, { id, limits, rules }] });
    return id;
  }

  setOutsideActs(outsideActs: OutsideAct[]): void {
    const inUse = new Set(outsideActs.map(({ before }) => before.termsId));
    this.save({ outsideActs, actTerms: this.stored.actTerms.filter(({ id }) => inUse.has(id)) });
  }

  #forgetThrough(through: Instant): void {
    this.#judgedThrough = through;
    for (const [key, at] of this.#judged) if (at === true || at <= through) this.#judged.delete(key);
  }
}
