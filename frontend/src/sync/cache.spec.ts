import { DAY, noRecords, shiftDate, toIso } from '@family-care/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { PART_LENGTH, readLongText, writeLongText } from './long-text';
import { pack, unpack } from './packing';
import { settled } from './testing/manual-clock';
import { MemoryStorage } from './testing/memory-storage';
import { signUpBody, testFamily } from './testing/test-family';

const bytesOf = ({ items }) => Buffer.byteLength([...items.values()].join(''));

test('packing loses nothing, also of fields that only some records have', () => {
  const fields = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.jsonValue());
  const rows = fc.array(fields);
  fc.assert(
    fc.property(rows, (generated) => {
      const notes = Object.fromEntries(
        generated.map((row, n) => [`n${n}`, { ...row, id: `n${n}` }]),
      );
      const records = JSON.parse(JSON.stringify({ ...noRecords(), notes }));
      const stored = JSON.stringify(pack(records));
      expect(unpack(JSON.parse(stored))).toEqual(records);
    }),
    { seed: 1 },
  );
});

test('3 relatives with 12 medicines, 4 times a day, take under 1 MB however long the history', async () => {
  const { ana, ben, server, circleId, clock, put, addMedicine } =
    await testFamily();
  ben.kill();
  const times = ['08:00', '13:00', '18:00', '22:00'];
  const medicines = [];
  for (const displayName of ['Grandma', 'Grandpa', 'Aunt Rosa']) {
    const { id: memberId } = await put('members', {
      displayName,
      isCaredFor: true,
    });
    for (let n = 0; n < 12; n++) {
      medicines.push(
        await addMedicine({ memberId, times, name: `Medicine ${n}` }),
      );
    }
  }
  async function liveFor(days: number) {
    for (let day = 0; day < days; day++) {
      await clock.jumpTo(clock.now() + DAY);
      const date = toIso(clock.now()).slice(0, 10);
      for (const { id: medicationId, memberId, name, dose } of medicines) {
        for (const time of times) {
          const [id, version] = [randomUUID(), ++server.version];
          server.records.doses[id] = {
            ...{ id, circleId, version, medicationId, memberId, name, dose },
            ...{ date, time, status: 'taken', mismatch: false },
            ...{ reason: null, replaces: null, recordedBy: ana.user.id },
            recordedAt: toIso(Date.parse(`${date}T${time}Z`) + version),
          };
        }
      }
    }
    await ana.client.syncOnce();
    return bytesOf(ana.storage);
  }
  const afterAMonth = await liveFor(32);
  expect(afterAMonth).toBeLessThan(1_000_000);
  expect(await liveFor(15)).toBeLessThan(afterAMonth * 1.02);

  ana.setOnline(false);
  await ana.relaunch();
  const doses = Object.values(ana.circle(circleId).records.doses);
  expect(doses).toHaveLength(32 * 36 * 4);
  expect(doses[0].date).toBe(shiftDate('2027-01-12', 16));
});

describe('a text too long for one entry', () => {
  const text = `${'€'.repeat(PART_LENGTH - 1)}💊${'€'.repeat(PART_LENGTH)}`;

  test('is stored in whole characters, in parts well under 2 MB', async () => {
    const storage = new MemoryStorage();
    await writeLongText(storage, { key: 'k', text, stamp: 'a' });
    for (const part of storage.items.values()) {
      expect(Buffer.byteLength(part)).toBeLessThan(1_300_000);
      expect(part.isWellFormed()).toBe(true);
    }
    expect((await readLongText(storage, 'k')) === text).toBe(true);
    await writeLongText(storage, { key: 'k', text: 'short', stamp: 'b' });
    expect(storage.keys('')).toEqual(['k']);
  });

  test.each([1, 2, 3])('leaves the old text if write %i fails', async (nth) => {
    const storage = new MemoryStorage();
    await writeLongText(storage, { key: 'k', text, stamp: 'a' });
    let writes = 0;
    storage.fails = ({ isWrite }) => isWrite && ++writes === nth;
    const next = { key: 'k', text: `new ${text}`, stamp: 'b' };
    await expect(writeLongText(storage, next)).rejects.toThrow('disk');
    expect((await readLongText(storage, 'k')) === text).toBe(true);
    expect(storage.items.size).toBe(3);
  });
});

test.each([
  ['cut short', (text) => text.slice(0, 200)],
  ['of a later format', (text) => text.replace('"format":1', '"format":2')],
  ['from before a kind existed', (text) => text.replace('"notes"', '"other"')],
])('a cache that is %s is fetched afresh', async (_, spoil) => {
  const { ana, put, circleId, server } = await testFamily();
  await put('notes', { text: 'Hello' });
  await ana.client.stop();
  const [key] = ana.storage.keys('cache/');
  ana.storage.items.set(key, spoil(ana.storage.items.get(key)));
  await ana.relaunch();
  await settled();
  expect(ana.circle(circleId).records).toEqual(server.records);
});

test('older history is fetched page after page, and the cache does not grow', async () => {
  const { ana, server, circleId } = await testFamily();
  const at = '2026-03-01T10:00:00.000Z';
  const old = {
    memberId: null,
    authorId: ana.user.id,
    createdAt: at,
    updatedAt: at,
  };
  for (let n = 0; n < 1200; n++)
    server.store('notes', { ...old, text: `${n}` });
  await ana.client.signOut();
  await ana.client.signIn(signUpBody('Ana'));
  await ana.client.syncOnce();
  const before = bytesOf(ana.storage);

  const target = { circleId, kind: 'notes' } as const;
  const notes = await ana.client.fetchHistory(target, {});
  expect(new Set(notes.map(({ id }) => id)).size).toBe(1200);
  expect(await ana.client.fetchHistory(target, { limit: 1100 })).toHaveLength(
    1100,
  );
  await ana.client.syncOnce();
  expect(bytesOf(ana.storage)).toBe(before);

  ana.setOnline(false);
  const { id } = notes[0];
  const body = { text: 'Edited' };
  await ana.client.write(circleId, { method: 'PUT', kind: 'notes', id, body });
  expect(ana.circle(circleId).records.notes[id].createdAt).toBe(at);
});
