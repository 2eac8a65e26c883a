import { HOUR, MINUTE, sessionSchema } from '@family-care/domain';
import { sessions, users } from '../db/schema/accounts';
import { PASSWORD, signUpBody } from '../testing/api-client';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();
beforeEach(() => server.clock.advance(2 * HOUR));

function signIn(email, password, from = '192.0.2.1') {
  return server.guest
    .post('/auth/login', { email, password })
    .set('X-Forwarded-For', from);
}

describe('signing up', () => {
  it('returns a session for a plain member, whatever the body claims', async () => {
    const claims = { role: 'coordinator', customerStatus: 'verified' };
    const { body } = await server.guest
      .post('/auth/signup', signUpBody(claims))
      .expect(201);
    expect(sessionSchema.parse(body)).toEqual(body);
    expect(body.user).toMatchObject({
      role: 'member',
      customerStatus: 'none',
      hasPassword: true,
    });
    await server.as(body.token).get('/me').expect(200, body.user);
  });

  it('leaves a policy number pending', async () => {
    const { user } = await server.signUp({ policyNumber: ' ab-1 ' });
    expect(user).toMatchObject({
      policyNumber: 'AB-1',
      customerStatus: 'pending',
    });
  });

  it('names each bad field in the language asked for', async () => {
    const { body } = await server.guest
      .post(
        '/auth/signup',
        signUpBody({ name: ' ', email: 'ana', password: 'short' }),
      )
      .set('Accept-Language', 'es-ES,es;q=0.9')
      .expect(422);
    expect(Object.keys(body.fields)).toEqual(['name', 'email', 'password']);
    expect(body.fields.password).toBe('Usa al menos 8 caracteres.');
  });

  it.each(['Password1', 'iloveyou', '12345678', 'zzzzzzzzzzzz', '        '])(
    'refuses the password "%s"',
    async (password) => {
      const { body } = await server.guest
        .post('/auth/signup', signUpBody({ password }))
        .expect(422);
      expect(body).toMatchObject({
        code: 'commonPassword',
        fields: { password: expect.any(String) },
      });
    },
  );

  it('gives an email to only one of those who ask together', async () => {
    const replies = await Promise.all(
      ['twin@example.com', ' Twin@Example.com '].map((email) =>
        server.guest.post('/auth/signup', signUpBody({ email })),
      ),
    );
    expect(replies.map(({ body }) => body.code).sort()).toEqual([
      'emailTaken',
      undefined,
    ]);
  });

  it('stores neither the password nor the token', async () => {
    const { token } = await server.signUp();
    const stored = JSON.stringify([
      await server.db.select().from(users),
      await server.db.select().from(sessions),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(PASSWORD);
  });
});

describe('signing in and out', () => {
  it('ignores case and spaces in the email', async () => {
    const { user } = await server.signUp({ email: 'luis@example.com' });
    const { body } = await signIn(' Luis@Example.COM ', PASSWORD).expect(200);
    expect(body.user).toEqual(user);
  });

  it('counts all 128 characters of a password', async () => {
    const start = 'año nuevo '.repeat(13).slice(0, 127);
    const { user } = await server.signUp({ password: `${start}a` });
    await signIn(user.email, `${start}b`).expect(401);
    await signIn(user.email, `${start}a`).expect(200);
  });

  it('takes an accent however the keyboard encodes it', async () => {
    const { user } = await server.signUp({ password: 'café con limón' });
    await signIn(user.email, 'café con limón'.normalize('NFD')).expect(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { user } = await server.signUp();
    const { body } = await signIn(user.email, 'not the password').expect(401);
    await signIn('nobody@example.com', PASSWORD).expect(401, body);
  });

  it('ends only the session that signs out', async () => {
    const ana = await server.signUp();
    const { body } = await signIn(ana.user.email, PASSWORD);
    await ana.post('/auth/logout').expect(204);
    await ana.get('/me').expect(401);
    await server.as(body.token).get('/me').expect(200);
  });
});

describe('guessing passwords', () => {
  async function guess(email, from, times) {
    const tries = Array.from({ length: times }, () =>
      signIn(email, 'wrong', from),
    );
    return (await Promise.all(tries)).filter(({ status }) => status === 401)
      .length;
  }

  it('stops one network after ten, even sent together, until the window ends', async () => {
    const { email } = (await server.signUp()).user;
    expect(await guess(email, '198.51.100.7', 15)).toBe(10);
    server.clock.advance(5 * MINUTE);
    await signIn(email, PASSWORD, '198.51.100.7')
      .expect(429)
      .expect('Retry-After', '600');
    await signIn(email, PASSWORD, '198.51.100.8').expect(200);
    server.clock.advance(10 * MINUTE);
    await signIn(email, PASSWORD, '198.51.100.7').expect(200);
  });

  it('does not count right passwords', async () => {
    const { email } = (await server.signUp()).user;
    for (let count = 0; count < 11; count++)
      await signIn(email, PASSWORD).expect(200);
  });

  it.each([
    [
      'a forged address before the real one',
      '198.51.100.9',
      '10.1.1.1, 198.51.100.9',
    ],
    ['another address in the same IPv6 network', '2001:db8::1', '2001:db8::2'],
    ['another port', '198.51.100.9:1000', '198.51.100.9:1001'],
  ])('is not fooled by %s', async (_, first, second) => {
    const { email } = (await server.signUp()).user;
    await guess(email, first, 10);
    await signIn(email, PASSWORD, second).expect(429);
  });

  it('stops many networks together, but lets the owner in from a usual one', async () => {
    const { email } = (await server.signUp()).user;
    await signIn(email, PASSWORD, '192.0.2.50').expect(200);
    for (let host = 1; host <= 5; host++)
      await guess(email, `203.0.113.${host}`, 10);
    await signIn(email, 'wrong', '203.0.113.6').expect(429);
    await signIn(email, PASSWORD, '192.0.2.50').expect(200);
  });
});
