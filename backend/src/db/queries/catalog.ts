import { sql } from 'drizzle-orm';
import type { Db } from '../database';

type ForeignKey = { table: string; name: string; definition: string };

export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

export async function listForeignKeys(db: Db): Promise<ForeignKey[]> {
  const { rows } = await db.execute<ForeignKey>(sql`
    select relname as "table", conname as name, pg_get_constraintdef(key.oid) as definition
    from pg_constraint key join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = 'public'::regnamespace`);
  return rows;
}

/** Whether another process of this product is connected to the database. */
export async function hasOtherServers(db: Db): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select 1 from pg_stat_activity
    where datname = current_database() and application_name like 'family-care %'
      and application_name <> current_setting('application_name')`);
  return rows.length > 0;
}
