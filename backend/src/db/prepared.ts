import type { Db } from './database';

/**
 * Holds a prepared statement, built on first use with each database or
 * transaction: `const byId = prepared((db) => db.select()….prepare('name'))`,
 * then `byId(db).execute({ id })`.
 */
export function prepared<Statement>(
  build: (db: Db) => Statement,
): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    if (!statements.has(db)) statements.set(db, build(db));
    return statements.get(db) as Statement;
  };
}
