import type { Candle } from '@risk-guardian/core/market';
import { useCallback, useMemo, useState } from 'react';

import { candlesSince, clamp, furthestBack, type Viewport } from '@/lib/chart/geometry';

const USUAL_PITCH = 6;
const NARROWEST_PITCH = 1.5;
const WIDEST_PITCH = 20;

export type MoveViewport = (byPixels: number, zoom: number) => void;

interface Panned {
  viewport: Viewport;
  move: MoveViewport;
  showLatest: () => void;
}

/** Where the last gesture left the view, and the newest candle at that moment. */
type Resting = Viewport & { newestAt: number };

export function useViewport(candles: readonly Candle[], width: number): Panned {
  const [resting, setResting] = useState<Resting>({ pitch: USUAL_PITCH, back: 0, newestAt: 0 });
  const candleCount = candles.length;
  const newestAt = candles.at(-1)?.at ?? 0;
  // A view panned into the past stays on its candles as new ones begin.
  const begun = resting.back > 0 ? candlesSince(candles, resting.newestAt) : 0;
  const back = Math.min(resting.back + begun, furthestBack(candleCount, resting.pitch, width));
  const viewport = useMemo(() => ({ pitch: resting.pitch, back }), [resting.pitch, back]);

  const move = useCallback<MoveViewport>(
    (byPixels, zoom) =>
      setResting((before) => {
        const pitch = clamp(before.pitch * zoom, NARROWEST_PITCH, WIDEST_PITCH);
        const from = before.back + (before.newestAt === newestAt ? 0 : begun);
        const furthest = furthestBack(candleCount, pitch, width);
        return { pitch, back: clamp(from + byPixels / pitch, 0, furthest), newestAt };
      }),
    [candleCount, newestAt, begun, width],
  );

  return {
    viewport,
    move,
    showLatest: () => setResting((before) => ({ ...before, back: 0 })),
  };
}
