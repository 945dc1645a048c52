import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

export function LapseNotice({ protectionEndsBy }: { protectionEndsBy: number | null }): ReactElement {
  const now = useServerNow();
  const latest =
    protectionEndsBy !== null && now < protectionEndsBy ? formatDateTime(protectionEndsBy) : null;
  return (
    <Banner
      tone="warning"
      title={t`Your subscription has ended`}
      message={
        latest
          ? t`An account stays protected only until its first daily reset with nothing open, and ${latest} at the latest.`
          : t`Your accounts are not protected. Your rules and journal are kept.`
      }
    />
  );
}
