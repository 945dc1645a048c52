import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { useColor, type Tone } from './theme';

const variants = {
  primary: { base: 'primary', ground: '', ink: 'accent-foreground' },
  secondary: { base: 'tertiary', ground: '', ink: 'foreground' },
  ghost: { base: 'ghost', ground: '', ink: 'accent' },
  danger: { base: 'danger', ground: '', ink: 'danger-foreground' },
  dangerSoft: { base: 'ghost', ground: 'bg-danger-wash', ink: 'danger' },
  successSoft: { base: 'ghost', ground: 'bg-success-wash', ink: 'success' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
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
  const { base, ground, ink } = variants[variant];
  const color = useColor(ink);
  return (
    <HeroButton
      variant={base}
      isDisabled={disabled || loading}
      aria-busy={loading}
      className={twMerge(
        'h-auto rounded-touch py-2',
        small ? 'min-h-11 px-3' : 'min-h-12.5',
        ground,
        className,
      )}
      {...props}
    >
      {loading ? <ActivityIndicator aria-hidden color={color} /> : Glyph && <Glyph color={color} size={18} />}
      <HeroButton.Label
        className={twMerge('shrink text-center font-semibold', small && 'text-sm')}
        style={{ color }}
      >
        {label}
      </HeroButton.Label>
    </HeroButton>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read aloud, since the button shows no text. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, tone, className, ...props }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={twMerge(
        'size-11 items-center justify-center rounded-full bg-fill active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}
