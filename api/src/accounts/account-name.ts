import { CATALOGUE, firmById, presetChoiceOf } from '@risk-guardian/core/presets';
import type { Decimal } from '@risk-guardian/core/values';
import type { AccountRow } from './account-row';

type PresetOf = (row: AccountRow) => string | null;

/** As firms write it: 100K for 100,000. */
function sizeText(size: Decimal): string {
  const amount = Number(size);
  return amount % 500 === 0 && amount >= 1000 ? `${amount / 1000}K` : size;
}

/** Null unless the rules come from a preset of the account's firm. */
function presetName({ firm_id: firmId }: AccountRow, presetId: string | null): string | null {
  const choice = presetId === null ? undefined : presetChoiceOf(CATALOGUE, presetId);
  // The templates in the catalogue are no firms, and have no rule on hosted access.
  if (!choice?.firm.hostedAccess || (firmId !== null && firmId !== choice.firm.id)) return null;
  return `${choice.firm.name} ${sizeText(choice.size)} ${choice.phase.name}`;
}

/** The login is added where two of a trader's accounts would otherwise share a name. */
export function nameAmong(row: AccountRow, own: readonly AccountRow[], presetOf: PresetOf): string {
  if (row.name !== null) return row.name;
  const name = presetName(row, presetOf(row));
  if (name === null) return `${firmById(row.firm_id ?? '')?.name ?? row.platform} ${row.login}`;
  const isShared = own.some(
    (other) => other !== row && (other.name ?? presetName(other, presetOf(other))) === name,
  );
  return isShared ? `${name} (${row.login})` : name;
}
