import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

/** All that the database holds: each table's rows as one text. */
export async function everyTable(db: Db): Promise<Record<string, string>> {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const contents = tables.map(
    ({ name }) =>
      sql`(select coalesce(string_agg(t::text, E'\n' order by t::text), '')
           from ${sql.identifier(name)} t) as ${sql.identifier(name)}`,
  );
  const { rows } = await db.execute<Record<string, string>>(
    sql`select ${sql.join(contents, sql`, `)}`,
  );
  return rows[0];
}
