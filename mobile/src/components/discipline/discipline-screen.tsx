import { plural, t } from '@lingui/core/macro';
import { getDiscipline, getPartner, listAccounts } from '@risk-guardian/core/wire';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { refresh, useRead, useRefreshOnChange, useSocketEvent } from '@/api';
import { AccountSwitcher, WithAccount } from '@/components/accounts';
import { Card, LoadFailure, Screen, Skeleton, Text } from '@/components/ui';

import { ShareCertificate } from './share-certificate';
import { PartnerCard } from './partner-card';
import { Wall } from './wall';
import { WeeklyReports } from './weekly-reports';

const READS = [listAccounts, getDiscipline, getPartner];

export function DisciplineScreen(): ReactElement {
  return (
    <Screen back title={t`Discipline`} actions={<AccountSwitcher />} reads={READS}>
      <WithAccount>
        {({ id, currency, balance, tradesToday, resetsAt }) => (
          <Record accountId={id} currency={currency} mark={[balance, tradesToday, resetsAt].join()} />
        )}
      </WithAccount>
    </Screen>
  );
}

function Record({
  accountId,
  currency,
  mark,
}: {
  accountId: string;
  currency: string;
  mark: string;
}): ReactElement {
  const { data, error, refetch } = useRead(getDiscipline, { params: { accountId } }, { staleTime: 0 });
  useRefreshOnChange(mark, getDiscipline);
  useSocketEvent('guardEvent', () => void refresh(getDiscipline));
  // What lies below the first screen waits for the first paint.
  const isPainted = useDeferredValue(data !== undefined, false);
  if (!data) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton height={160} />;

  const { streak, bestStreak, days, unwatchedDays, today, reports, certificate } = data;
  return (
    <>
      <Card label={t`Streak`} accessory={<Text variant="caption">{t`Best: ${bestStreak}`}</Text>}>
        <View>
          <Text variant="hero">{plural(streak, { one: '# clean day', other: '# clean days' })}</Text>
          <Text variant="small" tone="muted">
            {t`Trading days in a row on which the guard recorded no blocked order, broken rule or auto-close.`}
          </Text>
        </View>
        <ShareCertificate certificate={certificate} />
      </Card>
      <Wall days={days} unwatchedDays={unwatchedDays} today={today} currency={currency} />
      <WeeklyReports reports={reports} />
      {isPainted && <PartnerCard />}
    </>
  );
}
