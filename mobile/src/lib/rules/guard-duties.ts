import { plural, t } from '@lingui/core/macro';
import { firstLine, type Limits } from '@risk-guardian/core/limits';
import type { RuleSet } from '@risk-guardian/core/rules';
import { big, percentOf, type Decimal } from '@risk-guardian/core/values';

import { formatMoney } from '../format';
import { ruleMoney } from './describe';

const lines = (sentences: (string | false | null)[]): string[] =>
  sentences.filter((sentence) => typeof sentence === 'string');

/** The trades that the guard sends by itself under these rules, armed or not. */
export function unaskedActions(rules: RuleSet, limits: Limits, currency: string): string[] {
  if (!rules.autoProtect) return [];
  const { maxIdeaLoss, maxFloatingLoss, newsBlackoutMinutes, autoProtectBufferPct } = rules;
  const lessBuffer = (cap: Decimal): string =>
    ruleMoney(big(cap).minus(percentOf(autoProtectBufferPct, cap)).toFixed(), currency);
  const first = firstLine(limits);
  const line = first && formatMoney(first.line, currency);
  const idea = maxIdeaLoss && lessBuffer(maxIdeaLoss);
  const floating = maxFloatingLoss && lessBuffer(maxFloatingLoss);
  return lines([
    line
      ? t`Closes everything if equity falls to its line, today ${line}.`
      : t`Closes everything shortly before a floor.`,
    rules.protectiveStops &&
      t`Gives any position a stop after 30 seconds without one, and tightens stops that risk too much.`,
    idea &&
      (rules.ideaScope === 'symbol'
        ? t`Closes a symbol’s positions once they have lost ${idea} together.`
        : t`Closes a symbol’s buys, or its sells, once they have lost ${idea} together.`),
    floating && t`Closes your losing positions once they are down ${floating} together.`,
    rules.flatBeforeNews &&
      newsBlackoutMinutes !== null &&
      plural(newsBlackoutMinutes + 1, {
        one: 'Closes positions and cancels orders # minute before big news in their currencies.',
        other: 'Closes positions and cancels orders # minutes before big news in their currencies.',
      }),
    rules.flatBeforeBreaks &&
      t`Closes positions and cancels orders 15 minutes before the weekend or a long break.`,
  ]);
}

/** The orders that the firm's rules have the guard refuse, while it is armed. */
export function refusedOrders(rules: RuleSet, currency: string): string[] {
  const { newsBlackoutMinutes, maxOpenLots } = rules;
  const risk = rules.maxOpenRisk && ruleMoney(rules.maxOpenRisk, currency);
  const target = rules.phaseTarget && ruleMoney(rules.phaseTarget, currency);
  const hasLossCap = rules.maxIdeaLoss !== null || rules.maxFloatingLoss !== null;
  return lines([
    hasLossCap
      ? t`Orders without a stop, or too large for the room left or a cap.`
      : t`Orders without a stop, or too large for the room left.`,
    rules.autoProtect && t`All orders until the reset, once equity has reached the line.`,
    risk && t`Orders that take the risk at all your stops over ${risk}.`,
    maxOpenLots &&
      plural(Number(maxOpenLots), {
        one: 'Orders that take you over # lot.',
        other: 'Orders that take you over # lots.',
      }),
    newsBlackoutMinutes !== null &&
      plural(newsBlackoutMinutes, {
        one: 'Orders within # minute of big news in its currencies.',
        other: 'Orders within # minutes of big news in its currencies.',
      }),
    target && t`All orders once you have made ${target} and met the other terms for passing.`,
  ]);
}
