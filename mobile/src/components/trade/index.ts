export { OpenPositions } from './positions/open-positions';
export { SideBadge } from './side-badge';
export { HoldingLevels, HoldingSummary } from './positions/holding-summary';
export { MissingStop } from './positions/missing-stop';
