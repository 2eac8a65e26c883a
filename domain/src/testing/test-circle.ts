import {
  applyWrite,
  dosesBetween,
  newMember,
  noRecords,
  parseWrite,
  withChanges,
  type BodyOf,
  type Change,
  type Kind,
  type RecordOf,
  type Write,
} from '..';

export const ANA = 'user-ana';
export const BEN = 'user-ben';
export const GRANDMA = 'user-grandma';

/** An instant from Madrid's winter wall time, such as `01-12 09:00`. */
export function winter(wallTime: string) {
  return Date.parse(`2027-${wallTime.replace(' ', 'T')}:00+01:00`);
}

/** Ana (the admin), Ben, and Grandma, who is cared for in Madrid. */
export function testCircle(start = winter('01-10 06:00')) {
  let ids = 0;
  const newId = () =>
    `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
  const memberIds = { ana: newId(), ben: newId(), grandma: newId() };
  const deleted = new Set<string>();
  const founders = [
    [memberIds.ana, ANA, 'Ana'],
    [memberIds.ben, BEN, 'Ben'],
    [memberIds.grandma, GRANDMA, 'Grandma'],
  ].map(([id, userId, displayName]): Change => {
    const member = newMember({
      displayName,
      userId,
      access: 'account',
      timeZone: 'Europe/Madrid',
      now: start,
    });
    const record = { ...member, id, circleId: 'circle', version: 1 };
    return { kind: 'members', id, version: 1, record };
  });

  const circle = {
    now: start,
    version: 1,
    records: withChanges(noRecords(), founders),
    memberIds,
    newId,
    get grandma() {
      return circle.records.members[memberIds.grandma];
    },
    at(instant: number | string) {
      circle.now = typeof instant === 'string' ? winter(instant) : instant;
      return circle;
    },
    write<K extends Kind>(write: Write<K>, userId = ANA) {
      const { record, changes } = applyWrite(parseWrite(write), {
        circle: { id: 'circle', adminId: ANA, version: circle.version },
        userId,
        now: circle.now,
        records: circle.records,
        wasDeleted: deleted.has(write.id),
      });
      if (!record) deleted.add(write.id);
      circle.version += changes.length;
      circle.records = withChanges(circle.records, changes);
      return record as RecordOf<K>;
    },
    put<K extends Kind>(
      kind: K,
      body: BodyOf<K>,
      { id = newId(), by = ANA } = {},
    ) {
      return circle.write({ method: 'PUT', kind, id, body }, by);
    },
    remove<K extends Kind>(kind: K, id: string, by = ANA) {
      return circle.write({ method: 'DELETE', kind, id }, by);
    },
    editGrandma(fields: Partial<BodyOf<'members'>>, by = ANA) {
      const body = { displayName: 'Grandma', ...fields };
      return circle.put('members', body, { id: memberIds.grandma, by });
    },
    addMedicine(fields: Partial<BodyOf<'medications'>> = {}) {
      return circle.put('medications', {
        memberId: memberIds.grandma,
        name: 'Enalapril',
        dose: '5 mg',
        times: ['09:00'],
        startDate: '2027-01-01',
        ...fields,
      });
    },
    editMedicine(id: string, fields: Partial<BodyOf<'medications'>>) {
      const body = { ...circle.records.medications[id], ...fields };
      return circle.put('medications', body, { id });
    },
    doses(from: string, to = from) {
      const { records, grandma: member, now } = circle;
      return dosesBetween({ records, member, from, to, now });
    },
  };
  circle.editGrandma({ isCaredFor: true });
  return circle;
}

/** The reply that a refused action would get, with its status. */
export function refusalOf(action: () => unknown, locale = 'en') {
  try {
    action();
  } catch (refusal) {
    return { status: refusal.status, ...refusal.toReply(locale) };
  }
  throw new Error('It was not refused.');
}
