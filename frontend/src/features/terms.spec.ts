import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const source = path.join(__dirname, '..');
const files = readdirSync(source, { recursive: true }).filter((file) =>
  file.endsWith('strings.ts'),
);

test.each([
  ['medicación or medicamento', /medicinas?\b/i],
  ['móvil, since teléfono is the number', /\b(su|tu|este) teléfono/i],
  ['the tense of Spain for the recent past', /olvidaste|cancelaste/i],
])('the Spanish says %s', (_, stray) => {
  const straying = files.filter((file) =>
    stray.test(readFileSync(path.join(source, file), 'utf8')),
  );
  expect(files).not.toEqual([]);
  expect(straying).toEqual([]);
});
