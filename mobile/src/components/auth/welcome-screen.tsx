import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Compass from 'lucide-react-native/icons/compass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { useSignInState } from '@/api/sign-in-state';
import { Button, Card, IconDisc, Screen, Text } from '@/components/ui';

import { awaitedCode } from './awaited-code';

export function WelcomeScreen(): ReactElement {
  const expired = useSignInState((session) => session.expired);
  useEffect(() => {
    const way = expired ? '/sign-in' : awaitedCode()?.way;
    if (way) router.push(way);
  }, [expired]);

  return (
    <Screen
      footer={
        <>
          <Button label={t`Sign up`} onPress={() => router.push('/sign-up')} />
          <View className="flex-row gap-2">
            <Button
              label={t`Sign in`}
              variant="secondary"
              className="flex-1"
              onPress={() => router.push('/sign-in')}
            />
            <Button
              label={t`Watch demo`}
              variant="secondary"
              className="flex-1 px-2"
              onPress={() => router.push('/demo')}
            />
          </View>
        </>
      }
    >
      <View className="flex-row items-center gap-2.5 pt-2">
        <Image source={require('../../../assets/favicon.png')} style={{ width: 32, height: 32 }} />
        <Text variant="strong">{t`Trading Risk Guardian`}</Text>
      </View>
      <View className="grow justify-center gap-5 py-2">
        <Text variant="title" role="heading">
          {t`One bad day should not cost you the account.`}
        </Text>
        <View className="gap-3.5">
          <Pledge
            icon={Ban}
            text={t`Refuses an order that breaks your rules before it reaches the broker.`}
          />
          <Pledge
            icon={ShieldCheck}
            text={t`Closes positions ahead of your limits, even with your phone off.`}
          />
          <Pledge icon={Compass} text={t`Spots revenge trading, and keeps your journal for you.`} />
        </View>
      </View>
      <Card label={t`Risk disclosure`} className="gap-1.5">
        <Text variant="caption">
          {t`Leveraged trading can lose you all your money. This app is a risk and discipline tool: it gives no advice or signals, is not a broker and holds no funds. Price gaps, closed markets and outages can carry an account past a limit before any close fills.`}
        </Text>
      </Card>
    </Screen>
  );
}

function Pledge({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} size={40} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
