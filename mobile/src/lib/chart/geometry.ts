import type { Candle } from '@risk-guardian/core/market';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';

// Pixels need no exact decimals, so prices are plain numbers here.

export interface Plot {
  width: number;
  height: number;
}

/** The part of history in view. */
export interface Viewport {
  /** The width of a candle with its gap. */
  pitch: number;
  /** How many candles lie beyond the right edge; 0 follows the newest. */
  back: number;
}

export interface PriceRange {
  low: number;
  high: number;
}

export interface PlacedCandle {
  candle: Candle;
  x: number;
}

const RIGHT_MARGIN = 10;
const TAG_GAP = 2;
/** The newest candles, right of this share of the width, stay in sight. */
const TAG_REACH = 0.8;
const BODY_SHARE = 0.68;
const PADDING_SHARE = 0.1;
/** A line further off than this many times the candles' own range would flatten them, so it is tagged at the edge. */
const LINE_REACH = 1.5;
const FEWEST_TICKS = 20;
const LONGEST_STRETCH_MS = 56 * DAY_MS;
const ROUND_STRETCHES_MS = [
  ...[5, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS),
  ...[1, 2, 7, 14, 28].map((days) => days * DAY_MS),
];

export function clamp(value: number, low: number, high: number): number {
  return Math.min(Math.max(value, low), high);
}

export function furthestBack(count: number, pitch: number, width: number): number {
  return Math.max(0, count - (width - RIGHT_MARGIN) / pitch);
}

export function candlesInView(
  candles: readonly Candle[],
  { pitch, back }: Viewport,
  width: number,
): PlacedCandle[] {
  const edge = candles.length - 1 - back;
  const first = Math.max(0, Math.floor(edge - (width - RIGHT_MARGIN) / pitch));
  const last = Math.floor(edge + RIGHT_MARGIN / pitch);
  return candles
    .slice(first, last + 1)
    .map((candle, index) => ({ candle, x: width - RIGHT_MARGIN - (edge - first - index) * pitch }));
}

export function priceRange(
  inView: readonly PlacedCandle[],
  lines: readonly number[],
  tickSize: number,
): PriceRange {
  const lowest = Math.min(...inView.map(({ candle }) => Number(candle.low)));
  const highest = Math.max(...inView.map(({ candle }) => Number(candle.high)));
  const span = Math.max(highest - lowest, FEWEST_TICKS * tickSize);
  const middle = (lowest + highest) / 2;
  const near = lines.filter((price) => Math.abs(price - middle) <= span * (0.5 + LINE_REACH));
  const low = Math.min(middle - span / 2, ...near);
  const high = Math.max(middle + span / 2, ...near);
  const padding = (high - low) * PADDING_SHARE;
  return { low: low - padding, high: high + padding };
}

export function yOf(price: number, { low, high }: PriceRange, height: number): number {
  return ((high - price) / (high - low)) * height;
}

/** Round prices for the grid, at most `most` of them. */
export function gridPrices({ low, high }: PriceRange, most: number): number[] {
  const rough = (high - low) / most;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((factor) => factor * magnitude > rough) ?? 10) * magnitude;
  const first = Math.ceil(low / step);
  return Array.from({ length: Math.floor(high / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** All rising candles as one SVG path and all falling ones as another, which costs far less than a node each. */
export function candlePaths(
  inView: readonly PlacedCandle[],
  range: PriceRange,
  pitch: number,
  height: number,
): { rising: string; falling: string } {
  const paths = { rising: '', falling: '' };
  const round = (value: number): number => Math.round(value * 10) / 10;
  const bar = (x: number, width: number, from: string, to: string): string => {
    const [one, other] = [yOf(Number(from), range, height), yOf(Number(to), range, height)];
    const length = Math.max(1, Math.abs(one - other));
    return `M${round(x - width / 2)} ${round(Math.min(one, other))}h${width}v${round(length)}h${-width}z`;
  };
  const bodyWidth = round(Math.max(1, pitch * BODY_SHARE));
  for (const { candle, x } of inView) {
    const direction = Number(candle.close) >= Number(candle.open) ? 'rising' : 'falling';
    paths[direction] += bar(x, 1, candle.high, candle.low) + bar(x, bodyWidth, candle.open, candle.close);
  }
  return paths;
}

export interface TagRequest {
  /** Where its line crosses the plot, or would. */
  y: number;
  /** The widths of its wordings, the fullest first. */
  widths: readonly number[];
}

export interface TagPlace {
  x: number;
  centreY: number;
  wording: number;
}

/**
 * Each tag stays on its line. Where an earlier one is in the way it moves right, then takes a shorter wording, and is
 * left out (null) if neither fits.
 */
export function placeTags(tags: readonly TagRequest[], tagHeight: number, plot: Plot): (TagPlace | null)[] {
  const taken: { centreY: number; right: number }[] = [];
  return tags.map(({ y, widths }) => {
    const centreY = clamp(y, tagHeight / 2, plot.height - tagHeight / 2);
    const inTheWay = taken.filter((other) => Math.abs(other.centreY - centreY) < tagHeight);
    const x = Math.max(0, ...inTheWay.map(({ right }) => right + TAG_GAP));
    const width = widths.find((wanted) => x + wanted <= plot.width * TAG_REACH);
    if (width === undefined) return null;
    taken.push({ centreY, right: x + width });
    return { x, centreY, wording: widths.indexOf(width) };
  });
}

/** How many candles have begun since the one at `at`. */
export function candlesSince(candles: readonly Candle[], at: number): number {
  return candles.length - 1 - candles.findLastIndex((candle) => candle.at <= at);
}

/** The candles that get a time under them: the same ones while panning, about `gap` apart. */
export function timeMarks(
  inView: readonly PlacedCandle[],
  lengthMs: number,
  pitch: number,
  gap: number,
): PlacedCandle[] {
  const stretchMs = ROUND_STRETCHES_MS.find((ms) => (ms / lengthMs) * pitch >= gap) ?? LONGEST_STRETCH_MS;
  const marks: PlacedCandle[] = [];
  let previous: number | null = null;
  for (const placed of inView) {
    const stretch = Math.floor(placed.candle.at / stretchMs);
    const isClear = placed.x - (marks.at(-1)?.x ?? -Infinity) >= gap;
    if (previous !== null && stretch !== previous && isClear) marks.push(placed);
    previous = stretch;
  }
  return marks;
}
