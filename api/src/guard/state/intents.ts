import { type PendingOrder, side } from '@risk-guardian/core/market';
import { order, verdict } from '@risk-guardian/core/orders';
import { decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

/** Own orders are remembered until they are judged; this many more cover deals that come late. */
const SPARE_OWN_ORDERS = 20;

const sent = {
  /** The client's id; null for a close that carried none. */
  id: z.string().nullable(),
  sentAt: z.number(),
  /** No reply will come to what an earlier process sent. */
  reply: z
    .enum(['awaited', 'done', 'unknown'])
    .overwrite((reply) => (reply === 'awaited' ? 'unknown' : reply)),
  /** The answer once it has gone through. */
  placed: verdict,
};

const entryIntent = z.object({
  ...sent,
  kind: z.literal('entry'),
  request: z.object(order.shape),
  clientId: z.string(),
  /** The broker's ticket, once known. */
  orderId: z.string().nullable(),
  /** The loss at the stop with commission; null without a stop. */
  costPerLot: decimal.nullable(),
  filled: decimal,
});
export type EntryIntent = Readonly<z.output<typeof entryIntent>>;

const exitIntent = z.object({
  ...sent,
  kind: z.literal('exit'),
  request: z.unknown(),
  positionId: z.string(),
  side,
  /** What the position will hold once this and the exits before it are through. */
  volumeAfter: decimal,
});
export type ExitIntent = Readonly<z.output<typeof exitIntent>>;

/** Something sent to the broker whose result the stream has not shown yet. */
export type Intent = EntryIntent | ExitIntent;

export const intentFields = z.object({
  intents: z.array(z.discriminatedUnion('kind', [entryIntent, exitIntent])).default([]),
  /** Tickets of orders sent through the app. */
  ownOrderIds: z.array(z.string()).default([]),
});

export class IntentState extends StatePart<z.output<typeof intentFields>> {
  get all(): readonly Intent[] {
    return this.stored.intents;
  }

  get entries(): EntryIntent[] {
    return this.all.filter((intent) => intent.kind === 'entry');
  }

  isOwnOrder(orderId: string): boolean {
    return this.stored.ownOrderIds.includes(orderId);
  }

  add(intent: Intent): void {
    this.save({ intents: [...this.all, intent] });
  }

  remove(intent: Intent): void {
    this.save({ intents: this.all.filter((other) => other !== intent) });
  }

  /** In place, since the request that sent it still holds it. */
  update<Kind extends Intent>(intent: Kind, change: Partial<Kind>): void {
    Object.assign(intent, change);
    this.saveLater({});
  }

  claimOrder(intent: EntryIntent, orderId: string, pending: readonly PendingOrder[]): void {
    this.update(intent, { orderId });
    if (this.isOwnOrder(orderId)) return;
    const { ownOrderIds } = this.stored;
    const firstSpare = ownOrderIds.length - SPARE_OWN_ORDERS;
    const isNeeded = (id: string, index: number): boolean =>
      index >= firstSpare || pending.some((working) => working.id === id);
    this.saveLater({ ownOrderIds: [...ownOrderIds.filter(isNeeded), orderId] });
  }
}
