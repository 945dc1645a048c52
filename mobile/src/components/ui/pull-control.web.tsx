import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';

import { useColor } from './theme';

/** How far the finger must travel. The spinner follows at half its speed. */
const PULL_DISTANCE = 96;
const SPINNER_HEIGHT = 40;

/** react-native-web's own control does nothing. Like that one, this is handed the scroll view as its child. */
export function PullControl({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const color = useColor('accent');
  const start = useRef<{ x: number; y: number }>(null);
  const [pulled, setPulled] = useState(0);

  function begin({ currentTarget, target, touches }: TouchEvent): void {
    const scroller = currentTarget.firstElementChild;
    // React also passes up the touches in a portal, which lies elsewhere on the page.
    const isAtTop = scroller?.scrollTop === 0 && scroller.contains(target as Node);
    start.current = isAtTop && touches[0] ? { x: touches[0].pageX, y: touches[0].pageY } : null;
  }

  function follow({ touches }: TouchEvent): void {
    if (!start.current || !touches[0]) return;
    const down = touches[0].pageY - start.current.y;
    const isSideways = Math.abs(touches[0].pageX - start.current.x) > down;
    setPulled(isSideways ? 0 : Math.min(down / PULL_DISTANCE, 1));
  }

  function release(): void {
    if (pulled === 1 && !refreshing) onRefresh?.();
    setPulled(0);
  }

  const shown = refreshing ? 1 : pulled;
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, position: 'relative' }}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {shown > 0 && (
        <View
          className="pointer-events-none absolute size-10 items-center justify-center self-center rounded-full border border-border bg-surface"
          style={{ top: (shown * PULL_DISTANCE) / 2 - SPINNER_HEIGHT, opacity: shown }}
        >
          <ActivityIndicator
            aria-label={refreshing ? t`Refreshing` : t`Pull to refresh`}
            animating={refreshing}
            hidesWhenStopped={false}
            color={color}
          />
        </View>
      )}
    </div>
  );
}
