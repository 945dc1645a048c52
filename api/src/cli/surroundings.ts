export type { Dependencies as Surroundings } from './dependencies';
