import type { TradeDeal } from './deal';

export interface Lineage {
  /** The trade's first ticket. */
  root: string;
  /** How many times the ticket has been reissued since. */
  depth: number;
}

/** Holds only tickets that were reissued or that replace another. */
export function ticketLineages(deals: readonly TradeDeal[]): Map<string, Lineage> {
  const previous = new Map<string, string>();
  for (const { positionId, previousPositionId } of deals) {
    if (previousPositionId !== null && previousPositionId !== positionId)
      previous.set(positionId, previousPositionId);
  }

  const lineages = new Map<string, Lineage>();
  for (const start of previous.keys()) {
    const path: string[] = [];
    let ticket = start;
    for (let before = previous.get(ticket); before !== undefined; before = previous.get(ticket)) {
      // Each link is followed once, which keeps this linear and ends a loop.
      previous.delete(ticket);
      path.push(ticket);
      ticket = before;
    }
    const { root, depth } = lineages.get(ticket) ?? { root: ticket, depth: 0 };
    path.reverse().forEach((later, index) => lineages.set(later, { root, depth: depth + index + 1 }));
    lineages.set(ticket, { root, depth });
  }
  return lineages;
}
