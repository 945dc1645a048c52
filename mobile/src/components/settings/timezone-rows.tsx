import { t } from '@lingui/core/macro';
import { previewResetZone, type AnswerOf, type editMe } from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { call, failureMessage, useAccountList } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { askAboutEffects } from '@/components/rules/confirm-edit';
import { Banner, Row, RowGroup, toast, ZoneSheet } from '@/components/ui';
import { zoneLabel } from '@/lib/format';
import { consentsNeeded } from '@/lib/rules/effects';

import { useEditMe } from './use-edit-me';

type Unmoved = AnswerOf<typeof editMe>['unmovedAccounts'][number];

function whyUnmoved({ label, reason }: Unmoved): string {
  switch (reason) {
    case 'locked':
      return t`${label} keeps its reset while its rules are locked, and follows afterwards.`;
    case 'ownClock':
      return t`${label} keeps the reset set by its preset or rules.`;
    case 'wouldClose':
      return t`${label} keeps its reset for now, because moving it would close a position or move a stop. It follows afterwards.`;
  }
}

export function TimezoneRows({ zone }: { zone: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const edit = useEditMe();
  const accounts = useAccountList().data ?? [];
  const move = useMutation({
    mutationFn: async (resetTimezone: string) => {
      const preview = await call(previewResetZone, { body: { resetTimezone } });
      const affected = preview.accounts.flatMap(({ accountId, effects }) => {
        const account = accounts.find(({ id }) => id === accountId);
        const isMoved = account?.currency && consentsNeeded(effects, false).length > 0;
        return isMoved ? [{ account: account as KnownAccount, effects }] : [];
      });
      const label = zoneLabel(resetTimezone);
      const summary = t`The trading day will start at 00:00 in ${label}.`;
      if (affected.length === 0 || (await askAboutEffects(summary, affected, true)))
        edit.mutate({ body: { resetTimezone } });
    },
    onError: (error) => toast({ tone: 'danger', title: t`Not saved`, message: failureMessage(error) }),
  });
  const unmoved = edit.data?.unmovedAccounts ?? [];
  return (
    <>
      <RowGroup
        label={t`Daily reset`}
        footnote={t`The trading day starts at 00:00 in this zone. An account with a preset, or a reset set in its rules, keeps that one.`}
      >
        <Row
          title={t`Time zone`}
          subtitle={zoneLabel(zone)}
          disabled={edit.isPending || move.isPending}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {unmoved.length > 0 && <Banner tone="warning" message={unmoved.map(whyUnmoved).join('\n')} />}
      <ZoneSheet
        title={t`Time zone`}
        open={open}
        onClose={() => setOpen(false)}
        value={zone}
        onChange={(resetTimezone) => resetTimezone !== zone && move.mutate(resetTimezone)}
      />
    </>
  );
}
