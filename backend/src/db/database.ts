import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import type { Settings } from '../settings';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';
import { establishEpoch } from './queries/epoch';

type Rows<Row> = { rows: Row[] };

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** Drizzle on either database, or a transaction. Query functions take one. */
export type Db = PgDatabase<RowsResult>;

/** An open, migrated database. */
export type Connection = { db: Db; pool?: Pool; close(): Promise<void> };

export abstract class Database {
  abstract readonly db: Db;
  /** Set on PostgreSQL only, where other processes may share the data. */
  abstract readonly pool?: Pool;
  /** Changes when the data is restored from a backup. */
  abstract readonly epoch: string;
  abstract close(): Promise<void>;
}

export async function openDatabase(settings: Settings): Promise<Database> {
  return withEpoch(
    settings.DATABASE_URL
      ? await openPostgres(settings.DATABASE_URL)
      : await openEmbedded(settings.DATA_DIR),
  );
}

export async function withEpoch(connection: Connection): Promise<Database> {
  return { ...connection, epoch: await establishEpoch(connection.db) };
}
