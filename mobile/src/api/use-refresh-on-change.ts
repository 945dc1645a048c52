import type { Endpoint } from '@risk-guardian/core/wire';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { refresh } from './hooks';

/** Reads these endpoints again when `mark` changes, or, on a screen that is out of sight, once it is back. */
export function useRefreshOnChange(mark: string, ...endpoints: Endpoint[]): void {
  const isFocused = useIsFocused();
  const seen = useRef(mark);
  const readAgain = useEffectEvent(() => void refresh(...endpoints));
  useEffect(() => {
    if (!isFocused || mark === seen.current) return;
    seen.current = mark;
    readAgain();
  }, [isFocused, mark]);
}
