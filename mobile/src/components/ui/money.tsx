import { big, type Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { formatMoney } from '@/lib/format';

import { Text, type TextProps } from './text';
import type { Tone } from './theme';

function pnlTone(amount: Decimal): Tone {
  const value = big(amount);
  if (value.isZero()) return 'default';
  return value.isPositive() ? 'success' : 'danger';
}

/** A phone shrinks an amount to its place. A browser would cut it off, so there a long one is set smaller and may wrap. */
const FITS_ITSELF = Platform.OS !== 'web';
const LONG_AMOUNT = 13;
const SMALLER: Partial<Record<NonNullable<TextProps['variant']>, string>> = {
  hero: 'text-[26px] leading-[42px]',
  figure: 'text-[16px] leading-[26px]',
};

interface MoneyProps extends TextProps {
  amount: Decimal | null;
  currency: string;
  /** A profit or loss: signed and coloured. */
  pnl?: boolean;
}

export function Money({ amount, currency, pnl, className, ...props }: MoneyProps): ReactElement {
  const text = amount === null ? '–' : formatMoney(amount, currency, { signed: pnl });
  const size = !FITS_ITSELF && text.length >= LONG_AMOUNT && props.variant && SMALLER[props.variant];
  return (
    <Text
      tone={pnl && amount !== null ? pnlTone(amount) : undefined}
      numberOfLines={FITS_ITSELF ? 1 : undefined}
      adjustsFontSizeToFit
      className={twMerge('tabular-nums', size, className)}
      {...props}
    >
      {text}
    </Text>
  );
}
