// Runs the convergence simulation: 1,000 seeds, or the seed or range given, such as 17 or 1-50.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

const wanted = process.argv[2] ?? '1-1000';
const [first, last = first] = wanted.split('-').map(Number);
if (!/^\d+(-\d+)?$/.test(wanted) || last < first) {
  console.error('Give a seed, such as 17, or a range, such as 1-50.');
  process.exit(2);
}

const jest = [
  '--experimental-vm-modules',
  '--disable-warning=ExperimentalWarning',
  'node_modules/jest/bin/jest.js',
  'with-phones/convergence',
  '--verbose=false',
];
const processes = Math.min(4, Math.ceil(availableParallelism() / 2));
const share = Math.ceil((last - first + 1) / processes);

const runs = [];
for (let from = first; from <= last; from += share) {
  const SEEDS = `${from}-${Math.min(from + share - 1, last)}`;
  const child = spawn(process.execPath, jest, {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, SEEDS },
    stdio: 'inherit',
  });
  runs.push(once(child, 'exit'));
}
const exits = await Promise.all(runs);
process.exitCode = exits.every(([status]) => status === 0) ? 0 : 1;
