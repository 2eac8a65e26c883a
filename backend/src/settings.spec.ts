import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { readSettings, type Environment } from './settings';

it('listens on this machine alone by default', () => {
  expect(readSettings({})).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    DATA_DIR: resolve('data'),
    TRUST_PROXY: ['loopback'],
  });
});

it('takes an unedited copy of .env.example as the defaults', () => {
  const example = parseEnv(
    readFileSync(join(__dirname, '../../.env.example'), 'utf8'),
  );
  expect(readSettings(example as Environment)).toEqual(readSettings({}));
});

it.each([
  ['2', 2],
  ['10.0.0.0/8, loopback', ['10.0.0.0/8', 'loopback']],
])('reads TRUST_PROXY=%s', (value, expected) => {
  expect(readSettings({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});

it.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://care:secret@db/care'],
  ['PUBLIC_URL', 'care.example'],
  ['SMTP_URL', 'mail.example'],
  ['TRUST_PROXY', 'true'],
  ['OPERATOR_PHONE', 'call us'],
])('refuses %s=%s by name, without repeating the value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

it('says what TRUST_PROXY takes', () =>
  expect(() => readSettings({ TRUST_PROXY: 'true' })).toThrow('hops'));
