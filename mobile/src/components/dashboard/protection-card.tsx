import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOnline } from '@/api';
import { useReachability } from '@/api/reachability';
import type { KnownAccount } from '@/components/accounts';
import { Button, IconDisc, RowGroup, Text } from '@/components/ui';

import { ArmRow } from './arm-row';
import { describeProtection } from './protection';

export function ProtectionCard({ account }: { account: KnownAccount }): ReactElement {
  const contact = useReachability(({ hasLinked }) => (hasLinked ? 'live' : 'awaited'));
  const { tone, title, detail, remedy } = describeProtection(account, useOnline() ? contact : 'lost');
  return (
    <RowGroup>
      <View className="gap-3 px-4 py-3.5">
        <View aria-live="polite" className="flex-row items-center gap-3">
          <IconDisc icon={tone === 'success' ? ShieldCheck : ShieldAlert} tone={tone} size={44} />
          <View className="flex-1">
            <Text variant="heading" role="heading" tone={tone}>
              {title}
            </Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </View>
        {remedy && <Button small label={remedy.label} onPress={() => router.push(remedy.href)} />}
      </View>
      {account.mode !== 'monitor' && <ArmRow account={account} />}
    </RowGroup>
  );
}
