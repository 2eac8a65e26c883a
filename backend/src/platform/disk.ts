import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Resolves once the file's contents are on the disk itself. */
async function syncFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

export async function syncTree(directory: string): Promise<void> {
  const options = { recursive: true, withFileTypes: true } as const;
  for (const entry of await readdir(directory, options)) {
    if (entry.isFile()) await syncFile(join(entry.parentPath, entry.name));
  }
}
