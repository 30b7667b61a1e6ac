import { describe, expect, test } from 'vitest';
import { verifyLedger } from '../../src/ledger/verify';
import { paymentScene } from '../support/payments';
import { DAY, dump, newEmail, PASSWORD, sharedWorld } from '../support/world';

const world = sharedWorld();

test('acceptance check 11: deletion signs out at once, and erasure leaves the child and the books whole', async () => {
  const { school, parent, child, paid, history } = await paymentScene(world, 0);
  await parent.patch('/account', { name: 'Perpetua Quill' });
  const other = await world.user();
  await school.link(child, other);
  await paid();
  await parent.post('/support', {
    subject: 'From Perpetua',
    body: 'Call me on 0123',
  });
  await parent.post('/devices', {
    platform: 'android',
    token: 'device-of-perpetua',
  });

  expect(
    await parent.outcome('POST', '/account/deletion', { password: 'wrong' }),
  ).toBe('403 wrong_password');
  await parent.post('/account/deletion', { password: PASSWORD });
  const signIn = () =>
    world.stranger.outcome('POST', '/auth/login', {
      email: parent.email,
      password: PASSWORD,
    });
  expect([await parent.outcome('GET', '/account'), await signIn()]).toEqual([
    '401 unauthorized',
    '401 wrong_credentials',
  ]);

  await world.pass(DAY);
  const stored = await dump(world);
  for (const personal of ['erpetua', parent.email, 'Call me'])
    expect(stored).not.toContain(personal);
  expect((await history(other)).map(entry => entry.balanceAfter)).toEqual([
    2000,
  ]);
  expect(
    (await school.admin.get(`/transactions/${(await history(other))[0].id}`))
      .paidBy,
  ).toBeNull();
  expect([(await verifyLedger(world.db())).problems, await signIn()]).toEqual([
    [],
    '401 wrong_credentials',
  ]);
});

test('an admin erases an archived student with nothing left to refund, wherever the name was copied', async () => {
  const [school, parent] = [await world.school(), await world.user()];
  const child = await school.student({
    firstName: 'Ignatius',
    externalId: 'roll-77',
    cardCode: 'OLD-CARD',
    balance: 1000,
    parents: [parent],
  });
  const pupil = await world.user({
    name: 'Ignatius M',
    role: 'student',
    schoolId: school.id,
    studentId: child.id,
  });
  await school.admin.post(
    `/transactions/${(await school.serve(child)).id}/reverse`,
    { reason: 'Ignatius was ill' },
  );
  const erase = () =>
    school.admin.outcome('POST', `/students/${child.id}/erasure`);
  expect(await erase()).toBe('409 student_active');
  await school.admin.patch(`/students/${child.id}`, { status: 'archived' });
  expect(await erase()).toBe('409 student_has_balance');
  await school.admin.post('/payouts', { studentId: child.id, amount: 1000 });
  expect(await erase()).toBe('200');

  expect(await dump(world)).not.toMatch(/ignatius|roll-77|OLD-CARD/i);
  expect([
    await world.mailTo(parent.email),
    (await parent.get('/children')).items,
  ]).toEqual([[], []]);
  expect(await pupil.outcome('GET', '/account')).toBe('401 unauthorized');
  expect((await school.admin.get('/transactions')).items).toHaveLength(4);
  expect(
    await school.admin.outcome('PATCH', `/students/${child.id}`, {
      status: 'active',
    }),
  ).toBe('409 student_erased');
});

test('a download holds one’s own data and consent, and no secret', async () => {
  const { parent, paid } = await paymentScene(world);
  const topup = await paid();
  const data = await parent.get('/account/export.json');
  expect(data).toMatchObject({
    account: { email: parent.email },
    consent: {
      noticeVersion: expect.any(String),
      givenAt: new Date(world.clock.now()).toISOString(),
    },
    students: [{ balance: 2400 }],
    transactions: [{ amount: 400 }, { amount: 2000 }],
    onlinePayments: [{ reference: topup.reference }],
  });
  expect(JSON.stringify(data)).not.toMatch(/argon2|sealed|cardCode/);
});

test('provider keys and what a webhook says of the card are never stored in clear', async () => {
  const { school, paid } = await paymentScene(world);
  await paid();
  const { apiKey, webhookKey } = world.sandbox.profiles.get(`pro_${school.id}`);
  const kept = (await dump(world)) + world.logs.join('');
  for (const secret of [apiKey, webhookKey, 'last4', 'card_isin', '_secret_'])
    expect(kept).not.toContain(secret);
});

describe('support', () => {
  test('goes to the child’s school, whose admin answers once, by email', async () => {
    const { school, parent } = await paymentScene(world);
    const second = await world.school();
    const { id: studentId } = await second.student({ parents: [parent] });
    const { id } = await parent.post('/support', {
      subject: 'Lunch <b>',
      body: 'Line one\nLine two',
      studentId,
    });
    expect([
      (await school.admin.get('/support')).items,
      (await world.mailTo(second.admin.email)).length,
    ]).toEqual([[], 1]);
    expect(
      (await second.admin.get('/support?status=open')).items,
    ).toMatchObject([{ id, senderEmail: parent.email }]);
    await second.admin.post(`/support/${id}/reply`, { reply: 'Sorted' });
    expect((await world.mailTo(parent.email))[0]).toMatchObject({
      subject: 'Re: Lunch <b>',
      text: expect.stringMatching(/^Sorted/),
    });
    expect(
      await second.admin.outcome('POST', `/support/${id}/reply`, {
        reply: 'Again',
      }),
    ).toBe('409 already_answered');
  });

  test('goes to the operator when no child is linked', async () => {
    const email = newEmail();
    await (
      await world.user({ email })
    ).post('/support', { subject: 'No code', body: 'Help' });
    expect(await world.mailTo('help@example.test')).toMatchObject([
      { subject: 'No code', replyTo: email },
    ]);
  });
});
