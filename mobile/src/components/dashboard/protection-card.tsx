import { plural } from '@lingui/core/macro';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { reasonsOf, useProtectionStatus, type KnownAccount } from '@/components/accounts';
import { Button, IconDisc, Row, RowGroup, Text, type Tone } from '@/components/ui';

import { ArmRow } from './arm-row';
import { FirmRulesRow } from './firm-rules-row';
import { remedyFor, type Remedy } from './remedies';

/** Any more would push the room off a small phone's first screen. */
const REASONS_AT_FIRST = 2;

const SHIELDS: Partial<Record<Tone, typeof ShieldCheck>> = {
  success: ShieldCheck,
  warning: ShieldHalf,
  danger: ShieldAlert,
};

const withAdvice = (message: string, remedy: Remedy | undefined): string =>
  remedy?.advice ? `${message} ${remedy.advice}` : message;

export function ProtectionCard({ account }: { account: KnownAccount }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const { tone, title, detail, isCurrent } = useProtectionStatus(account);
  const reasons = isCurrent ? reasonsOf(account) : [];
  const [worst, ...others] = showsAll ? reasons : reasons.slice(0, REASONS_AT_FIRST);
  const foldedCount = showsAll ? 0 : reasons.length - REASONS_AT_FIRST;
  const remedy = worst && remedyFor(worst.code, account.id);
  return (
    <RowGroup>
      <View className="gap-3 px-4 py-3.5">
        <View aria-live="polite" className="flex-row items-center gap-3">
          <IconDisc icon={SHIELDS[tone] ?? ShieldQuestion} tone={tone} size={44} />
          <View className="flex-1">
            <Text variant="heading" role="heading" tone={tone}>
              {title}
            </Text>
            <Text variant="caption">{withAdvice(detail, remedy)}</Text>
          </View>
        </View>
        {remedy?.action && (
          <Button small variant={tone === 'danger' ? 'secondary' : 'primary'} {...remedy.action} />
        )}
      </View>
      {others.map(({ code, message }) => (
        <Reason key={`${code}:${message}`} message={message} remedy={remedyFor(code, account.id)} />
      ))}
      {foldedCount > 0 && (
        <Row
          tone="accent"
          className="min-h-11"
          title={plural(foldedCount, { one: '# more reason', other: '# more reasons' })}
          trailing={null}
          onPress={() => setShowsAll(true)}
        />
      )}
      {account.rulesLeftToTrader > 0 && (
        <FirmRulesRow count={account.rulesLeftToTrader} rules={account.rules} />
      )}
      {account.mode !== 'monitor' && <ArmRow account={account} />}
    </RowGroup>
  );
}

function Reason({ message, remedy }: { message: string; remedy: Remedy }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <Text variant="caption" className="flex-1">
        {withAdvice(message, remedy)}
      </Text>
      {remedy.action && <Button small variant="secondary" className="max-w-28" {...remedy.action} />}
    </View>
  );
}
