import type { Database } from './database';

/**
 * Prepares a query once per database. For a query that runs on every change, building the SQL costs
 * more than running it, and the phone's driver never finalizes the statements that it compiles.
 */
export function definePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
