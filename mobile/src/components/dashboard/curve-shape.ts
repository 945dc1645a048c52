export interface CurvePoint {
  at: number;
  value: number;
}

interface Frame {
  width: number;
  height: number;
  /** Keeps the stroke and its dot inside. */
  inset: number;
}

export interface CurveShape {
  line: string;
  /** The line, closed along the bottom. */
  area: string;
  end: { x: number; y: number };
  yOf: (level: number) => number;
}

/**
 * The scale takes in the points and `levels`. The line stays level until `rampMs` before each point, since a slope
 * across idle days would show a balance that the account never had.
 */
export function curveShape(
  points: readonly [CurvePoint, ...CurvePoint[]],
  levels: readonly number[],
  { width, height, inset }: Frame,
  rampMs: number,
): CurveShape {
  const [first, ...rest] = points;
  const last = points.at(-1) ?? first;
  const values = [...points.map(({ value }) => value), ...levels];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const round = (position: number): number => Math.round(position * 10) / 10;
  const xOf = (at: number): number => round(((at - first.at) / (last.at - first.at || 1)) * (width - inset));
  const yOf = (value: number): number =>
    round(high === low ? height / 2 : inset + ((high - value) / (high - low)) * (height - 2 * inset));

  const end = { x: width - inset, y: yOf(last.value) };
  const moves = rest.map(({ at, value }, index) => {
    const rampStart = Math.max(at - rampMs, points[index]?.at ?? first.at);
    return `H${xOf(rampStart)}L${xOf(at)} ${yOf(value)}`;
  });
  const line = `M0 ${yOf(first.value)}${moves.join('')}H${end.x}`;
  return { line, area: `${line}V${height}H0Z`, end, yOf };
}
