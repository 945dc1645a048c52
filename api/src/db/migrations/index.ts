import { up as users } from './001-users';
import { up as accounts } from './002-accounts';
import { up as guard } from './003-guard';
import { up as billing } from './004-billing';
import { up as news } from './005-news';
import { up as records } from './006-records';
import { up as protection } from './007-protection';

/** Add to the end. A released migration never changes. */
export const MIGRATIONS = [users, accounts, guard, billing, news, records, protection];
