import { big, type Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { formatMoney } from '@/lib/format';

import { Text, type TextProps } from './text';
import type { Tone } from './theme';

function pnlTone(amount: Decimal): Tone {
  const value = big(amount);
  if (value.isZero()) return 'default';
  return value.isPositive() ? 'success' : 'danger';
}

interface MoneyProps extends TextProps {
  amount: Decimal | null;
  currency: string;
  /** A profit or loss: signed and coloured. */
  pnl?: boolean;
}

export function Money({ amount, currency, pnl, className, ...props }: MoneyProps): ReactElement {
  return (
    <Text
      tone={pnl && amount !== null ? pnlTone(amount) : undefined}
      numberOfLines={1}
      adjustsFontSizeToFit
      className={twMerge('tabular-nums', className)}
      {...props}
    >
      {amount === null ? '–' : formatMoney(amount, currency, { signed: pnl })}
    </Text>
  );
}
