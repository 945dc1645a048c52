import type { ReactElement } from 'react';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { formatCountdown } from '@/lib/format';
import { serverNow, useServerNow } from '@/lib/server-clock';

import { Text, type TextProps } from './text';
import { useColor, type Tone } from './theme';

/** The time left until an instant on the server's clock, as text. */
export function Countdown({ until, className, ...props }: TextProps & { until: number }): ReactElement {
  const now = useServerNow();
  return (
    <Text role="timer" className={twMerge('tabular-nums', className)} {...props}>
      {formatCountdown(until - now)}
    </Text>
  );
}

interface CountdownRingProps {
  until: number;
  /** When the wait began. Without it the ring starts full. */
  since?: number;
  tone?: Tone;
  size?: number;
}

/** A ring that empties as the wait runs out, with the time left inside. */
export function CountdownRing({
  until,
  since,
  tone = 'warning',
  size = 72,
}: CountdownRingProps): ReactElement {
  const color = useColor(tone) as ColorHex;
  const trail = useColor('separator') as ColorHex;
  // The ring keeps its own time, so it is set again each minute in case the phone slept.
  const minute = Math.floor(useServerNow() / 60_000);
  const leftSeconds = Math.max(0, (until - serverNow()) / 1000);
  const wholeSeconds = Math.max(1, leftSeconds, since === undefined ? 0 : (until - since) / 1000);
  return (
    <View style={{ width: size, height: size }}>
      <CountdownCircleTimer
        key={`${until}:${minute}`}
        isPlaying
        duration={wholeSeconds}
        initialRemainingTime={leftSeconds}
        updateInterval={1}
        colors={color}
        trailColor={trail}
        size={size}
        strokeWidth={5}
      >
        {() => (
          <Countdown
            until={until}
            variant={size > 100 ? 'figure' : 'caption'}
            tone="default"
            className="font-semibold"
          />
        )}
      </CountdownCircleTimer>
    </View>
  );
}
