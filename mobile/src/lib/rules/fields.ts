import { t } from '@lingui/core/macro';
import {
  applyPatch,
  ruleConflict,
  rulePatch,
  type ChoiceField,
  type NumberField,
  type NumberUnit,
  type RulePatch,
  type RuleSet,
} from '@risk-guardian/core/rules';
import { percentOf, type Decimal } from '@risk-guardian/core/values';

import { parseTyped } from '../typed-decimal';

type Words = { label: string; description: string };

/** In the order in which they are offered. */
function choiceWords(): { [Field in ChoiceField]: Record<RuleSet[Field], Words> } {
  return {
    dailyLossBasis: {
      amount: { label: t`Amount`, description: t`A sum of money.` },
      percent: { label: t`Percent`, description: t`A share of the account.` },
    },
    dailyPercentOf: {
      startBalance: { label: t`Start balance`, description: t`The same amount every day.` },
      dayStart: { label: t`Day’s start`, description: t`Worked out again at each reset.` },
    },
    dayStartBasis: {
      balance: { label: t`Balance`, description: t`Trades open at the reset are left out.` },
      equity: { label: t`Equity`, description: t`Trades open at the reset are counted in.` },
      higher: { label: t`The higher of the two`, description: t`The strictest.` },
    },
    drawdownType: {
      static: { label: t`Static`, description: t`A fixed floor below the start balance.` },
      trailing: { label: t`Trailing`, description: t`A floor that rises with the account.` },
    },
    trailOn: {
      endOfDayBalance: { label: t`End of day`, description: t`Rises only at the reset, with the balance.` },
      closedBalance: { label: t`Balance`, description: t`Rises as trades close.` },
      equity: { label: t`Equity`, description: t`Rises with open profit too. The strictest.` },
    },
    afterPayout: {
      floorStays: { label: t`The floor stays`, description: t`A payout leaves you that much nearer to it.` },
      floorToStart: {
        label: t`The floor rises to the start balance`,
        description: t`Only the profit left in can be lost.`,
      },
      trailRestarts: {
        label: t`Trailing restarts`,
        description: t`The peak starts again from the balance left.`,
      },
    },
    ideaScope: {
      side: { label: t`A symbol and side`, description: t`Buys and sells are separate ideas.` },
      symbol: { label: t`A symbol`, description: t`Buys and sells count together. The stricter.` },
    },
  };
}

export function choicesFor<Field extends ChoiceField>(field: Field): (Words & { value: RuleSet[Field] })[] {
  return Object.entries<Words>(choiceWords()[field]).map(([value, words]) => ({
    ...words,
    value: value as RuleSet[Field],
  }));
}

export function canBeOff(field: NumberField): boolean {
  return rulePatch.safeParse({ [field]: null }).success;
}

export function unitSuffix(unit: NumberUnit, currency: string): string {
  const suffixes: Record<NumberUnit, string> = {
    money: currency,
    percent: '%',
    ratio: ': 1',
    lots: t`lots`,
    trades: t`a day`,
    days: t`days`,
    minutes: t`min`,
  };
  return suffixes[unit];
}

const PERCENT_SIGN = /\s*[%％٪]\s*$/;
const CURRENCY_SIGN = /[$€£¥]/;

interface TypedRule {
  patch: RulePatch | null;
  problem: string | null;
}

const refused = (problem: string | null): TypedRule => ({ patch: null, problem });

function checked(given: object, rules: RuleSet, balance: Decimal | null): TypedRule {
  const { data: patch, error } = rulePatch.safeParse(given);
  if (patch) {
    const conflict = ruleConflict(rules, applyPatch(rules, patch), balance);
    return conflict ? refused(conflict.message) : { patch, problem: null };
  }
  const [issue] = error.issues;
  if (issue?.code === 'too_big') {
    const most = String(issue.maximum);
    return refused(t`The most you can set is ${most}.`);
  }
  const fault = issue?.message ?? '';
  return refused(issue?.code === 'invalid_type' ? t`Enter a whole number.` : t`It ${fault}.`);
}

/**
 * What was typed for a rule as an edit, held to the server's own checks. Empty text has neither edit nor problem. A sign
 * that was typed outranks the field's unit: "3%" in a money field is never 3 dollars.
 */
export function readRuleNumber(
  field: NumberField,
  unit: NumberUnit,
  text: string,
  { rules, balance }: { rules: RuleSet; balance: Decimal | null },
): TypedRule {
  const [saysPercent, saysMoney] = [PERCENT_SIGN.test(text), CURRENCY_SIGN.test(text)];
  const isDaily = field === 'dailyLossLimit';
  const isShare = saysPercent && unit === 'money';
  if (saysMoney && (saysPercent || (unit !== 'money' && !isDaily)))
    return refused(t`This rule is not an amount of money.`);
  if (saysPercent && unit !== 'percent' && (!isShare || field === 'startBalance'))
    return refused(t`This rule is not a percentage.`);

  const isMoney = saysMoney || (unit === 'money' && !saysPercent);
  const { value, problem } = parseTyped(text.replace(PERCENT_SIGN, ''), {
    isMoney,
    allowZero: field === 'autoProtectBufferPct',
  });
  if (value === null) return refused(problem);
  if (isDaily)
    return checked({ dailyLossLimit: value, dailyLossBasis: isMoney ? 'amount' : 'percent' }, rules, balance);
  if (isShare) {
    if (rules.startBalance === null) return refused(t`Enter an amount: the start balance is not known yet.`);
    return checked(
      { [field]: percentOf(value, rules.startBalance).decimalPlaces(2).toFixed() },
      rules,
      balance,
    );
  }
  const isCount = unit === 'trades' || unit === 'minutes' || unit === 'days';
  return checked({ [field]: isCount ? Number(value) : value }, rules, balance);
}
