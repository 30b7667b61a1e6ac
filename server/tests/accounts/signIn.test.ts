import { describe, expect, test } from 'vitest';
import {
  DAY,
  dump,
  HOUR,
  MINUTE,
  newEmail,
  PASSWORD,
  sharedWorld,
} from '../support/world';

const world = sharedWorld();

const lastMail = async email => (await world.mailTo(email))[0];
const codeFor = async email => /\d{6}/.exec((await lastMail(email)).text)[0];
const tokenIn = mail => /token=([\w-]+)/.exec(mail.text)[1];
const wrong = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const login = (email, password = PASSWORD) =>
  world.stranger.outcome('POST', '/auth/login', { email, password });
const registration = email => ({
  name: 'Ana',
  email,
  password: PASSWORD,
  consent: true,
});

async function signIn(email, password = PASSWORD) {
  const challenge = await world.stranger.post('/auth/login', {
    email,
    password,
  });
  return world.stranger.post('/auth/verify-code', {
    ...challenge,
    code: await codeFor(email),
  });
}

describe('registering', () => {
  test('acceptance check 1: register and enter the code, and the parent has no child yet', async () => {
    const email = newEmail();
    const challenge = await world.stranger.post('/auth/register', {
      ...registration(email.toUpperCase()),
      role: 'staff',
      isAdmin: true,
    });
    expect(await login(email)).toBe('401 wrong_credentials');
    const session = await world.stranger.post('/auth/verify-code', {
      ...challenge,
      code: await codeFor(email),
    });
    expect(session.user).toMatchObject({
      email,
      role: 'parent',
      isAdmin: false,
      schoolId: null,
    });
    expect(await world.as(session.accessToken).get('/children')).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test('a known address gets the same answer, and its account is untouched', async () => {
    const { email } = await world.user();
    const challenge = await world.stranger.post('/auth/register', {
      ...registration(email),
      password: 'another-pass-1',
    });
    expect(Object.keys(challenge)).toEqual(['challengeId']);
    expect((await lastMail(email)).subject).toMatch(/already have/);
    expect(
      await world.stranger.outcome('POST', '/auth/verify-code', {
        ...challenge,
        code: '000000',
      }),
    ).toBe('401 wrong_code');
    expect([await login(email, 'another-pass-1'), await login(email)]).toEqual([
      '401 wrong_credentials',
      '200',
    ]);
  });

  test.each([
    [{ password: 'short-1' }, 'password_weak'],
    [{ password: 'only-letters-here' }, 'password_weak'],
    [{ password: '12345678901' }, 'password_weak'],
    [{ consent: false }, 'consent_required'],
    [{ email: 'ana@' }, 'email_invalid'],
    [{ name: 'Ana\r\nBcc: x@example.test' }, 'control_characters'],
  ])('%j is refused as %s', async (change, code) => {
    expect(
      await world.stranger.outcome('POST', '/auth/register', {
        ...registration(newEmail()),
        ...change,
      }),
    ).toBe(`400 ${code}`);
  });
});

describe('the emailed code', () => {
  const begin = async () => {
    const { email } = await world.user();
    const challenge = await world.stranger.post('/auth/login', {
      email,
      password: PASSWORD,
    });
    const answer = code =>
      world.stranger.outcome('POST', '/auth/verify-code', {
        ...challenge,
        code,
      });
    return { email, challenge, answer, code: await codeFor(email) };
  };

  test('works once, even when sent twice at once', async () => {
    const { answer, code } = await begin();
    expect((await Promise.all([answer(code), answer(code)])).sort()).toEqual([
      '200',
      '401 challenge_ended',
    ]);
  });

  test('lasts 10 minutes', async () => {
    const { answer, code } = await begin();
    world.advance(10 * MINUTE);
    expect(await answer(code)).toBe('401 challenge_ended');
  });

  test('allows five tries, and Resend does not reset the count', async () => {
    const { email, challenge, answer, code } = await begin();
    for (let tries = 0; tries < 4; tries += 1)
      expect(await answer(wrong(code))).toBe('401 wrong_code');
    await world.stranger.post('/auth/resend-code', challenge);
    const resent = await codeFor(email);
    expect([await answer(wrong(resent)), await answer(resent)]).toEqual([
      '401 wrong_code',
      '401 challenge_ended',
    ]);
  });

  test('is capped at 20 unanswered a day', async () => {
    const { email, challenge } = await begin();
    for (let sent = 1; sent < 20; sent += 1)
      await world.stranger.post('/auth/resend-code', challenge);
    expect(await login(email)).toBe('429 rate_limited');
    world.advance(DAY);
    expect(await login(email)).toBe('200');
  });
});

describe('the lock', () => {
  test('five failures lock new sign-ins for 15 minutes, and leave open sessions alone', async () => {
    const user = await world.user();
    for (let tries = 0; tries < 5; tries += 1) {
      expect(
        await login(tries % 2 ? user.email.toUpperCase() : user.email, 'wrong'),
      ).toBe('401 wrong_credentials');
      world.advance(MINUTE);
    }
    world.advance(13 * MINUTE);
    expect(await login(user.email)).toBe('423 locked');
    expect(await user.outcome('GET', '/account')).toBe('200');
    world.advance(MINUTE);
    expect(await login(user.email)).toBe('200');
  });

  test('an unknown address locks too, and parallel guesses get no extra tries', async () => {
    const email = newEmail();
    const outcomes = await Promise.all(
      Array.from({ length: 12 }, () => login(email, 'wrong')),
    );
    expect(outcomes.filter(outcome => outcome.startsWith('401'))).toHaveLength(
      5,
    );
    expect(outcomes.filter(outcome => outcome === '423 locked')).toHaveLength(
      7,
    );
  });
});

describe('tokens', () => {
  const refresh = ({ refreshToken }) =>
    world.stranger.send('POST', '/auth/refresh', { refreshToken });

  test('an access token lasts 15 minutes, and a refresh gives new ones', async () => {
    const first = await signIn((await world.user()).email);
    world.advance(15 * MINUTE);
    expect(await world.as(first.accessToken).outcome('GET', '/account')).toBe(
      '401 unauthorized',
    );
    const { body: second } = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await world.as(second.accessToken).outcome('GET', '/account')).toBe(
      '200',
    );
  });

  test('a lost reply may be asked for again, but later reuse ends the family', async () => {
    const first = await signIn((await world.user()).email);
    const { body: second } = await refresh(first);
    world.advance(30_000);
    expect((await refresh(first)).body.refreshToken).toBe(second.refreshToken);
    world.advance(MINUTE);
    expect([
      (await refresh(first)).status,
      (await refresh(second)).status,
    ]).toEqual([401, 401]);
    expect(await world.as(second.accessToken).outcome('GET', '/account')).toBe(
      '401 unauthorized',
    );
  });

  test.each(['refresh token', 'bearer'])(
    'signing out by %s ends both tokens at once',
    async way => {
      const session = await signIn((await world.user()).email);
      const user = world.as(session.accessToken);
      await user.post('/devices', { platform: 'ios', token: 'local-1' });
      await (way === 'bearer'
        ? user.post('/auth/logout')
        : world.stranger.post('/auth/logout', session));
      expect([
        await user.outcome('GET', '/account'),
        (await refresh(session)).status,
      ]).toEqual(['401 unauthorized', 401]);
      expect(await dump(world)).not.toContain('local-1');
    },
  );

  test('no password, code or token is stored in clear, and logs name nobody', async () => {
    const { email } = await world.user();
    await world.stranger.post('/auth/forgot', { email });
    await world.stranger.post('/auth/login', { email, password: PASSWORD });
    const whileQueued = await dump(world);
    const mails = await world.mailTo(email);
    const session = await signIn(email);
    const stored = whileQueued + (await dump(world));
    for (const secret of [
      PASSWORD,
      mails[0].subject,
      tokenIn(mails[1]),
      session.refreshToken,
    ])
      expect(stored).not.toContain(secret);
    expect(stored).toContain('$argon2id$');
    expect(world.logs.join('')).not.toMatch(/@|token=|127\.0\.0\.1"/);
  });
});

describe('passwords', () => {
  test('a reset link works once, unlocks, and ends every session', async () => {
    const user = await world.user();
    for (let tries = 0; tries < 5; tries += 1) await login(user.email, 'wrong');
    expect(
      await world.stranger.post('/auth/forgot', { email: newEmail() }),
    ).toEqual(await world.stranger.post('/auth/forgot', user));
    const reset = {
      token: tokenIn(await lastMail(user.email)),
      password: 'a-new-password-7',
    };
    expect(
      await world.stranger.outcome('POST', '/auth/reset', {
        ...reset,
        password: 'weak',
      }),
    ).toBe('400 password_weak');
    await world.stranger.post('/auth/reset', reset);
    expect(await world.stranger.outcome('POST', '/auth/reset', reset)).toBe(
      '400 link_invalid',
    );
    expect(await user.outcome('GET', '/account')).toBe('401 unauthorized');
    expect([
      await login(user.email),
      await login(user.email, reset.password),
    ]).toEqual(['401 wrong_credentials', '200']);
  });

  test('a reset link lasts an hour, and an address gets five an hour', async () => {
    const { email } = await world.user();
    for (let asked = 0; asked < 7; asked += 1)
      await world.stranger.post('/auth/forgot', { email });
    const mails = await world.mailTo(email);
    expect(mails).toHaveLength(5);
    world.advance(HOUR);
    expect(
      await world.stranger.outcome('POST', '/auth/reset', {
        token: tokenIn(mails[0]),
        password: PASSWORD,
      }),
    ).toBe('400 link_invalid');
  });

  test('a change needs the present password, and ends the other sessions', async () => {
    const user = await world.user();
    const other = world.as((await signIn(user.email)).accessToken);
    const password = 'a-new-password-7';
    expect(
      await user.outcome('POST', '/account/password', {
        currentPassword: 'wrong',
        password,
      }),
    ).toBe('403 wrong_password');
    await user.post('/account/password', {
      currentPassword: PASSWORD,
      password,
    });
    expect([
      await user.outcome('GET', '/account'),
      await other.outcome('GET', '/account'),
    ]).toEqual(['200', '401 unauthorized']);
  });
});

describe('invitations', () => {
  const accept = async email =>
    world.stranger.send('POST', '/auth/accept-invitation', {
      ...registration(email),
      token: tokenIn(await lastMail(email)),
    });

  test('staff join by a link that works once, and lose access the moment they are disabled', async () => {
    const { admin, id } = await world.school();
    const email = newEmail();
    await admin.post('/staff/invitations', { email });
    expect((await admin.get('/staff')).items).toContainEqual(
      expect.objectContaining({ email, status: 'invited' }),
    );
    const { user, accessToken } = (await accept(email)).body;
    expect(user).toMatchObject({ role: 'staff', isAdmin: false, schoolId: id });
    expect((await accept(email)).body.code).toBe('link_invalid');

    await admin.patch(`/staff/${user.id}`, { disabled: true });
    expect([
      await world.as(accessToken).outcome('GET', '/staff/dashboard'),
      await login(email),
    ]).toEqual(['401 unauthorized', '401 wrong_credentials']);
    await admin.patch(`/staff/${user.id}`, { disabled: false });
    expect(await login(email)).toBe('200');
    expect(
      await admin.outcome('PATCH', `/staff/${admin.id}`, { disabled: true }),
    ).toBe('409 cannot_disable_self');
  });

  test('a withdrawn invitation is dead, and a student’s last invitation is the only one', async () => {
    const school = await world.school();
    const student = await school.student();
    const [staff, mistyped, email] = [newEmail(), newEmail(), newEmail()];
    await school.admin.post('/staff/invitations', {
      email: staff,
      isAdmin: true,
    });
    await school.admin.delete(`/staff/invitations?email=${staff}`);
    await school.admin.post(`/students/${student.id}/invitation`, {
      email: mistyped,
    });
    await school.admin.post(`/students/${student.id}/invitation`, { email });
    expect([
      (await accept(staff)).status,
      (await accept(mistyped)).status,
    ]).toEqual([400, 400]);
    expect((await accept(email)).body.user).toMatchObject({
      role: 'student',
      studentId: student.id,
    });
    expect(
      await school.admin.outcome('POST', `/students/${student.id}/invitation`, {
        email: newEmail(),
      }),
    ).toBe('409 student_has_account');
  });
});

test('emails follow the account’s language', async () => {
  const user = await world.user();
  expect(
    await user.patch('/account', { language: 'fr', name: ' Zoé ' }),
  ).toMatchObject({ language: 'fr', name: 'Zoé' });
  await login(user.email);
  expect((await lastMail(user.email)).text).toMatch(/^Votre code est \d{6}/);
});
