import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const read = (file) => readFileSync(join(__dirname, file), 'utf8');

test('every resource and background task is declared at launch', () => {
  const declaring = readdirSync(join(__dirname, 'features'), {
    recursive: true,
  })
    .map((file) => `./features/${file}`.replaceAll('\\', '/'))
    .filter((file) => /(?<!\.spec)\.tsx?$/.test(file))
    .filter((file) => /define(Resource|BackgroundFetch)[<(]/.test(read(file)))
    .map((file) => file.replace(/\.tsx?$/, ''));
  const launched = read('at-launch.ts').match(/(?<=import ').+(?=')/g);
  expect(launched.sort()).toEqual(declaring.sort());
});
