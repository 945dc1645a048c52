import type { GuardTables } from './guard';

export type Tables = GuardTables;
