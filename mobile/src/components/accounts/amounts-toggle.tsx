import { t } from '@lingui/core/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { setPreferences, usePreferences } from '@/storage/preferences';

export function AmountsToggle({ className }: { className?: string }): ReactElement {
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  return (
    <IconButton
      icon={hidesAmounts ? EyeOff : Eye}
      label={hidesAmounts ? t`Show amounts` : t`Hide amounts`}
      tone="muted"
      className={className}
      onPress={() => setPreferences({ hidesAmounts: !hidesAmounts })}
    />
  );
}
