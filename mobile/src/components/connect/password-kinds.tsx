import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';

import { Icon, Text } from '@/components/ui';

/** Autofill is off, or the phone would offer the password of this app's own sign-in. */
export const brokerPasswordInput: TextInputProps = {
  secureTextEntry: true,
  autoComplete: 'off',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
};

export function PasswordKinds(): ReactElement {
  return (
    <View className="gap-2">
      <Note
        icon={KeyRound}
        text={t`The master password lets the guard place your orders and close positions.`}
      />
      <Note
        icon={Eye}
        text={t`The investor password only monitors: alerts, but no orders and no auto-close.`}
      />
      <Note
        icon={Lock}
        text={t`The hosted terminal keeps your password. Our server erases its own copy after set-up.`}
      />
    </View>
  );
}

function Note({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <Icon icon={icon} tone="muted" size={16} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
