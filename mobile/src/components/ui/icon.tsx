import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColor, washTone, type Tone } from './theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Glyph, tone = 'default', size = 20 }: IconProps): ReactElement {
  const color = useColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} />
    </View>
  );
}

/** An icon on a tinted disc, to lead a row or an empty state. */
export function IconDisc({ icon, tone = 'accent', size = 36 }: IconProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${washTone[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
