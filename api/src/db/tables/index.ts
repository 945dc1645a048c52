import type { AccountTables } from './accounts';
import type { BillingTables } from './billing';
import type { GuardTables } from './guard';
import type { NewsTables } from './news';
import type { RecordTables } from './records';
import type { UserTables } from './users';

export type Tables = UserTables & AccountTables & GuardTables & BillingTables & NewsTables & RecordTables;
