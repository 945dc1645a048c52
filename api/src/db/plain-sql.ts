import { CompiledQuery } from 'kysely';
import type { Queries } from './database';

/**
 * Runs SQL as written, for the few paths where building the query costs more than running it. Placeholders are
 * $1, $2 and so on for both databases, each used once and in order.
 */
export async function runSql<Row>(queries: Queries, text: string, parameters: unknown[]): Promise<Row[]> {
  return (await queries.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}
