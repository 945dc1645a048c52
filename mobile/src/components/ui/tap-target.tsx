import { useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { shieldTap, isSecondTap, type Tap } from './tap-shield';

interface TapTargetProps extends Omit<PressableProps, 'onPress'> {
  /** An action that returns a promise is not run again until that has settled. */
  onPress: () => unknown;
  /** For a control that is meant to be tapped several times in a row, such as a stepper. */
  repeats?: boolean;
}

function spotOf(event: GestureResponderEvent | undefined): Tap['spot'] {
  const x = event?.nativeEvent.pageX;
  const y = event?.nativeEvent.pageY;
  return x && y ? { x, y } : null;
}

/** What everything tappable is built on: a double tap runs its action once, and reaches nothing else. */
export function TapTarget({ onPress, repeats, ...props }: TapTargetProps): ReactElement {
  const isRunning = useRef(false);

  function press(event?: GestureResponderEvent): void {
    if (repeats) return void onPress();
    const tap = { control: isRunning, spot: spotOf(event) };
    if (isRunning.current || isSecondTap(tap)) return;
    shieldTap(tap);
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    void result.finally(() => {
      isRunning.current = false;
      // A slow answer moves things too, under a finger that has grown impatient.
      shieldTap(tap);
    });
  }

  return <Pressable {...props} onPress={press} />;
}
