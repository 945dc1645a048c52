import { t } from '@lingui/core/macro';
import type { UserProfile } from '@risk-guardian/core/wire';
import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { enableSystemAlerts } from '@/components/alerts/device';
import { Row, RowGroup, Switch, toast } from '@/components/ui';
import { push } from '@/lib/push';

import { useEditMe } from './use-edit-me';

/** After one refusal the system asks no more, and only its own settings can allow alerts. */
async function askForPermission(): Promise<void> {
  if (await enableSystemAlerts()) return;
  if (Platform.OS !== 'web') return Linking.openSettings();
  toast({
    tone: 'warning',
    title: t`Not allowed`,
    message: t`This browser does not let the app show notifications.`,
  });
}

export function NotificationRows({ me }: { me: UserProfile }): ReactElement {
  const edit = useEditMe();
  const shown = { ...me, ...(edit.isPending && edit.variables.body) };
  const permission = useQuery({
    queryKey: ['pushPermission'],
    queryFn: push.hasPermission,
    staleTime: 0,
    meta: { persist: false },
  });

  return (
    <RowGroup label={t`Notifications`} footnote={t`Every alert also shows in the app.`}>
      <Row
        title={t`Push alerts`}
        subtitle={t`Auto-closes, lockouts and warnings`}
        trailing={
          <Switch
            label={t`Push alerts`}
            value={shown.notifyByPush === true}
            onChange={(notifyByPush) => edit.mutate({ body: { notifyByPush } })}
          />
        }
      />
      {shown.notifyByPush && permission.data === false && (
        <Row
          icon={BellOff}
          tone="warning"
          title={t`Allow notifications`}
          subtitle={t`Until then, alerts show in the app only`}
          onPress={() => void askForPermission().then(() => permission.refetch())}
        />
      )}
      <Row
        title={t`E-mail alerts`}
        subtitle={t`Auto-closes and lost protection`}
        trailing={
          <Switch
            label={t`E-mail alerts`}
            value={shown.notifyByEmail === true}
            onChange={(notifyByEmail) => edit.mutate({ body: { notifyByEmail } })}
          />
        }
      />
    </RowGroup>
  );
}
