import { HOUR, MINUTE } from '@family-care/domain';
import { randomUUID } from 'node:crypto';
import { useTestServer } from './testing/test-server';

// The API as an outside programmer meets it: only the required fields, every
// write sent twice, and each record sent back as it was received.

const server = useTestServer();
const NOW = '2027-01-12T07:00:00.000Z';
let ana, path, circleId, memberId;

beforeEach(async () => {
  server.clock.set(NOW);
  ana = await server.signUp({ timeZone: undefined });
  circleId = (await ana.post('/circles', { name: 'Home' }).expect(201)).body.id;
  path = `/circles/${circleId}`;
  ({ id: memberId } = await put(`${path}/members`, {
    displayName: 'Grandma',
    isCaredFor: true,
    livesAlone: false,
    timeZone: 'Europe/Madrid',
  }));
});

async function get(url, by = ana) {
  return (await by.get(url).expect(200)).body;
}

/** Neither the repeat nor the echo may change the record or the circle. */
async function put(list, body, id: string = randomUUID()) {
  const { body: record } = await ana.put(`${list}/${id}`, body).expect(200);
  const { version } = await get(path);
  await ana.put(`${list}/${id}`, body).expect(200, record);
  await ana.put(`${list}/${id}`, record).expect(200, record);
  expect((await get(path)).version).toBe(version);
  return record;
}

const medicine = () => ({
  memberId,
  name: 'Enalapril',
  dose: '5 mg',
  times: ['09:00'],
  startDate: '2027-01-12',
  active: true,
});

it.each([
  ['medications', medicine, () => ({ endDate: null }), { dose: '10 mg' }],
  [
    'measurements',
    () => ({
      memberId,
      type: 'temperature',
      value1: 38.4,
      unit: '°C',
      takenAt: NOW,
    }),
    () => ({ value2: null, enteredBy: ana.user.id, flagged: true }),
    { value1: 36.4 },
  ],
  [
    'tasks',
    () => ({ memberId, title: 'Walk', recurrence: 'none' }),
    () => ({ weekdays: null, dueTime: null, date: '2027-01-12' }),
    { title: 'Stroll' },
  ],
  [
    'notes',
    () => ({ text: 'Slept well' }),
    () => ({
      memberId: null,
      authorId: ana.user.id,
      createdAt: NOW,
      updatedAt: NOW,
    }),
    { text: 'Slept badly' },
  ],
  [
    'reminders',
    () => ({
      toMemberId: memberId,
      text: 'Water',
      sendAt: '2027-01-12T10:00:00.000Z',
    }),
    () => ({ fromUserId: ana.user.id, status: 'scheduled' }),
    { text: 'Tea' },
  ],
  [
    'events',
    () => ({
      kind: 'appointment',
      title: 'Doctor',
      start: '2027-01-12T10:00:00.000Z',
    }),
    () => ({
      memberId: null,
      end: null,
      location: null,
      bookingId: null,
      createdBy: ana.user.id,
    }),
    { title: 'Dentist' },
  ],
])(
  '%s are written, listed, edited and deleted',
  async (kind, body, filled, edit) => {
    const list = `${path}/${kind}`;
    const record = await put(list, body());
    expect(record).toMatchObject({ ...body(), ...filled(), circleId });
    expect(await get(`${list}?from=2027-01-12&to=2027-01-12`)).toEqual([
      record,
    ]);

    server.clock.advance(MINUTE);
    const edited = await put(list, { ...record, ...edit }, record.id);
    expect(await get(list)).toEqual([{ ...edited, ...edit }]);

    await ana.delete(`${list}/${record.id}`).expect(200);
    await ana.delete(`${list}/${record.id}`).expect(200);
    await ana.put(`${list}/${record.id}`, body()).expect(409);
    expect(await get(list)).toMatchObject(
      kind === 'reminders' ? [{ status: 'cancelled' }] : [],
    );
  },
);

