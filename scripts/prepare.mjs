// An install from a git URL runs `prepare` and nothing else, so it must build.
// An install inside the checkout runs it too, and should stay quick.
import { realpathSync } from 'node:fs';
import { dirname, sep } from 'node:path';

const checkout = dirname(import.meta.dirname) + sep;
const startedIn = realpathSync(process.env.INIT_CWD ?? '.') + sep;

if (!startedIn.startsWith(checkout)) await import('./build.mjs');
