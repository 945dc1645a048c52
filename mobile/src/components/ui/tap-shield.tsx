import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Longer than the gap in a double tap. */
export const DOUBLE_TAP_MS = 400;
/** How far the second tap of two may land from the first. */
const REACH = 32;
/** Android lets a gesture through a view that draws nothing. */
const NEARLY_CLEAR = '#00000001';

export interface Tap {
  /** Tells one control from another. */
  control: object;
  /** Null when the control was worked by a keyboard or a screen reader. */
  spot: { x: number; y: number } | null;
}

interface Shield {
  tap: Tap | null;
  coversAll: boolean;
}

const DOWN: Shield = { tap: null, coversAll: false };
const useShield = create(() => DOWN);

export function shieldTap(tap: Tap): void {
  useShield.setState({ tap });
}

/** For what appears or moves unasked: no tap lands until it can have been seen. */
export function pauseTaps(): void {
  useShield.setState({ coversAll: true });
}

/** A busy phone can deliver the second tap before the shield is drawn. */
export function isSecondTap({ control, spot }: Tap): boolean {
  const first = useShield.getState().tap;
  if (first?.control !== control) return false;
  return !spot || !first.spot || Math.hypot(spot.x - first.spot.x, spot.y - first.spot.y) <= REACH;
}

/** Lies over the whole app, and for a moment takes the taps that were meant for what was there before. */
export function TapShield(): ReactElement | null {
  const shield = useShield();

  // The time runs from when the tap's result is drawn, which on a slow phone is well after the tap.
  useEffect(() => {
    if (shield === DOWN) return;
    const timer = setTimeout(() => useShield.setState(DOWN, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shield]);

  const spot = shield.tap?.spot;
  const patch = spot && { left: spot.x - REACH, top: spot.y - REACH, width: 2 * REACH, height: 2 * REACH };
  const area = shield.coversAll ? StyleSheet.absoluteFill : patch;
  if (!area) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      // A browser would take the second tap as a wish to select text.
      className="select-none"
      style={[{ position: 'absolute', backgroundColor: NEARLY_CLEAR }, area]}
    />
  );
}
