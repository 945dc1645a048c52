import { plural, t } from '@lingui/core/macro';
import type { Certificate } from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import Award from 'lucide-react-native/icons/award';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, IconDisc, Sheet, Stat, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { sharePicture } from '@/lib/share-picture';

/** Shows the picture first, so that the trader sees exactly what will be shared. */
export function ShareCertificate({ certificate }: { certificate: Certificate | null }): ReactElement {
  const [open, setOpen] = useState(false);
  if (!certificate)
    return <Text variant="caption">{t`Finish one clean trading day to earn your certificate.`}</Text>;
  return (
    <>
      <Button label={t`Share certificate`} icon={Award} onPress={() => setOpen(true)} />
      <Sheet title={t`Your certificate`} open={open} onClose={() => setOpen(false)}>
        <Preview certificate={certificate} />
      </Sheet>
    </>
  );
}

function Preview({ certificate }: { certificate: Certificate }): ReactElement {
  const picture = useRef<View>(null);
  const sharing = useMutation({
    mutationFn: (view: View) => sharePicture(view, `discipline-certificate-${certificate.issuedOn}`),
  });
  return (
    <>
      <View ref={picture} collapsable={false} testID="certificate" className="bg-surface p-2">
        <CertificateFace {...certificate} />
      </View>
      {sharing.isError && <Banner tone="danger" message={t`The picture could not be made. Try again.`} />}
      <Text variant="caption" className="text-center">
        {t`It shows no balance, login or name.`}
      </Text>
      <Button
        label={t`Share picture`}
        icon={Share}
        loading={sharing.isPending}
        onPress={() => picture.current && sharing.mutate(picture.current)}
      />
    </>
  );
}

function CertificateFace({
  streak,
  bestStreak,
  cleanDays,
  tradingDays,
  grade,
  since,
  issuedOn,
}: Certificate): ReactElement {
  const [from, to] = [since, issuedOn].map((date) => formatDate(date, 'd MMM yyyy'));
  return (
    <View className="items-center gap-4 rounded-card border-2 border-accent px-3 py-5">
      <View className="items-center gap-2">
        <IconDisc icon={Award} size={56} />
        <Text variant="label" tone="accent">{t`Certificate of discipline`}</Text>
      </View>
      <View className="items-center">
        <Text variant="hero" className="text-center">
          {plural(cleanDays, { one: '# clean day', other: '# clean days' })}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {plural(tradingDays, { one: 'out of # trading day', other: 'out of # trading days' })}
        </Text>
      </View>
      <View className="flex-row self-stretch border-y border-separator py-3">
        <Stat label={t`Streak`} className="items-center">
          {String(streak)}
        </Stat>
        <Stat label={t`Best streak`} className="items-center">
          {String(bestStreak)}
        </Stat>
        {grade && (
          <Stat label={t`Latest grade`} className="items-center">
            {grade}
          </Stat>
        )}
      </View>
      <View className="items-center">
        <Text variant="small" className="font-semibold">{t`Trading Risk Guardian`}</Text>
        <Text variant="caption">{`${from} – ${to}`}</Text>
      </View>
    </View>
  );
}
