import type { Candle } from '@risk-guardian/core/market';
import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { candlesSince, clamp, furthestBack, type Viewport } from '@/lib/chart/geometry';

const USUAL_PITCH = 6;
const NARROWEST_PITCH = 1.5;
const WIDEST_PITCH = 20;
const SLOP = 8;

interface Panned {
  viewport: Viewport;
  gesture: ComposedGesture;
  showLatest: () => void;
}

/** Where the last gesture left the view, and the newest candle at that moment. */
type Resting = Viewport & { newestAt: number };

/** Drag to pan and pinch to zoom. An upward or downward drag is left to the page. */
export function useViewport(candles: readonly Candle[], width: number): Panned {
  const [resting, setResting] = useState<Resting>({ pitch: USUAL_PITCH, back: 0, newestAt: 0 });
  const candleCount = candles.length;
  const newestAt = candles.at(-1)?.at ?? 0;
  // A view panned into the past stays on its candles as new ones begin.
  const begun = resting.back > 0 ? candlesSince(candles, resting.newestAt) : 0;
  const back = Math.min(resting.back + begun, furthestBack(candleCount, resting.pitch, width));
  const viewport = useMemo(() => ({ pitch: resting.pitch, back }), [resting.pitch, back]);

  const gesture = useMemo(() => {
    const move = (byPixels: number, zoom: number): void =>
      setResting((before) => {
        const pitch = clamp(before.pitch * zoom, NARROWEST_PITCH, WIDEST_PITCH);
        const from = before.back + (before.newestAt === newestAt ? 0 : begun);
        const furthest = furthestBack(candleCount, pitch, width);
        return { pitch, back: clamp(from + byPixels / pitch, 0, furthest), newestAt };
      });

    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onChange(({ changeX }) => move(changeX, 1));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move(0, scaleChange));
    return Gesture.Simultaneous(pan, pinch);
  }, [candleCount, newestAt, begun, width]);

  return {
    viewport,
    gesture,
    showLatest: () => setResting((before) => ({ ...before, back: 0 })),
  };
}
