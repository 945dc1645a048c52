import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MoveViewport } from './use-viewport';

const SLOP = 8;

/**
 * Drag to pan and pinch to zoom. An upward or downward drag is left to the page. It lies over the drawing and not
 * around it, since a detector sets its gestures up again whenever it is drawn.
 */
export function TouchLayer({ onMove }: { onMove: MoveViewport }): ReactElement {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onChange(({ changeX }) => onMove(changeX, 1));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onMove(0, scaleChange));
    return Gesture.Simultaneous(pan, pinch);
  }, [onMove]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}
