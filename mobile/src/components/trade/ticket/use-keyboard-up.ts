import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener: () => void): () => void {
  const events = (['keyboardDidShow', 'keyboardDidHide'] as const).map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => events.forEach((event) => event.remove());
}

/** Never true in a browser. */
export function useKeyboardUp(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
