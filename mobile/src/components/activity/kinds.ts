import { t } from '@lingui/core/macro';
import type { EventKind } from '@risk-guardian/core/wire';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Snowflake from 'lucide-react-native/icons/snowflake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/components/ui';

interface KindLook {
  title: string;
  /** The filter's name. */
  many: string;
  icon: LucideIcon;
  tone: Tone;
}

export function describeKind(kind: EventKind): KindLook {
  switch (kind) {
    case 'blocked':
      return { title: t`Order blocked`, many: t`Blocks`, icon: Ban, tone: 'warning' };
    case 'lockout':
      return { title: t`Lockout`, many: t`Lockouts`, icon: Lock, tone: 'warning' };
    case 'autoClose':
      return { title: t`Auto-close`, many: t`Auto-closes`, icon: ShieldCheck, tone: 'danger' };
    case 'coolOff':
      return { title: t`Cool-off`, many: t`Cool-offs`, icon: Snowflake, tone: 'accent' };
    case 'breach':
      return { title: t`Limit breached`, many: t`Breaches`, icon: OctagonAlert, tone: 'danger' };
    case 'ruleBreak':
      return { title: t`Rule broken`, many: t`Rule breaks`, icon: TriangleAlert, tone: 'danger' };
    case 'ruleChange':
      return { title: t`Rules changed`, many: t`Rule changes`, icon: SlidersHorizontal, tone: 'muted' };
    case 'orderCancelled':
      return { title: t`Order cancelled`, many: t`Cancelled orders`, icon: CircleX, tone: 'muted' };
    case 'stopSet':
      return { title: t`Stop set`, many: t`Stops set`, icon: ShieldPlus, tone: 'accent' };
  }
}
