export { OpenPositions } from './open-positions';
export { SideBadge } from './side-badge';
