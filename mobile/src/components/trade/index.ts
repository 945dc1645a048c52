export { OpenPositions } from './open-positions';
