import type { OrderType, Side } from '@risk-guardian/core/market';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import { sideLabel } from '@/lib/trade/labels';

/** Grey, so that the only colour beside a trade is its result. */
export function SideBadge({ side, type }: { side: Side; type?: OrderType }): ReactElement {
  return <Badge label={sideLabel(side, type)} icon={side === 'buy' ? ArrowUpRight : ArrowDownRight} />;
}
