import { t } from '@lingui/core/macro';
import { listAccounts } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { accountLabel, refresh, selectAccount, useAccountId, useAccountList, useAccountPart } from '@/api';
import { Button, Icon, ChoiceSheet, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';

import { describeStatus } from './account-status';

/** Names the selected account, and opens the list of the others. */
export function AccountSwitcher(): ReactElement | null {
  const [open, setOpen] = useState(false);
  const accounts = useAccountList({ subscribed: open }).data ?? [];
  const id = useAccountId();
  const name = useAccountPart(accountLabel);
  const login = useAccountPart((account) => account.login);
  if (name === undefined) return null;

  const options = accounts.map((account) => {
    const { platform, status, equity, currency } = account;
    const worth = equity !== null && currency !== null ? [formatMoney(equity, currency)] : [];
    return {
      value: account.id,
      label: accountLabel(account),
      description: [platform, describeStatus(status).label, ...worth].join(' · '),
    };
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label={t`Switch account, now ${name}`}
        onPress={() => {
          setOpen(true);
          void refresh(listAccounts);
        }}
        className="min-h-11 shrink flex-row items-center gap-1 rounded-full bg-well pr-2.5 pl-3.5 active:opacity-60"
      >
        <Text variant="small" numberOfLines={1} className="shrink font-semibold tabular-nums">
          {login}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={16} />
      </Pressable>
      <ChoiceSheet
        title={t`Accounts`}
        open={open}
        onClose={() => setOpen(false)}
        options={options}
        value={id}
        onChange={selectAccount}
        footer={
          <Button
            label={t`Connect another account`}
            variant="secondary"
            icon={Plus}
            onPress={() => {
              setOpen(false);
              router.push('/connect');
            }}
          />
        }
      />
    </>
  );
}
