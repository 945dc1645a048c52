import { listAccounts, type AccountView } from '@risk-guardian/core/wire';
import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '@/storage';

import { patchAnswer, useRead } from './hooks';
import { onSessionEnd } from './sign-in-state';

const useChoice = create(
  persist(() => ({ accountId: null as string | null }), { name: 'chosen-account', storage: storeStorage() }),
);

export function selectAccount(accountId: string | null): void {
  useChoice.setState({ accountId });
}

onSessionEnd(() => selectAccount(null));

/** Every account of the user. The socket keeps the selected one live, so the caller is redrawn as prices move. */
export function useAccountList(): UseQueryResult<AccountView[]> {
  return useRead(listAccounts, {}, { select: ({ accounts }) => accounts });
}

/** A part of the selected account, for what need not be drawn again on every price. */
export function useAccountPart<Part>(pick: (account: AccountView) => Part): Part | undefined {
  const chosenId = useChoice((choice) => choice.accountId);
  const select = ({ accounts }: { accounts: AccountView[] }): Part | undefined => {
    const account = accounts.find(({ id }) => id === chosenId) ?? accounts[0];
    return account && pick(account);
  };
  return useRead(listAccounts, {}, { select }).data;
}

/** The selected account, which changes several times a second while prices move. */
export function useAccount(): AccountView | undefined {
  return useAccountPart((account) => account);
}

export function useAccountId(): string | undefined {
  return useAccountPart((account) => account.id);
}

export function patchAccount(accountId: string, change: Partial<AccountView>): void {
  patchAnswer(listAccounts, {}, ({ accounts }) => ({
    accounts: accounts.map((account) => (account.id === accountId ? { ...account, ...change } : account)),
  }));
}

/** How an account is named wherever it is listed. One saved by release 0.2.0 has no name until it is read again. */
export function accountLabel({ name, login }: AccountView): string {
  return name || login;
}

/** Whether the guard has left the account, because the subscription ended. */
export function hasLapsed({ protectionReasons }: AccountView): boolean {
  return protectionReasons.some(({ code }) => code === 'lapsed');
}
