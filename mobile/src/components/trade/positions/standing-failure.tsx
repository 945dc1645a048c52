import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

import { useTradeAction, type Subject } from './actions';

/** What went wrong after its sheet was put away, or may yet have gone through. */
export function StandingFailure(subject: Subject): ReactElement | null {
  const { failure, clearFailure } = useTradeAction(subject);
  if (!failure) return null;
  return (
    <Banner
      tone="danger"
      title={failure.title}
      message={failure.message}
      action={{ label: t`Got it`, onPress: clearFailure }}
    />
  );
}
