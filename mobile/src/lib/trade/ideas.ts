import type { Idea } from '@risk-guardian/core/caps';
import type { Position } from '@risk-guardian/core/market';

export interface PositionGroup {
  key: string;
  idea: Idea | undefined;
  positions: Position[];
}

/** Positions of one idea together, in the order of each group's first. One in no idea stands alone. */
export function groupByIdea(positions: readonly Position[], ideas: readonly Idea[]): PositionGroup[] {
  const ideaOf = new Map(
    ideas.flatMap((idea) => idea.legs.map(({ positionId }) => [positionId, idea] as const)),
  );
  const groups = new Map<string, PositionGroup>();
  for (const position of positions) {
    const idea = ideaOf.get(position.id);
    const key = idea ? `${idea.side} ${idea.symbol}` : position.id;
    const group = groups.get(key) ?? { key, idea, positions: [] };
    group.positions.push(position);
    groups.set(key, group);
  }
  return [...groups.values()];
}
