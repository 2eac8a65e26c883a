import { DAY, MINUTE, toIso } from '@family-care/domain';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createFamily, type TestFamily } from '../testing/test-family';
import { TestServer } from '../testing/test-server';

let smtp, received, isRefusing;
let server: TestServer;
let home: TestFamily;

beforeEach(async () => {
  [received, isRefusing] = [[], false];
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, done) =>
      done(isRefusing ? new Error('Try again later') : undefined),
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      received.push({
        to: envelope.rcptTo.map((r) => r.address),
        subject,
        text,
      });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  server = await new TestServer({
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Care <care@care.example>',
    },
    log: { debug() {}, info() {}, warn() {}, error() {} },
  }).start();
  home = await createFamily(server);
  await home.ben.patch('/me', { emailAlerts: true }).expect(200);
});

afterEach(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

async function enterFever(by = home.ana) {
  const reading = { type: 'temperature', value1: 39.7, unit: '°C' };
  const takenAt = toIso(server.clock.now());
  const body = { memberId: home.grandma.id, ...reading, takenAt };
  const { id } = await home.put('measurements', body, { by });
  await server.runJobs();
  return id;
}

it('emails those who ask, in their language, naming no medicine or reading', async () => {
  await home.addMedicine();
  server.clock.set('2027-01-12T10:00:00+01:00');
  await server.runJobs();
  await home.ben.patch('/me', { locale: 'es' }).expect(200);
  await enterFever();
  const to = [home.ben.user.email];
  expect(received).toMatchObject([
    { to, subject: 'Grandma: nobody has recorded the 09:00 medication' },
    { to, subject: 'Grandma: hay una medición fuera de rango' },
  ]);
  expect(received[0].text).toContain(`${server.url}/app/inbox`);
  expect(JSON.stringify(received)).not.toMatch(/Enalapril|5 mg|39\.7|temperat/);
});

it('emails nobody about a reading of their own entering', async () => {
  await enterFever(home.ben);
  expect(received).toEqual([]);
});

it('retries a refused mail, across a restart, and sends it once', async () => {
  isRefusing = true;
  await enterFever();
  isRefusing = false;
  await server.restart();
  await server.runJobs();
  expect(received).toEqual([]);
  for (const wait of [MINUTE, 60 * MINUTE]) {
    server.clock.advance(wait);
    await server.runJobs();
    expect(received).toHaveLength(1);
  }
});

it.each([
  ['is a day old', () => server.clock.advance(DAY)],
  ['is not wanted', () => home.ben.patch('/me', { emailAlerts: false })],
  ['is settled', (id) => home.ana.delete(`${home.path}/measurements/${id}`)],
])('drops a waiting mail whose alert %s', async (_, change) => {
  isRefusing = true;
  await change(await enterFever());
  isRefusing = false;
  server.clock.advance(MINUTE);
  await server.runJobs();
  expect(received).toEqual([]);
});

it('keeps a name with a line break inside the subject', async () => {
  const body = { displayName: 'Abuela\nMaría' };
  await home.put('members', body, { id: home.grandma.id });
  await enterFever();
  expect(received).toMatchObject([
    { subject: 'Abuela María: a reading is out of range' },
  ]);
});
