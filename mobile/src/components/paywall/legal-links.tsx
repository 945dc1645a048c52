import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { TapTarget, Text, toast } from '@/components/ui';

function open(url: string): void {
  Linking.openURL(url).catch(() => toast({ tone: 'danger', title: t`This page did not open`, message: url }));
}

/** The operator's own pages, as the build names them. */
export function LegalLinks(): ReactElement | null {
  const links = [
    { label: t`Terms of use`, url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: t`Privacy policy`, url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  if (links.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ label, url }) => (
        <TapTarget
          key={label}
          role="link"
          onPress={() => open(url)}
          className="min-h-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="caption" className="underline">
            {label}
          </Text>
        </TapTarget>
      ))}
    </View>
  );
}
