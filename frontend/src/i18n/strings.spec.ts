import { readdirSync } from 'node:fs';
import path from 'node:path';
import { defineStrings, translate } from './translate';

const source = path.join(__dirname, '..');
const modules = readdirSync(source, { recursive: true })
  .filter((file) => /strings(\/[\w-]+)?\.ts$/.test(file))
  .flatMap((file) => Object.values(require(path.join(source, file))))
  .filter((exported) => exported.namespace);

function placeholders(texts) {
  if (typeof texts === 'string')
    return texts.trim() && [...new Set(texts.match(/{{.*?}}/g))].sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, placeholders(text)]),
  );
}

test.each(modules)(
  '$namespace has the same texts and placeholders in both languages',
  ({ en, es }) => expect(placeholders(es)).toEqual(placeholders(en)),
);

test('no two modules share a namespace', () => {
  const namespaces = [...new Set(modules)].map(({ namespace }) => namespace);
  expect(namespaces).toEqual([...new Set(namespaces)]);
});

test("people's text is put in as it was typed", () => {
  const texts = { hello: 'Hello {{name}}, from {{sender}}' };
  const t = translate(defineStrings('sample', { en: texts, es: texts }));
  for (const name of ["O'Neil <b>", '$t(common:save)', '$&', '{{sender}}'])
    expect(t('hello', { name, sender: 'Ana' })).toBe(`Hello ${name}, from Ana`);
});
