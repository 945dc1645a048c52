import { useCSSVariable } from 'uniwind';

/** What a colour says. Gains are `success` and losses `danger`. */
export type Tone = 'default' | 'muted' | 'accent' | 'success' | 'warning' | 'danger';

type ColorToken =
  | Exclude<Tone, 'default'>
  | 'foreground'
  | 'background'
  | 'surface'
  | 'separator'
  | 'border'
  | 'fill'
  | `${Exclude<Tone, 'default' | 'muted'>}-wash`
  | 'accent-foreground'
  | 'danger-foreground';

/** A token's value, for what takes no class name: SVG, icons, third-party views. */
export function useColor(token: ColorToken | Tone): string {
  return String(useCSSVariable(`--color-${token === 'default' ? 'foreground' : token}`));
}

export const textTone: Record<Tone, string> = {
  default: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export const washTone: Record<Tone, string> = {
  default: 'bg-fill',
  muted: 'bg-fill',
  accent: 'bg-accent-wash',
  success: 'bg-success-wash',
  warning: 'bg-warning-wash',
  danger: 'bg-danger-wash',
};
