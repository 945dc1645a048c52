import type { Verdict } from '@risk-guardian/core/orders';
import { listAccounts } from '@risk-guardian/core/wire';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';

import { failureMessage, refresh } from '@/api';
import { isOutcomeUnknown } from '@/api/errors';
import { afterDoubleTap } from '@/api/orders';
import { toast } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { reasonLabel } from '@/lib/trade/labels';

export interface Failure {
  title: string;
  message: string;
  /** It may have been carried out all the same. */
  isUnknown: boolean;
}

interface TradeAction {
  isBusy: boolean;
  /** Answers null once it is done. While one is under way, another is ignored and answers undefined. */
  run: (request: () => Promise<Verdict>, doneTitle: string) => Promise<Failure | null | undefined>;
}

async function failureOf(request: Promise<Verdict>): Promise<Failure | null> {
  try {
    const verdict = await afterDoubleTap(request);
    if (verdict.reason === null) return null;
    return {
      title: reasonLabel(verdict),
      message: verdict.message,
      isUnknown: verdict.reason === 'unconfirmed',
    };
  } catch (error) {
    const isUnknown = isOutcomeUnknown(error);
    return { title: isUnknown ? t`Not confirmed` : t`Not done`, message: failureMessage(error), isUnknown };
  }
}

/** Closes, cancels or changes something at the broker. It is tried whatever the app believes of the connection. */
export function useTradeAction(): TradeAction {
  const [isBusy, setBusy] = useState(false);
  const isUnderWay = useRef(false);

  const run: TradeAction['run'] = async (request, doneTitle) => {
    if (isUnderWay.current) return undefined;
    isUnderWay.current = true;
    setBusy(true);
    const failure = await failureOf(request());
    isUnderWay.current = false;
    setBusy(false);
    void refresh(listAccounts);
    if (failure) {
      haptics.failure();
    } else {
      haptics.success();
      toast({ title: doneTitle });
    }
    return failure;
  };
  return { isBusy, run };
}
