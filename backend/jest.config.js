module.exports = {
  roots: ['src'],
  testRegex: '\\.spec\\.ts$',
  transform: {
    '\\.ts$': [
      'ts-jest',
      {
        tsconfig: {
          isolatedModules: true,
          target: 'ES2022',
          module: 'commonjs',
          esModuleInterop: true,
          experimentalDecorators: true,
          emitDecoratorMetadata: true,
        },
      },
    ],
  },
  testTimeout: 120_000,
  // Each worker holds an embedded database, and Jest never frees its memory.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
};
