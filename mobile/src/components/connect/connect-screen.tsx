import { t } from '@lingui/core/macro';
import {
  connectAccount,
  listAccounts,
  type AccountView,
  type ConnectionRequest,
} from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { call, patchAnswer, refresh, selectAccount, useAccountList } from '@/api';
import { goBack, Screen } from '@/components/ui';

import { FirmStep, type FirmChoice } from './firm-step';
import { LoginStep } from './login-step';
import { SimulatedOffer } from './simulated-offer';

async function startConnecting(body: ConnectionRequest): Promise<void> {
  const account = await call(connectAccount, { body });
  const stays = ({ id }: AccountView): boolean => id !== account.id && id !== body.replaces;
  patchAnswer(listAccounts, {}, ({ accounts }) => ({ accounts: [...accounts.filter(stays), account] }));
  // On a retry the socket may have told of a later status already, which this answer has just undone.
  void refresh(listAccounts);
  selectAccount(account.id);
  router.replace('/connection');
}

/** With `replaces` in its address, it corrects that failed account, and `server` is the name to try next. `firmId` presets the firm. */
export function ConnectScreen(): ReactElement {
  const { replaces, server, firmId } = useLocalSearchParams<{
    replaces?: string;
    server?: string;
    firmId?: string;
  }>();
  const failed = useAccountList().data?.find(({ id }) => id === replaces);
  const [firm, setFirm] = useState<FirmChoice | undefined>(() => {
    // The firm's rule was acknowledged for the attempt that failed.
    if (failed) return { firmId: failed.firm?.id ?? null, acknowledgesHostedAccess: true };
    return firmId === undefined ? undefined : { firmId, acknowledgesHostedAccess: false };
  });
  const [step, setStep] = useState(failed ? 'login' : 'firm');
  const connect = useMutation({ mutationFn: startConnecting });

  return (
    <Screen
      title={t`Connect account`}
      subtitle={step === 'firm' ? t`Step 1 of 2: your firm` : t`Step 2 of 2: your MetaTrader login`}
      back={step === 'firm' || failed ? goBack : () => setStep('firm')}
    >
      {step === 'firm' && (
        <>
          <FirmStep
            choice={firm}
            onChange={setFirm}
            action={{ label: t`Continue`, onPress: () => setStep('login') }}
          />
          <SimulatedOffer onCreated={startConnecting} />
        </>
      )}
      <LoginStep
        visible={step === 'login'}
        initial={{
          platform: failed?.platform ?? 'MT5',
          server: server ?? failed?.server ?? '',
          login: failed?.login ?? '',
        }}
        pending={connect.isPending}
        error={connect.error}
        onSubmit={(login) => connect.mutate({ ...login, ...firm, replaces: failed?.id })}
      />
    </Screen>
  );
}
