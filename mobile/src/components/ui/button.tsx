import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { TapTarget } from './tap-target';
import { Text } from './text';
import { useColor, type Tone } from './theme';

const variants = {
  primary: { ground: 'bg-accent', ink: 'accent-foreground' },
  secondary: { ground: 'bg-default', ink: 'foreground' },
  ghost: { ground: '', ink: 'accent' },
  danger: { ground: 'bg-danger', ink: 'danger-foreground' },
  dangerSoft: { ground: 'bg-danger-wash', ink: 'danger' },
  successSoft: { ground: 'bg-success-wash', ink: 'success' },
} as const;

interface ButtonProps {
  label: ReactNode;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  small?: boolean;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  accessibilityLabel?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon: Glyph,
  small,
  loading = false,
  disabled = false,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { ground, ink } = variants[variant];
  const color = useColor(ink);
  return (
    <TapTarget
      role="button"
      disabled={disabled || loading}
      aria-busy={loading}
      className={twMerge(
        'flex-row items-center justify-center gap-2 rounded-touch py-2 active:opacity-70',
        small ? 'min-h-11 px-3' : 'min-h-12.5 px-4',
        ground,
        (disabled || loading) && 'opacity-50',
        className,
      )}
      {...props}
    >
      {loading ? <ActivityIndicator aria-hidden color={color} /> : Glyph && <Glyph color={color} size={18} />}
      <Text
        variant={small ? 'small' : 'strong'}
        className="shrink text-center font-semibold tabular-nums"
        style={{ color }}
      >
        {label}
      </Text>
    </TapTarget>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read aloud, since the button shows no text. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  /** For a stepper, which is meant to be tapped several times in a row. */
  repeats?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, tone, className, ...props }: IconButtonProps): ReactElement {
  return (
    <TapTarget
      role="button"
      aria-label={label}
      className={twMerge(
        'size-11 items-center justify-center rounded-full bg-well active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} tone={tone} />
    </TapTarget>
  );
}
