import { t } from '@lingui/core/macro';
import type { Limit, LimitName } from '@risk-guardian/core/limits';
import { big } from '@risk-guardian/core/values';
import { correctBaseline, listAccounts } from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { call, failureMessage, refresh } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { Button, DecimalField, toast } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { dayStartForFloor, peakForFloor } from '@/lib/rules/floor-correction';
import { parseTyped } from '@/lib/typed-decimal';

import { useRuleEditing, withCloseQuestion } from './use-rule-editing';

interface FloorCorrectionProps {
  account: KnownAccount;
  name: LimitName;
  limit: Limit;
  onDone: () => void;
}

/** The trader types the floor that the firm shows, and what it is measured from is worked back from that. */
export function FloorCorrection({ account, name, limit, onDone }: FloorCorrectionProps): ReactElement {
  const { id: accountId, rules, currency } = account;
  const { isLocked } = useRuleEditing(account);
  const [text, setText] = useState('');
  const isDaily = name === 'dailyLoss';
  const { value: floor, problem: unreadable } = parseTyped(text, { isMoney: true, near: limit.floor });
  const top = floor && (isDaily ? dayStartForFloor : peakForFloor)(floor, limit.amount, rules);

  const correct = useMutation({
    mutationFn: async (corrected: string) => {
      const correction = isDaily ? { dayStart: corrected } : { peak: corrected };
      const answer = await withCloseQuestion((confirmClose) =>
        call(correctBaseline, { params: { accountId }, body: { ...correction, confirmClose } }),
      );
      if (!answer) return;
      await refresh(listAccounts);
      toast({ title: t`Floor corrected` });
      onDone();
    },
  });

  let problem = unreadable;
  if (floor && !top)
    problem = t`Your rules cannot give that floor. Check the start balance and the limit itself.`;
  if (floor && isLocked && big(floor).lt(limit.floor))
    problem = t`While the rules are locked, a floor can only rise.`;

  const topText = top ? formatMoney(top, currency) : '';
  const effect = isDaily ? t`Today’s start becomes ${topText}.` : t`The peak becomes ${topText}.`;
  const caution = t`If it is the limit itself that differs, change that rule instead.`;
  return (
    <>
      <DecimalField
        label={t`The floor on your firm’s dashboard`}
        placeholder={big(limit.floor).toFixed(2)}
        suffix={currency}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          correct.reset();
        }}
        error={problem ?? (correct.error && failureMessage(correct.error))}
        hint={top ? `${effect} ${caution}` : caution}
      />
      <Button
        label={t`Save`}
        loading={correct.isPending}
        disabled={!top || problem !== null}
        onPress={() => top && correct.mutate(top)}
      />
    </>
  );
}