it('takes a dose from pending to missed, taken and back', async () => {
  const { id: medicationId } = await put(`${path}/medications`, medicine());
  const slot = { medicationId, date: '2027-01-12', time: '09:00' };
  const dose = async () => (await get(`${path}/doses?memberId=${memberId}`))[0];
  expect(await dose()).toMatchObject({
    ...slot,
    name: 'Enalapril',
    dose: '5 mg',
    scheduledAt: '2027-01-12T08:00:00.000Z',
    status: 'pending',
    recordedBy: null,
    recordedAt: null,
    entries: [],
  });
  server.clock.advance(2 * HOUR);
  expect((await dose()).status).toBe('missed');

  const recordedAt = '2027-01-12T09:00:00.000Z';
  const entry = await put(`${path}/doses`, {
    ...slot,
    status: 'taken',
    recordedAt,
  });
  expect(await dose()).toMatchObject({
    status: 'taken',
    recordedBy: ana.user.id,
    recordedAt,
    entries: [entry],
  });
  await put(`${path}/doses`, {
    ...slot,
    status: 'undone',
    recordedAt,
    replaces: entry.id,
  });
  expect(await dose()).toMatchObject({ status: 'missed', recordedBy: null });
});

it('ticks a task and takes the tick back', async () => {
  const { id: taskId } = await put(`${path}/tasks`, {
    memberId,
    title: 'Walk',
    recurrence: 'daily',
  });
  const date = '2027-01-12';
  const tick = (done) =>
    put(`${path}/tasks/${taskId}/completions`, { done, doneAt: NOW }, date);
  expect(await tick(true)).toMatchObject({
    taskId,
    date,
    done: true,
    doneBy: ana.user.id,
    doneAt: NOW,
  });
  expect((await tick(false)).done).toBe(false);
});

it('sends the user back unchanged', async () => {
  const { body: user } = await ana
    .patch('/me', { policyNumber: 'P-1' })
    .expect(200);
  await ana.patch('/me', user).expect(200, user);
  await ana.put('/me/activity').expect(204);
});

it('books a visit at the price that applies, and lowers it on verification', async () => {
  const carla = await server.signUpCoordinator();
  const prices = { priceCustomer: 1500, priceStandard: 2000 };
  const service = '/requests/services/hourly-care';
  await carla.put(service, prices).expect(200);
  await carla.put(service, prices).expect(200);
  expect(await get(`${service}/price-changes`, carla)).toHaveLength(1);
  const asked = {
    serviceId: 'hourly-care',
    circleId,
    address: 'Calle Mayor 1',
    date: '2027-01-15',
    slot: 'morning',
    hours: 3,
  };
  const request = await put('/requests', asked);
  expect(request).toMatchObject({
    ...asked,
    requesterId: ana.user.id,
    beneficiaryMemberId: null,
    priceQuoted: 6000,
    status: 'pending',
    createdAt: NOW,
  });
  const url = `/requests/${request.id}`;

  const policy = `/requests/policies/${ana.user.id}`;
  for (const customerStatus of ['none', 'verified']) {
    await ana.patch('/me', { policyNumber: 'P-1' }).expect(200);
    const { body } = await carla.put(policy, { customerStatus }).expect(200);
    await carla.put(policy, { customerStatus }).expect(200, body);
  }
  expect(await get('/me/inbox')).toMatchObject([
    { kind: 'policy' },
    { kind: 'policy' },
  ]);

  const proposedStart = '2027-01-16T10:00:00+01:00';
  await carla.post(`${url}/propose`, { proposedStart }).expect(200);
  await ana.post(`${url}/accept`, { proposedStart }).expect(200);
  expect(await get(url)).toMatchObject({
    status: 'confirmed',
    confirmedStart: '2027-01-16T09:00:00.000Z',
    priceQuoted: 4500,
  });
  expect(await get(`${path}/events`)).toMatchObject([
    { kind: 'professionalVisit', bookingId: request.id },
  ]);
  await ana.post(`${url}/cancel`).expect(200);
  expect(await get(`${path}/events`)).toEqual([]);
});
