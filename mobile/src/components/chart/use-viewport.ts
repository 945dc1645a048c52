import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { clamp, furthestBack, type Viewport } from '@/lib/chart/geometry';

const USUAL_PITCH = 6;
const NARROWEST_PITCH = 1.5;
const WIDEST_PITCH = 20;
const SLOP = 8;

interface Panned {
  viewport: Viewport;
  gesture: ComposedGesture;
  showLatest: () => void;
}

/** Drag to pan and pinch to zoom. An upward or downward drag is left to the page. */
export function useViewport(candleCount: number, width: number): Panned {
  const [viewport, setViewport] = useState<Viewport>({ pitch: USUAL_PITCH, back: 0 });

  const gesture = useMemo(() => {
    const move = (byPixels: number, zoom: number): void =>
      setViewport((before) => {
        const pitch = clamp(before.pitch * zoom, NARROWEST_PITCH, WIDEST_PITCH);
        return {
          pitch,
          back: clamp(before.back + byPixels / pitch, 0, furthestBack(candleCount, pitch, width)),
        };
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
  }, [candleCount, width]);

  return {
    viewport,
    gesture,
    showLatest: () => setViewport(({ pitch }) => ({ pitch, back: 0 })),
  };
}
