// Installs and builds whatever is out of date. Needs nothing but Node.
// `node scripts/build.mjs [install|server|web]…` limits it to some steps.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';

process.chdir(join(import.meta.dirname, '..'));

const NOT_SOURCE =
  /^(node_modules|dist|build|testing|coverage|\..*|.*\.spec\.tsx?|.*\.md)$/;
const STAMPS = 'node_modules/.cache/built';

const packages = readdirSync('.').filter((name) =>
  existsSync(join(name, 'package.json')),
);
const shared = ['pnpm-lock.yaml', 'tsconfig.base.json', 'domain'];

const steps = {
  install: {
    command: 'npm run -s pnpm -- install --frozen-lockfile --prod=false',
    inputs: [
      'pnpm-lock.yaml',
      'pnpm-workspace.yaml',
      ...packages.map((name) => join(name, 'package.json')),
    ],
    outputs: packages.map((name) => join(name, 'node_modules')),
  },
  server: {
    directory: 'backend',
    command: 'node scripts/bundle.mjs',
    inputs: [...shared, 'backend'],
    outputs: ['dist/server.js', 'dist/family-care.js'],
  },
  web: {
    directory: 'frontend',
    command: 'node scripts/export.mjs web',
    inputs: [...shared, 'frontend'],
    outputs: ['dist/web/index.html'],
    afterwards() {
      rmSync('dist/web', { recursive: true, force: true });
      cpSync('frontend/dist', 'dist/web', { recursive: true });
    },
  },
};

function sourceFiles(path) {
  if (NOT_SOURCE.test(basename(path))) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => sourceFiles(join(path, name)));
}

function digestOf(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(sourceFiles).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function runIfStale(name) {
  const { directory, command, inputs, outputs, afterwards } = steps[name];
  const stamp = join(STAMPS, name);
  const digest = digestOf(inputs);
  const isFresh =
    [stamp, ...outputs].every((path) => existsSync(path)) &&
    readFileSync(stamp, 'utf8') === digest;
  if (isFresh) return;

  console.error(name === 'install' ? 'Installing…' : `Building: ${name}…`);
  rmSync(stamp, { force: true });
  // To stderr, because `npm pack` prints the tarball's name on stdout.
  const { status } = spawnSync(command, {
    cwd: directory,
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
  afterwards?.();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, digest);
}

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(steps)) runIfStale(name);
