import type { AccountView } from '@risk-guardian/core/wire';
import { router } from 'expo-router';

/** Opens the presets of the account's own firm, or the list of firms if that is not known. */
export function openPresets({ firm }: Pick<AccountView, 'firm'>, firmId = firm?.id): void {
  router.push(firmId ? { pathname: '/rules/presets/[firmId]', params: { firmId } } : '/rules/presets');
}
