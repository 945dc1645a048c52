import { Children, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { hideAmounts } from '@/lib/format';

import { HiddenAmounts } from './amounts';
import { textTone, type Tone } from './theme';

const variants = {
  title: 'text-[30px] leading-[36px] font-bold tracking-tight',
  hero: 'text-[36px] leading-[42px] font-bold tracking-tight tabular-nums',
  figure: 'text-[20px] leading-[26px] font-semibold tabular-nums',
  heading: 'text-[19px] leading-[25px] font-semibold',
  strong: 'text-[16px] leading-[22px] font-semibold',
  body: 'text-[16px] leading-[22px]',
  small: 'text-[14px] leading-[20px]',
  caption: 'text-[13px] leading-[18px]',
  label: 'text-[12px] leading-[16px] font-semibold uppercase tracking-wider',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** Captions and labels are muted unless told otherwise. */
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className, children, ...props }: TextProps): ReactElement {
  const amounts = use(HiddenAmounts);
  const usualTone = variant === 'caption' || variant === 'label' ? 'muted' : 'default';
  const isDisplay = variant === 'title' || variant === 'hero';
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? 1.3 : 2}
      className={twMerge(variants[variant], textTone[tone ?? usualTone], className)}
      {...props}
    >
      {amounts
        ? Children.map(children, (child) => (typeof child === 'string' ? hideAmounts(child, amounts) : child))
        : children}
    </NativeText>
  );
}
