import { t } from '@lingui/core/macro';
import { applyPatch, changedFields, type RuleField } from '@risk-guardian/core/rules';
import { big, type Decimal } from '@risk-guardian/core/values';
import {
  isSizeInRange,
  offeredSizes,
  presetFor,
  type AccountView,
  type Preset,
  type PresetChoice,
  type Programme,
} from '@risk-guardian/core/wire';

import { formatMoney } from '../format';
import { ruleValue } from './describe';

/** Firms sell their sizes in this currency. */
const LIST_CURRENCY = 'USD';
/** A live prop account stays about this close to its size: further down it is closed, further up it has paid out. */
const LOWEST_SHARE = '0.88';
const HIGHEST_SHARE = '1.2';

type FitAccount = Pick<AccountView, 'balance' | 'rules'> & { currency: string };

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
export function presetDoubts(choice: PresetChoice, { balance, currency }: FitAccount): string[] {
  const { firm, programme, size } = choice;
  const doubts: string[] = [];
  const sizeText = formatMoney(size, currency, { whole: true });
  const firmName = firm.name;

  if (balance !== null) {
    const balanceText = formatMoney(balance, currency);
    const floor = big(size).minus(presetFor(choice).values.maxDrawdown ?? size);
    const floorText = formatMoney(floor.toFixed(), currency);
    if (floor.gte(balance)) {
      doubts.push(
        t`Your balance, ${balanceText}, is already at or below the ${floorText} floor of a ${sizeText} account, so trading would stop at once.`,
      );
    } else if (big(size).times(HIGHEST_SHARE).lt(balance)) {
      doubts.push(
        t`Your balance, ${balanceText}, is far above ${sizeText}. With the wrong size, the floors will not be your firm’s.`,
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

interface RuleChange {
  field: RuleField;
  from: string;
  to: string;
}

export function presetChanges({ values }: Preset, { rules, currency }: FitAccount): RuleChange[] {
  const after = applyPatch(rules, values);
  // A change of unit shows in the limit's own line.
  const fields = changedFields(rules, after).map((field) =>
    field === 'dailyLossBasis' ? 'dailyLossLimit' : field,
  );
  return [...new Set(fields)]
    .map((field) => ({
      field,
      from: ruleValue(field, rules, currency),
      to: ruleValue(field, after, currency),
    }))
    .filter(({ from, to }) => from !== to);
}
