import { type PendingOrder, type Position, isSameLevel } from '@risk-guardian/core/market';
import { type Instant, SECOND_MS } from '@risk-guardian/core/values';

const STREAM_LAG_MS = 10 * SECOND_MS;

type Levels = Pick<Position, 'sl' | 'tp'> & Partial<Pick<PendingOrder, 'price'>>;

interface Amendment {
  /** The holding as it was when the change went out. */
  before: Levels;
  after: Levels;
  sentAt: Instant;
}

function isSame(first: Levels, second: Levels): boolean {
  return (['sl', 'tp', 'price'] as const).every((level) => isSameLevel(first[level], second[level]));
}

/** Changes to stops and prices that the stream has not shown yet, so that two at once cannot share the same room. */
export class Amendments {
  #byId: Map<string, Amendment> | null = null;

  /** Returns how to take it back. */
  add(id: string, before: Levels, after: Levels, sentAt: Instant): () => void {
    const byId = (this.#byId ??= new Map());
    const [earlier, amendment] = [byId.get(id), { before, after, sentAt }];
    byId.set(id, amendment);
    return () => {
      if (byId.get(id) !== amendment) return;
      if (earlier) byId.set(id, earlier);
      else byId.delete(id);
    };
  }

  /** The holding as it will be once changes in flight are through. */
  applied<Holding extends Position | PendingOrder>(holding: Holding, now: Instant): Holding {
    const amendment = this.#byId?.get(holding.id);
    if (!amendment) return holding;
    const isPending = now - amendment.sentAt < STREAM_LAG_MS && isSame(amendment.before, holding);
    if (!isPending) this.#byId?.delete(holding.id);
    return isPending ? { ...holding, ...amendment.after } : holding;
  }
}
