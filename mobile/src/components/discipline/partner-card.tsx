import { t } from '@lingui/core/macro';
import {
  getPartner,
  invitePartner,
  partnerInvitation,
  removePartner,
  type Partner,
} from '@risk-guardian/core/wire';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, useRead, useWrite } from '@/api';
import {
  Badge,
  Banner,
  Button,
  Card,
  confirm,
  LoadFailure,
  BoundField,
  Skeleton,
  Text,
  type Tone,
} from '@/components/ui';
import { formatDay } from '@/lib/format';

const REREAD_MS = 10_000;

function describePartner({ status, invitedAt, lastCheckInAt }: Partner): {
  label: string;
  tone: Tone;
  detail: string;
} {
  const invited = formatDay(invitedAt);
  const last = lastCheckInAt === null ? null : formatDay(lastCheckInAt);
  switch (status) {
    case 'invited':
      return {
        label: t`Invited`,
        tone: 'warning',
        detail: t`Invited on ${invited}. Check-ins start once they accept.`,
      };
    case 'accepted':
      return {
        label: t`Accepted`,
        tone: 'success',
        detail: last ? t`Their last check-in was sent on ${last}.` : t`They get a check-in each Monday.`,
      };
    case 'declined':
      return {
        label: t`Declined`,
        tone: 'muted',
        detail: t`They get no more e-mails. Remove them to invite someone else.`,
      };
    case 'undeliverable':
      return {
        label: t`Not delivered`,
        tone: 'danger',
        detail: t`The invitation could not be delivered to this address. Check it, and invite them again.`,
      };
  }
}

export function PartnerCard(): ReactElement {
  const { data, error, refetch } = useRead(
    getPartner,
    {},
    // The mail server's refusal, like the partner's answer, comes with no event.
    { refetchInterval: ({ state }) => state.data?.partner?.status === 'invited' && REREAD_MS },
  );
  if (!data)
    return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={1} height={160} />;
  const { partner } = data;
  return (
    <>
      {partner && <CurrentPartner partner={partner} />}
      {(!partner || partner.status === 'undeliverable') && <Invitation />}
    </>
  );
}

function CurrentPartner({ partner }: { partner: Partner }): ReactElement {
  const { label, tone, detail } = describePartner(partner);
  const { email } = partner;
  const removal = useWrite(removePartner, { refreshes: [getPartner] });

  async function askToRemove(): Promise<void> {
    const removes = await confirm({
      title: t`Remove your partner?`,
      message: t`${email} gets no more check-ins, and their link stops working.`,
      confirmLabel: t`Remove`,
      destructive: true,
    });
    if (removes) removal.mutate({});
  }

  return (
    <Card label={t`Accountability partner`} accessory={<Badge label={label} tone={tone} />}>
      <View>
        <Text variant="strong">{email}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {removal.error && <Banner tone="danger" message={failureMessage(removal.error)} />}
      <Button
        small
        variant="dangerSoft"
        label={t`Remove partner`}
        loading={removal.isPending}
        onPress={askToRemove}
      />
    </Card>
  );
}

function Invitation(): ReactElement {
  const invitation = useWrite(invitePartner, {
    refreshes: [getPartner],
  });
  const form = useForm({
    defaultValues: { email: '' },
    validators: { onSubmit: partnerInvitation },
    listeners: { onChange: () => invitation.reset() },
    onSubmit: ({ value }) =>
      Promise.allSettled([invitation.mutateAsync({ body: partnerInvitation.parse(value) })]),
  });
  const submit = (): Promise<void> => form.handleSubmit();
  return (
    <Card label={t`Accountability partner`}>
      <Text variant="small" tone="muted">
        {t`Someone you trust gets your streak and grade by e-mail each week. They need no account, and never see money amounts.`}
      </Text>
      <form.Field name="email">
        {(field) => (
          <BoundField
            field={field}
            label={t`Partner’s e-mail`}
            placeholder="name@example.com"
            error={invitation.error && failureMessage(invitation.error)}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => invitation.isPending || submit()}
          />
        )}
      </form.Field>
      <Button
        variant="secondary"
        label={t`Send invitation`}
        loading={invitation.isPending}
        onPress={submit}
      />
    </Card>
  );
}
