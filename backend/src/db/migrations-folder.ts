import { join } from 'node:path';

/** Beside this file in the source, and beside the bundle in the build. */
export const migrationsFolder = join(__dirname, 'migrations');
