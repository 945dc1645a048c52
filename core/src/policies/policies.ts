import { flatBeforeBreaks } from './flat-before-breaks';
import { flatBeforeNews } from './flat-before-news';
import { lockedOut } from './locked-out';
import { lossCaps } from './loss-caps';
import { lossLine } from './loss-line';
import { outsideTrades } from './outside-trades';
import { pendingOrders } from './pending-orders';
import type { Policy } from './policy';
import { protectiveStops } from './protective-stops';
import { resetRisk } from './reset-risk';

/** Asked first, before anything else is done with a reading. A position goes to the first policy that names it. */
export const LINE_POLICIES: readonly Policy[] = [lossLine, resetRisk, lossCaps];

/** Asked once the reading's trades have been judged, and the lockouts that they call for begun. */
export const RULE_POLICIES: readonly Policy[] = [
  lockedOut,
  flatBeforeNews,
  flatBeforeBreaks,
  outsideTrades,
  pendingOrders,
  protectiveStops,
];
