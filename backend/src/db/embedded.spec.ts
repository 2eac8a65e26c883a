import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from './embedded';

// This rests on PGlite's internals. If an upgrade breaks it, commits are no longer durable.
it('syncs to the disk at every commit', async () => {
  const dataDir = fs.mkdtempSync(join(tmpdir(), 'family-care-'));
  const { db, close } = await openEmbedded(dataDir);
  try {
    await db.execute(sql`create table probe (count integer)`);
    const fsync = jest.spyOn(fs, 'fsyncSync');
    for (let count = 0; count < 50; count++) {
      fsync.mockClear();
      await db.execute(sql`insert into probe values (${count})`);
      expect(fsync).toHaveBeenCalled();
    }
  } finally {
    await close();
    fs.rmSync(dataDir, { recursive: true });
  }
});
