import { t } from '@lingui/core/macro';
import { isBlock, type Verdict } from '@risk-guardian/core/orders';
import type { Decimal } from '@risk-guardian/core/values';
import { listAccounts } from '@risk-guardian/core/wire';
import { useEffect, useRef, useState } from 'react';
import { create } from 'zustand';

import { failureMessage, onSessionEnd, refresh } from '@/api';
import { isOutcomeUnknown } from '@/api/errors';
import { toast } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { reasonLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';

/** One kind of request about one holding. */
export interface Subject {
  accountId: string;
  kind: 'close' | 'moveStops' | 'editOrder' | 'cancel' | 'closeAll';
  holdingId?: string;
}

/** A partial close. Without an answer it is asked about under its id, and is never sent as a second one. */
export interface PartialClose {
  id: string;
  volume: Decimal;
}

export interface Failure {
  title: string;
  message: string;
  /** It may have been carried out all the same. */
  isUnknown: boolean;
  partial?: PartialClose;
}

interface Attempt {
  send: () => Promise<Verdict>;
  /** Said once it is done. */
  done: string;
  /** What it is about, for a failure that is told away from its form. */
  about: string;
  partial?: PartialClose;
}

/** Kept outside the sheets, since a request outlives the one that sent it. */
const useProgress = create<Record<string, 'busy' | Failure | undefined>>(() => ({}));

onSessionEnd(() => useProgress.setState({}, true));

const keyOf = ({ accountId, kind, holdingId = '' }: Subject): string => `${accountId} ${kind} ${holdingId}`;

function titlesOf(kind: Subject['kind']): { failed: string; unknown: string } {
  if (kind === 'cancel') return { failed: t`Not cancelled`, unknown: t`Cancelling not confirmed` };
  if (kind === 'close' || kind === 'closeAll')
    return { failed: t`Not closed`, unknown: t`Close not confirmed` };
  return { failed: t`Not changed`, unknown: t`Change not confirmed` };
}

function noAnswerText(partial: PartialClose | undefined): string {
  if (!partial) return t`No answer came, so it may or may not have gone through. Trying again does no harm.`;
  const lots = formatLots(partial.volume);
  return t`No answer came, so ${lots} lots may or may not have been closed. “Ask again”, under Close, cannot close them twice.`;
}

async function failureOf({ send, partial }: Attempt, kind: Subject['kind']): Promise<Failure | null> {
  const { failed, unknown } = titlesOf(kind);
  try {
    const verdict = await send();
    const { reason, message } = verdict;
    if (reason === null) return null;
    if (reason === 'unconfirmed') return { title: unknown, message, isUnknown: true, partial };
    const title = isBlock(reason) ? `${failed} · ${reasonLabel(verdict)}` : failed;
    return { title, message, isUnknown: false };
  } catch (error) {
    if (isOutcomeUnknown(error))
      return { title: unknown, message: noAnswerText(partial), isUnknown: true, partial };
    return { title: failed, message: failureMessage(error), isUnknown: false };
  }
}

export function useIsUnderWay(subject: Subject): boolean {
  return useProgress((progress) => progress[keyOf(subject)] === 'busy');
}

/** Set by the sheet around a form. */
export interface FormHost {
  isOpen: boolean;
  onDone: () => void;
}

interface TradeAction {
  /** This caller's request is under way. One from a form that was put away holds up nothing. */
  isBusy: boolean;
  failure: Failure | null;
  run: (attempt: Attempt) => Promise<void>;
  clearFailure: () => void;
}

/**
 * Closes, cancels or changes something at the broker, whatever the app believes of the connection. A failure is shown
 * by the form while that is open. Otherwise it is announced, and stands until the trader has dismissed it.
 */
export function useTradeAction(subject: Subject, host?: FormHost): TradeAction {
  const key = keyOf(subject);
  const progress = useProgress((all) => all[key]);
  const [isBusy, setBusy] = useState(false);
  const [shownFailure, setShownFailure] = useState<Failure | null>(null);
  const openHost = useRef<FormHost>(null);
  useEffect(() => {
    openHost.current = host?.isOpen ? host : null;
    return () => void (openHost.current = null);
  }, [host]);

  const run = async (attempt: Attempt): Promise<void> => {
    useProgress.setState({ [key]: 'busy' });
    setBusy(true);
    setShownFailure(null);
    const failure = await failureOf(attempt, subject.kind);
    const form = openHost.current;
    setBusy(false);
    void refresh(listAccounts);
    useProgress.setState({ [key]: failure && (!form || failure.isUnknown) ? failure : undefined });
    if (!failure) {
      haptics.success();
      toast({ title: attempt.done });
      return form?.onDone();
    }
    haptics.failure();
    if (form) return setShownFailure(failure);
    const message = `${attempt.about}. ${failure.message}`;
    toast({ tone: 'danger', isUrgent: true, title: failure.title, message });
  };

  const clearFailure = (): void => {
    setShownFailure(null);
    if (useProgress.getState()[key] !== 'busy') useProgress.setState({ [key]: undefined });
  };
  return { isBusy, failure: progress === 'busy' ? null : (progress ?? shownFailure), run, clearFailure };
}
