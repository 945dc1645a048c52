import { createContext, use } from 'react';
import { useCSSVariable } from 'uniwind';

/** What a colour says. Gains are `success` and losses `danger`. */
export type Tone = 'default' | 'muted' | 'accent' | 'success' | 'warning' | 'danger';

const TOKENS = [
  'foreground',
  'background',
  'surface',
  'separator',
  'border',
  'muted',
  'accent',
  'success',
  'warning',
  'danger',
  'accent-wash',
  'success-wash',
  'warning-wash',
  'danger-wash',
  'accent-foreground',
  'danger-foreground',
  'well',
] as const;
const VARIABLES = TOKENS.map((token) => `--color-${token}`);

/** The root provides it, since a browser works out its styles again each time that a variable is read. */
export const Palette = createContext<ReturnType<typeof usePalette>>([]);

export function usePalette(): readonly (string | number | undefined)[] {
  return useCSSVariable(VARIABLES);
}

/** A token's value, for what takes no class name: SVG, icons, third-party views. */
export function useColor(token: (typeof TOKENS)[number] | Tone): string {
  return String(use(Palette)[TOKENS.indexOf(token === 'default' ? 'foreground' : token)]);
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
  default: 'bg-well',
  muted: 'bg-well',
  accent: 'bg-accent-wash',
  success: 'bg-success-wash',
  warning: 'bg-warning-wash',
  danger: 'bg-danger-wash',
};
