import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { hideAmounts } from '@/lib/format';

/** What `Text` blanks out while amounts are hidden, and null while they are shown. */
export const HiddenAmounts = createContext<RegExp | null>(null);

/** Hides the amounts in a sentence if the trader has asked for that. `Text` does so by itself; this is for SVG. */
export function useAmountHiding(): (text: string) => string {
  const pattern = use(HiddenAmounts);
  return (text) => (pattern ? hideAmounts(text, pattern) : text);
}

/** For amounts that are not the trader's own, such as the price of a plan. */
export function AmountsShown({ children }: { children: ReactNode }): ReactElement {
  return <HiddenAmounts value={null}>{children}</HiddenAmounts>;
}
