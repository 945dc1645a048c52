import { t } from '@lingui/core/macro';
import { getCatalogue, type Firm } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { LoadFailure, Field, Row, RowGroup, Screen, Skeleton, Text } from '@/components/ui';
import { matchesSearch } from '@/lib/search';

import { useCatalogue } from './use-catalogue';

const programmeNames = ({ programmes }: Firm): string[] => programmes.map(({ name }) => name);

const MOST_NAMED = 3;

function programmeList(firm: Firm): string {
  const names = programmeNames(firm);
  const more = names.length - MOST_NAMED;
  return (more > 1 ? [...names.slice(0, MOST_NAMED), `+${more}`] : names).join(' · ');
}

function firmRow(firm: Firm): ReactElement {
  return (
    <Row
      key={firm.id}
      title={firm.name}
      subtitle={programmeList(firm)}
      onPress={() => router.push({ pathname: '/rules/presets/[firmId]', params: { firmId: firm.id } })}
    />
  );
}

export function FirmsScreen(): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue();
  const [search, setSearch] = useState('');
  const firms = catalogue?.firms ?? [];
  const generic = firms.filter(({ hostedAccess }) => !hostedAccess);
  const matches = firms
    .filter(
      (firm) =>
        firm.hostedAccess && matchesSearch(search, [firm.name, ...firm.aliases, ...programmeNames(firm)]),
    )
    .sort((one, other) => one.name.localeCompare(other.name));

  return (
    <Screen back title={t`Pick your firm`} reads={[getCatalogue]}>
      {!catalogue &&
        (error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={6} height={60} />)}
      {catalogue && (
        <>
          <Field
            label={t`Search`}
            placeholder={t`Firm or programme`}
            value={search}
            onChangeText={setSearch}
            autoCapitalize="none"
            autoCorrect={false}
          />
          {matches.length > 0 ? (
            <RowGroup>{matches.map(firmRow)}</RowGroup>
          ) : (
            <Text tone="muted">{t`No firm by that name. Start from a generic preset and adjust it.`}</Text>
          )}
          <RowGroup label={t`Not listed?`}>{generic.map(firmRow)}</RowGroup>
        </>
      )}
    </Screen>
  );
}
