import { t } from '@lingui/core/macro';
import { SECOND_MS } from '@risk-guardian/core/values';
import { listAccounts, type AccountView } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { accountLabel, selectAccount, useAccountId, useAccountPart, useRead } from '@/api';
import { Button, Icon, Sheet, TapTarget, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';

import { describeStatus } from './account-status';
import { useIsStale, useProtectionStatus } from './protection-status';
import { leftToLose } from './room';

/** The socket follows only the selected account. */
const REREAD_MS = 5 * SECOND_MS;

/** Names the selected account, and opens the list of the others. */
export function AccountSwitcher(): ReactElement | null {
  const [open, setOpen] = useState(false);
  const name = useAccountPart(accountLabel);
  if (name === undefined) return null;
  return (
    <>
      <TapTarget
        role="button"
        aria-label={t`Switch account, now ${name}`}
        onPress={() => setOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1 rounded-full bg-well pr-2.5 pl-3.5 active:opacity-60"
      >
        <Text variant="caption" tone="default" numberOfLines={2} className="shrink leading-4 font-semibold">
          {name}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={16} />
      </TapTarget>
      <Sheet title={t`Accounts`} open={open} onClose={() => setOpen(false)}>
        <AccountChoices onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

function AccountChoices({ onDone }: { onDone: () => void }): ReactElement {
  const accounts = useRead(listAccounts, {}, { refetchOnMount: 'always', refetchInterval: REREAD_MS }).data
    ?.accounts;
  const selectedId = useAccountId();
  return (
    <>
      <View className="-mx-4">
        {accounts?.map((account) => (
          <AccountChoice
            key={account.id}
            account={account}
            isSelected={account.id === selectedId}
            onPress={() => {
              onDone();
              selectAccount(account.id);
            }}
          />
        ))}
      </View>
      <Button
        label={t`Connect another account`}
        variant="secondary"
        icon={Plus}
        onPress={() => {
          onDone();
          router.push('/connect');
        }}
      />
    </>
  );
}

interface AccountChoiceProps {
  account: AccountView;
  isSelected: boolean;
  onPress: () => void;
}

function AccountChoice({ account, isSelected, onPress }: AccountChoiceProps): ReactElement {
  const { currency, status } = account;
  const protection = useProtectionStatus(account);
  const link = describeStatus(status);
  const { title, tone } = currency === null ? { title: link.label, tone: link.tone } : protection;
  const room = leftToLose(account);
  const isCurrent = !useIsStale(account);
  return (
    <TapTarget
      role="button"
      onPress={onPress}
      className="min-h-13 flex-row items-center gap-3 px-4 py-2.5 active:bg-well"
    >
      <View className="flex-1">
        <Text className={isSelected ? 'font-semibold' : undefined}>{accountLabel(account)}</Text>
        <Text variant="caption" tone={tone} className="font-medium">
          {protection.isCurrent ? title : protection.detail}
        </Text>
      </View>
      {room && currency !== null && (
        <View className="items-end">
          <Text variant="strong" tone={isCurrent ? 'default' : 'muted'} className="tabular-nums">
            {formatMoney(room.amount, currency)}
          </Text>
          <Text variant="caption">{isCurrent ? t`left to lose` : t`left, last known`}</Text>
        </View>
      )}
      <View className="w-5">{isSelected && <Icon icon={Check} tone="accent" />}</View>
    </TapTarget>
  );
}
