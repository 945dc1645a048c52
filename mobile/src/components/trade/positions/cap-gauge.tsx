import { t } from '@lingui/core/macro';
import type { Cap } from '@risk-guardian/core/caps';
import type { Big } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { closesAtLines, type KnownAccount } from '@/components/accounts';
import { Detail, Gauge, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';

interface CapGaugeProps {
  account: KnownAccount;
  label: string;
  loss: Big;
  cap: Cap;
  /** Said before where the guard closes. */
  note?: string;
}

/** A loss against its cap, with a mark where auto-protect closes. */
export function CapGauge({ account, label, loss, cap, note }: CapGaugeProps): ReactElement {
  const lost = formatMoney(loss, account.currency);
  const line = formatMoney(cap.line, account.currency);
  const most = formatMoney(cap.amount, account.currency, { whole: true });
  const shareOfLine = loss.dividedBy(cap.line).toNumber();
  const closes = closesAtLines(account);
  const caption = [note, closes && t`The guard closes at ${line}.`].filter(Boolean).join(' ');
  return (
    <View className="gap-1">
      <Detail label={label}>{t`${lost} of ${most}`}</Detail>
      <Gauge
        label={label}
        share={loss.dividedBy(cap.amount).toNumber()}
        mark={closes ? Number(cap.line) / Number(cap.amount) : null}
        tone={shareOfLine >= 0.8 ? 'danger' : shareOfLine >= 0.5 ? 'warning' : 'accent'}
      />
      {caption !== '' && <Text variant="caption">{caption}</Text>}
    </View>
  );
}
