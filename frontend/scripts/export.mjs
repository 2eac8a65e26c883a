import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const [target, directory = target === 'web' ? 'dist' : 'build'] =
  process.argv.slice(2);

// Hermes' compiler has no build for Linux on Arm, so the bundles stay JavaScript.
const platforms =
  target === 'web'
    ? ['--platform', 'web']
    : ['--platform', 'ios', '--platform', 'android', '--no-bytecode'];

execFileSync(
  process.execPath,
  [expo, 'export', ...platforms, '--output-dir', directory],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
