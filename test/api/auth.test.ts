import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createEmail, PASSWORD, signUp } from '../support/apiClient';
import { test as apiTest } from '../support/apiTest';

const test = apiTest.extend({
  /** The body of a valid `/auth/activate` request for a new sign-up. */
  async activation({ server, anonymous }, provide) {
    const email = createEmail();
    await anonymous.requestBody('POST', '/auth/signup', { email });
    await provide({
      email,
      code: await server.inbox.readCode(email),
      displayName: 'Morgan',
      password: PASSWORD,
    });
  },
  async reset({ server, anonymous, manager }, provide) {
    const { email } = manager;
    await anonymous.requestBody('POST', '/auth/forgot', { email });
    await provide({ email, code: await server.inbox.readCode(email), password: 'a new password' });
  },
});

const postForStatus = async (client, path, body) =>
  (await client.sendRequest('POST', path, body)).status;

async function guessCodes(client, activation, guessCount) {
  const code = activation.code === '00000000' ? '11111111' : '00000000';
  await Promise.all(
    range(guessCount).map(() =>
      client.sendRequest('POST', '/auth/activate', { ...activation, code }),
    ),
  );
}

describe('codes', () => {
  test('a sign-up code starts a session without a company', async ({ anonymous, activation }) => {
    expect(await anonymous.requestBody('POST', '/auth/activate', activation)).toEqual({
      token: expect.any(String),
      member: null,
    });
  });

  test('a pasted code may contain spaces', async ({ anonymous, activation }) => {
    const code = ` ${activation.code.slice(0, 4)} ${activation.code.slice(4)}\n`;
    expect(await postForStatus(anonymous, '/auth/activate', { ...activation, code })).toBe(200);
  });

  test('a code works once, even for parallel requests', async ({ anonymous, reset }) => {
    const statuses = await Promise.all(
      range(3).map(() => postForStatus(anonymous, '/auth/reset', reset)),
    );
    expect(statuses.toSorted()).toEqual([204, 400, 400]);
  });

  test('a code expires after 30 minutes', async ({ server, anonymous, activation }) => {
    await server.queryRows(
      `update verification_codes set expires_at = expires_at - interval '30 minutes'`,
    );
    expect(await postForStatus(anonymous, '/auth/activate', activation)).toBe(400);
  });

  test.for([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong guesses the right code gets %i',
    async ([guessCount, expectedStatus], { anonymous, activation }) => {
      await guessCodes(anonymous, activation, guessCount);
      expect(await postForStatus(anonymous, '/auth/activate', activation)).toBe(expectedStatus);
    },
  );

  test('a new code replaces the previous one', async ({ server, anonymous, activation }) => {
    await anonymous.requestBody('POST', '/auth/signup', activation);
    const code = await server.inbox.readCode(activation.email);
    expect(await postForStatus(anonymous, '/auth/activate', activation)).toBe(400);
    expect(await postForStatus(anonymous, '/auth/activate', { ...activation, code })).toBe(200);
  });

  test('a reset code cannot activate', async ({ anonymous, reset }) => {
    expect(
      await postForStatus(anonymous, '/auth/activate', { ...reset, displayName: 'Morgan' }),
    ).toBe(400);
  });

  test('a short password does not spend the code', async ({ anonymous, activation }) => {
    expect(
      await postForStatus(anonymous, '/auth/activate', { ...activation, password: '1234567' }),
    ).toBe(400);
    expect(await postForStatus(anonymous, '/auth/activate', activation)).toBe(200);
  });

  test('no code is mailed for a sign-up with a login, or a reset without one', async ({
    server,
    anonymous,
    manager,
  }) => {
    expect(await postForStatus(anonymous, '/auth/signup', { email: manager.email })).toBe(204);
    expect(await postForStatus(anonymous, '/auth/forgot', { email: createEmail() })).toBe(204);
    await signUp(server);
    expect(server.inbox.unreadMails).toEqual([]);
  });
});

describe('sessions', () => {
  test('the email is trimmed and compared without case', async ({ anonymous, manager }) => {
    const session = await anonymous.requestBody('POST', '/auth/login', {
      email: ` ${manager.email.toUpperCase()} `,
      password: PASSWORD,
    });
    expect(session.member).toEqual(manager.member);
  });

  test('a wrong password and an unknown email get the same response', async ({
    anonymous,
    manager,
  }) => {
    for (const email of [manager.email, createEmail()]) {
      const response = await anonymous.sendRequest('POST', '/auth/login', {
        email,
        password: 'wrong',
      });
      expect(response).toMatchObject({
        status: 400,
        body: { message: 'Wrong email or password', code: 'invalid_credentials' },
      });
    }
  });

  test('logout ends the session', async ({ manager }) => {
    await manager.requestBody('POST', '/auth/logout');
    expect((await manager.sendRequest('GET', '/sync')).status).toBe(401);
  });

  test('a password reset ends every session', async ({ anonymous, manager, reset }) => {
    await anonymous.requestBody('POST', '/auth/reset', reset);
    expect((await manager.sendRequest('GET', '/sync')).status).toBe(401);
  });

  test('a password reset lifts the limit on sign-in failures', async ({ anonymous, reset }) => {
    await Promise.all(range(12).map(() => anonymous.sendRequest('POST', '/auth/login', reset)));
    await anonymous.requestBody('POST', '/auth/reset', reset);
    expect(await postForStatus(anonymous, '/auth/login', reset)).toBe(200);
  });

  test('a session expires after 30 days without use', async ({ server, manager }) => {
    await server.queryRows(
      `update sessions set last_used_at = now() - interval '30 days 1 second'`,
    );
    expect((await manager.sendRequest('GET', '/sync')).status).toBe(401);
  });

  test('using a session extends it', async ({ server, manager }) => {
    const ageSessions = () =>
      server.queryRows(`update sessions set last_used_at = last_used_at - interval '20 days'`);
    await ageSessions();
    await manager.fetchPage();
    await ageSessions();
    expect((await manager.sendRequest('GET', '/sync')).status).toBe(200);
  });

  test('passwords, tokens and codes are stored hashed', async ({ server, manager, reset }) => {
    const tables = await Promise.all(
      ['logins', 'sessions', 'verification_codes'].map((table) =>
        server.queryRows(`select * from ${table}`),
      ),
    );
    for (const secret of [PASSWORD, manager.token, reset.code])
      expect(JSON.stringify(tables)).not.toContain(secret);
  });

  test('200 people can sign up and sign in from one address', async ({ server, anonymous }) => {
    const statuses = await Promise.all(
      range(10).map(async () => {
        const workerStatuses = [];
        while (workerStatuses.length < 20) {
          const { email } = await signUp(server);
          workerStatuses.push(
            await postForStatus(anonymous, '/auth/login', { email, password: PASSWORD }),
          );
        }
        return workerStatuses;
      }),
    );
    expect(statuses.flat()).toEqual(Array(200).fill(200));
  });
});
