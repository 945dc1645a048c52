import { t } from '@lingui/core/macro';
import {
  applyPatch,
  changedFields,
  keepingSessionHours,
  RULES,
  type RulePatch,
  type RuleSet,
} from '@risk-guardian/core/rules';
import { big, type Decimal } from '@risk-guardian/core/values';
import {
  fieldsBehindPreset,
  isSizeInRange,
  offeredSizes,
  presetFor,
  type AccountView,
  type PresetChoice,
  type Programme,
} from '@risk-guardian/core/wire';

import { formatMoney } from '../format';

/** Firms sell their sizes in this currency. */
const LIST_CURRENCY = 'USD';
/** A live prop account stays about this close to its size: further down it is closed, further up it has paid out. */
const LOWEST_SHARE = '0.88';
const HIGHEST_SHARE = '1.2';

type FitAccount = Pick<AccountView, 'balance' | 'rules' | 'challenge'> & { currency: string };

function fits(size: Decimal, balance: Decimal): boolean {
  return big(size).times(LOWEST_SHARE).lte(balance) && big(size).times(HIGHEST_SHARE).gte(balance);
}

/** The account's likely size: its start balance if the firm sells that, else a size that its balance fits. */
export function suggestedSize(programme: Programme, { balance, rules }: FitAccount): Decimal | undefined {
  if (balance === null) return undefined;
  const offered = offeredSizes(programme);
  const start = rules.startBalance && big(rules.startBalance).decimalPlaces(2).toFixed();
  const known = start ? [start] : [];
  const isRound = (size: Decimal): boolean => big(size).modulo(500).isZero();
  return [...known.filter(isRound), ...offered, ...known].find((size) => fits(size, balance));
}

/** Why the trader should look again before applying this preset. */
export function presetDoubts(choice: PresetChoice, { balance, currency, challenge }: FitAccount): string[] {
  const { firm, programme, size } = choice;
  const doubts: string[] = [];
  const sizeText = formatMoney(size, currency, { whole: true });
  const firmName = firm.name;

  if (balance !== null) {
    const balanceText = formatMoney(balance, currency);
    const { maxDrawdown, phaseTarget } = presetFor(choice).values;
    const floor = big(size).minus(maxDrawdown ?? size);
    const floorText = formatMoney(floor.toFixed(), currency);
    if (floor.gte(balance)) {
      doubts.push(
        t`Your balance, ${balanceText}, is already at or below the ${floorText} floor of a ${sizeText} account, so trading would stop at once.`,
      );
    } else if (big(size).times(HIGHEST_SHARE).lt(balance)) {
      doubts.push(
        t`Your balance, ${balanceText}, is far above ${sizeText}. With the wrong size, the floors will not be your firm’s.`,
      );
    } else if (phaseTarget && !challenge?.isPassed && big(size).plus(phaseTarget).lte(balance)) {
      doubts.push(
        t`Your balance, ${balanceText}, already meets this phase’s target. If that is an earlier phase’s profit, wait until your firm has reset the account.`,
      );
    }
  }
  if (currency !== LIST_CURRENCY) {
    if (firm.hostedAccess) {
      doubts.push(
        t`This account is in ${currency}, and ${firmName} lists its sizes in US dollars. The size is taken as ${sizeText}, with no conversion.`,
      );
    }
  } else if (!isSizeInRange(programme, size)) {
    doubts.push(t`As far as we know, ${firmName} does not sell this programme at ${sizeText}.`);
  }
  return doubts;
}

/** The rules as a preset would leave them. */
export function rulesWithPreset(rules: RuleSet, choice: PresetChoice, kept: RulePatch = {}): RuleSet {
  return applyPatch(rules, keepingSessionHours(rules, { ...presetFor(choice).values, ...kept }));
}

/**
 * What to keep of the trader's own values when a preset is brought up to date: all but those that keep less than the
 * preset does, and those still off.
 */
export function ownValuesToKeep(choice: PresetChoice, rules: RuleSet): RulePatch {
  const behind = fieldsBehindPreset(choice, rules);
  const moveTogether = behind.some((field) => RULES[field].looserWhen === 'dailyLimitGrows');
  const kept = changedFields(rules, applyPatch(rules, presetFor(choice).values)).filter(
    (field) =>
      !behind.includes(field) &&
      rules[field] !== null &&
      !(moveTogether && RULES[field].looserWhen === 'dailyLimitGrows'),
  );
  return Object.fromEntries(kept.map((field) => [field, rules[field]]));
}
