// What dist/server.js exports: the command, and a server for tests and benchmarks.
export { createServer, type Server } from './server';
export { main } from './cli/main';
export { makeCoordinator } from './operator/coordinator';
export { seedSampleFamily } from './demo/sample-family';
export { readSettings } from './settings';
