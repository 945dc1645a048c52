import { t } from '@lingui/core/macro';
import type { AnswerOf, editMe } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';

import { Banner, Row, RowGroup, ZoneSheet } from '@/components/ui';
import { zoneLabel } from '@/lib/format';

import { useEditMe } from './use-edit-me';

type Unmoved = AnswerOf<typeof editMe>['unmovedAccounts'][number];

function whyUnmoved({ label, reason }: Unmoved): string {
  switch (reason) {
    case 'locked':
      return t`${label} keeps its reset, because its rules are locked.`;
    case 'ownClock':
      return t`${label} keeps the reset set by its preset or rules.`;
    case 'wouldClose':
      return t`${label} keeps its reset, because moving it would close open positions.`;
  }
}

export function TimezoneRows({ zone }: { zone: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const edit = useEditMe();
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
          disabled={edit.isPending}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {unmoved.length > 0 && <Banner tone="warning" message={unmoved.map(whyUnmoved).join('\n')} />}
      <ZoneSheet
        title={t`Time zone`}
        open={open}
        onClose={() => setOpen(false)}
        value={zone}
        onChange={(resetTimezone) => resetTimezone !== zone && edit.mutate({ body: { resetTimezone } })}
      />
    </>
  );
}
