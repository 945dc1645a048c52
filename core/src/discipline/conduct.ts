/** One day's events that bear on discipline. */
export interface Conduct {
  blocks: number;
  ruleBreaks: number;
  coolOffs: number;
  autoCloses: number;
  limitsBreached: number;
}

const COUNTED_AS = {
  blocked: 'blocks',
  ruleBreak: 'ruleBreaks',
  coolOff: 'coolOffs',
  autoClose: 'autoCloses',
  breach: 'limitsBreached',
} as const satisfies Record<string, keyof Conduct>;

export type ConductKind = keyof typeof COUNTED_AS;
export const CONDUCT_KINDS = Object.keys(COUNTED_AS) as ConductKind[];

export interface ConductEvent {
  kind: ConductKind;
  reason: string;
}

/** Being flat in time is a rule kept, and a trade made elsewhere has already counted as a rule break. */
const BLAMELESS_CLOSES = new Set(['news', 'marketBreak', 'outsideTrade']);

export function conductOf(events: readonly ConductEvent[]): Conduct {
  const conduct = { blocks: 0, ruleBreaks: 0, coolOffs: 0, autoCloses: 0, limitsBreached: 0 };
  for (const { kind, reason } of events) {
    if (kind !== 'autoClose' || !BLAMELESS_CLOSES.has(reason)) conduct[COUNTED_AS[kind]] += 1;
  }
  return conduct;
}

/** An auto-close and the breach that it could not prevent are one bad day, not two. */
export function breachesIn({ ruleBreaks, autoCloses, limitsBreached }: Conduct): number {
  return ruleBreaks + Math.min(1, autoCloses + limitsBreached);
}
