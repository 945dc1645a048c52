import { t } from '@lingui/core/macro';
import { withDayStart, withTrailingPeak, type Limit, type LimitName } from '@risk-guardian/core/limits';
import { big, type Decimal } from '@risk-guardian/core/values';
import { correctBaseline, listAccounts, previewCorrection } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';

import { call, refresh } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { Button, DecimalField, toast } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { estimateEffects } from '@/lib/rules/effects';
import { dayStartForFloor, peakForFloor } from '@/lib/rules/floor-correction';
import { parseTyped } from '@/lib/typed-decimal';

import { confirmAndSend } from './confirm-edit';
import { EffectsView } from './effects-view';
import { editFailure, useRuleEditing } from './use-rule-editing';

interface FloorCorrectionProps {
  account: KnownAccount;
  name: LimitName;
  limit: Limit;
  onDone: () => void;
}

/** The trader types the floor that the firm shows, and what it is measured from is worked back from that. */
export function FloorCorrection({ account, name, limit, onDone }: FloorCorrectionProps): ReactElement {
  const { id: accountId, rules, baseline, currency } = account;
  const { isLocked } = useRuleEditing(account);
  const [text, setText] = useState('');
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const isDaily = name === 'dailyLoss';
  const { value: floor, problem: unreadable } = parseTyped(text, { isMoney: true, near: limit.floor });
  const top = floor && (isDaily ? dayStartForFloor : peakForFloor)(floor, limit.amount, rules);
  const topText = top ? formatMoney(top, currency) : '';
  const effect = isDaily ? t`Today’s start becomes ${topText}.` : t`The peak becomes ${topText}.`;

  const correct = async (corrected: Decimal): Promise<void> => {
    const [params, body] = [{ accountId }, isDaily ? { dayStart: corrected } : { peak: corrected }];
    let wasSent = false;
    setSaving(true);
    const answer = await confirmAndSend({
      account,
      summary: effect,
      isOnScreen: true,
      preview: () => call(previewCorrection, { params, body }),
      send: (confirmClose) => {
        wasSent = true;
        return call(correctBaseline, { params, body: { ...body, confirmClose } });
      },
    }).catch((error: unknown) => setFailure(editFailure(error, wasSent)));
    if (answer) {
      await refresh(listAccounts);
      toast({ title: t`Floor corrected` });
      onDone();
    }
    setSaving(false);
  };

  let problem = unreadable;
  if (floor && !top)
    problem = t`Your rules cannot give that floor. Check the start balance and the limit itself.`;
  if (floor && isLocked && big(floor).lt(limit.floor))
    problem = t`While the rules are locked, a floor can only rise.`;
  const next =
    top && baseline && problem === null && (isDaily ? withDayStart : withTrailingPeak)(rules, baseline, top);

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
          setFailure(null);
        }}
        error={problem ?? failure}
        hint={top ? `${effect} ${caution}` : caution}
      />
      {next ? (
        <EffectsView isBrief account={account} effects={estimateEffects(account, rules, next)} />
      ) : null}
      <Button
        label={t`Save`}
        loading={isSaving}
        disabled={!top || problem !== null}
        onPress={() => top && correct(top)}
      />
    </>
  );
}
