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
  /** Null for a level outside the picture. */
  heightOf: (level: number) => number | null;
}

/** A balance moves in steps, and `isStepped` draws it so. The scale takes in the points and `levels`. */
export function curveShape(
  points: readonly [CurvePoint, ...CurvePoint[]],
  levels: readonly number[],
  { width, height, inset }: Frame,
  isStepped: boolean,
): CurveShape {
  const [first] = points;
  const last = points.at(-1) ?? first;
  const values = [...points.map(({ value }) => value), ...levels];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const round = (position: number): number => Math.round(position * 10) / 10;
  const xOf = (at: number): number => round(((at - first.at) / (last.at - first.at || 1)) * (width - inset));
  const yOf = (value: number): number =>
    round(high === low ? height / 2 : inset + ((high - value) / (high - low)) * (height - 2 * inset));

  const end = { x: width - inset, y: yOf(last.value) };
  const moves = points.map(({ at, value }) =>
    isStepped ? `H${xOf(at)}V${yOf(value)}` : `L${xOf(at)} ${yOf(value)}`,
  );
  const line = `M0 ${yOf(first.value)}${moves.slice(1).join('')}H${end.x}`;
  return {
    line,
    area: `${line}V${height}H0Z`,
    end,
    heightOf: (level) => (level < low || level > high ? null : yOf(level)),
  };
}
