import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { findBrowser } from './testing/find-browser.js';

if (findBrowser()) {
  const playwright = createRequire(import.meta.url).resolve(
    '@playwright/test/cli',
  );
  const { status } = spawnSync(
    process.execPath,
    [playwright, 'test', ...process.argv.slice(2)],
    { stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;
} else {
  console.log(
    'Skipped the browser journeys: no Chrome or Chromium was found. Install one, or set CHROME_PATH.',
  );
}
