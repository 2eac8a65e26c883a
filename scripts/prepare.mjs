// An install from a git URL runs `prepare` and nothing else, so it must build.
// An install inside the checkout runs it too, and should stay quick.
import { realpathSync } from 'node:fs';
import { dirname, sep } from 'node:path';

const checkout = dirname(import.meta.dirname) + sep;
const startedIn = realpathSync(process.env.INIT_CWD ?? '.') + sep;

// npm would link the command to its temporary clone, and then delete that.
if (
  process.env.npm_config_global === 'true' &&
  checkout.includes(`${sep}git-clone`)
) {
  console.error(
    "npm can't install globally from a git URL. Leave out --global, or install the tarball from `npm pack`.",
  );
  process.exit(1);
}

if (!startedIn.startsWith(checkout)) await import('./build.mjs');
