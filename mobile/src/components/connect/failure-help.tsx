import { t } from '@lingui/core/macro';
import type { AccountView, ExplainedFailure } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button, Row, RowGroup } from '@/components/ui';

interface FailureHelpProps {
  account: AccountView;
  failure: ExplainedFailure;
  onNewPassword: () => void;
}

export function FailureHelp({ account, failure, onNewPassword }: FailureHelpProps): ReactElement {
  const correct = (server = account.server): void =>
    router.replace({ pathname: '/connect', params: { replaces: account.id, server } });
  return (
    <>
      <Banner tone="danger" title={failure.message} message={failure.nextStep} />
      {failure.suggestions.length > 0 && (
        <RowGroup label={t`Did you mean`}>
          {failure.suggestions.map((server) => (
            <Row key={server} title={server} onPress={() => correct(server)} />
          ))}
        </RowGroup>
      )}
      {account.connectedAt === null ? (
        <Button label={t`Check the details and retry`} onPress={() => correct()} />
      ) : (
        <Button label={t`Reconnect`} onPress={onNewPassword} />
      )}
    </>
  );
}
