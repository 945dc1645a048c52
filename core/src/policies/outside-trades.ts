import { NOTHING, type Policy } from './policy';

/** A position was opened elsewhere at a time when the guard would have refused it. */
export const outsideTrades: Policy = ({ outsidePositions: positions }) => {
  if (positions.length === 0) return NOTHING;
  const why = 'A position was opened outside the app while your rules allowed no new trade.';
  return { actions: [{ type: 'close', reason: 'outsideTrade', why, positions, isAtLine: false }] };
};
