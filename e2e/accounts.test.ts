import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  apiAs,
  atRest,
  button,
  demoServer,
  EMAILED_CODE,
  EMAILED_LINK,
  enterCode,
  input,
  newParent,
  newStudent,
  openAs,
  openPage,
  passSignIn,
  PASSWORD,
  readMailAfter,
  request,
  see,
  signIn,
  submitPassword,
  tab,
} from './support';

const server = demoServer();
const NEW_PASSWORD = 'another-secret-7';
const storedKeys = page =>
  page.evaluate(() => [
    ...Object.keys(sessionStorage),
    ...Object.keys(localStorage),
  ]);

test('acceptance check 1: registering with the emailed code leads to "Link your first child"', async () => {
  const email = 'new.parent@example.test';
  const page = await openPage(server);
  await button(page, 'New parent? Register').click();
  await input(page, 'Your name').fill('Zoé Martin');
  await input(page, 'Email').fill(' New.Parent@example.test ');
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await see(page, 'Accept the privacy notice to continue');

  await page.getByRole('checkbox').check();
  const code = await readMailAfter(server, email, EMAILED_CODE, () =>
    button(page, 'Create account').click(),
  );
  await enterCode(page, code);

  await see(page, 'Link your first child');
  expect(new URL(page.url()).pathname).toBe('/app/home');
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('acceptance check 11: a deletion request signs out, and sign-in no longer works', async () => {
  const parent = await newParent(server);
  await newStudent(await apiAs(server, 'admin@demo.test'), {
    parent,
    balance: 650,
  });
  const page = await openAs(server, parent.user.email);
  await tab(page, 'Account').click();
  await button(page, 'Request data deletion').click();
  await see(page, 'Money left on account');
  await see(page, '€6.50');

  const deleteWith = async password => {
    await input(page, 'Current password').fill(password);
    await button(page, 'Delete my account').click();
    await button(page, 'Delete').click();
  };
  await deleteWith('not-my-password-1');
  await see(page, 'Wrong password');
  await deleteWith(PASSWORD);

  await see(page, 'Your account is closed');
  expect(await storedKeys(page)).toEqual([]);
  await submitPassword(page, parent.user.email);
  await see(page, 'Wrong email or password');
});

test('a newcomer gets into the demo from what the screens say, across a reload and a resend', async () => {
  const page = await openPage(server);
  await readMailAfter(server, 'staff@demo.test', EMAILED_CODE, () =>
    button(page, /Counter staff/).click(),
  );
  await see(page, 'We sent a code to staff@demo.test');
  const [mailbox] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Open the demo mailbox').click(),
  ]);
  await see(mailbox, EMAILED_CODE);
  await mailbox.close();

  await page.reload();
  const code = await readMailAfter(
    server,
    'staff@demo.test',
    EMAILED_CODE,
    () => button(page, 'Resend the code').click(),
  );
  await see(page, 'A new code is on its way');
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await tab(page, 'Dashboard').waitFor();
  expect(await tab(page, 'Students').count()).toBe(0);
});

test('a forgotten password is reset by the emailed link, which works once', async () => {
  const { email } = (await newParent(server)).user;
  const page = await openPage(server);
  await button(page, 'Forgot password?').click();
  await input(page, 'Email').fill(email);
  const link = await readMailAfter(server, email, EMAILED_LINK, () =>
    button(page, 'Send the link').click(),
  );
  const resetTo = async password => {
    await input(page, 'New password').fill(password);
    await button(page, 'Change password').click();
  };

  await page.goto(link);
  await resetTo('short');
  await see(page, 'Use at least 10 characters');
  await resetTo(NEW_PASSWORD);
  await see(page, 'Your password is changed');
  await signIn(server, page, email, NEW_PASSWORD);

  await page.goto(link);
  await resetTo(PASSWORD);
  await see(page, 'This link has expired or was already used');
});

test('five failed sign-ins show the 15-minute lock', async () => {
  const { email } = (await newParent(server)).user;
  for (let tries = 0; tries < 5; tries += 1)
    await expect(
      request(server, 'POST', '/auth/login', { email, password: 'wrong' }),
    ).rejects.toThrow();
  const page = await openPage(server);
  await submitPassword(page, email);
  await see(page, 'Sign-in is locked for 15 minutes');
});

test('an invitation opens its own account, also where someone else was signed in', async () => {
  const email = 'cashier@example.test';
  const admin = await apiAs(server, 'admin@demo.test');
  const link = await readMailAfter(server, email, EMAILED_LINK, () =>
    admin.post('/staff/invitations', { email }),
  );
  const page = await openAs(server, 'parent@demo.test');
  await see(page, 'Moreau');
  await page.goto(link);
  await input(page, 'Your name').fill('Sam Cashier');
  await input(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').check();
  await button(page, 'Create account').click();

  await tab(page, 'Dashboard').waitFor();
  await tab(page, 'Account').click();
  await see(page, 'Sam Cashier');
  expect(
    await page.evaluate(() => JSON.stringify(sessionStorage)),
  ).not.toContain('/children');
});

test('name, password and language are changed in Account, and the data can be downloaded', async () => {
  const parent = await newParent(server);
  const page = await openAs(server, parent.user.email, {
    path: '/app/account',
  });

  await button(page, 'Edit name').click();
  await input(page, 'Your name').fill('Łucja <b>Nowak</b>');
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Łucja <b>Nowak</b>' }).waitFor();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  expect(download.suggestedFilename()).toBe('my-cafeteria-data.json');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Łucja <b>Nowak</b>',
  );

  await button(page, 'Change password').click();
  await input(page, 'Current password').fill(PASSWORD);
  await input(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save').click();
  await see(page, 'Password changed');

  await button(page, 'Français').click();
  await see(page, 'Préférences');
  expect(await page.locator('html').getAttribute('lang')).toBe('fr');
  const { user } = await apiAs(server, parent.user.email, NEW_PASSWORD);
  expect(user).toMatchObject({ name: 'Łucja <b>Nowak</b>', language: 'fr' });
});

test('a message to support reaches the admin of the chosen child’s school', async () => {
  const page = await openAs(server, 'parent@demo.test', {
    path: '/app/support?subject=Receipt%2042',
  });
  const { items } = await (
    await apiAs(server, 'parent@demo.test')
  ).get('/children');
  await see(page, 'Which child is it about?');
  await input(page, 'Which child is it about?').selectOption({
    index: items.findIndex(child => child.currency === 'NZD'),
  });
  await input(page, 'Message').fill('Was this\ncharged twice?');

  await button(page, 'Send').click();
  await see(page, 'Message sent');

  const inbox = await (await apiAs(server, 'admin2@demo.test')).get('/support');
  expect(inbox.items[0]).toMatchObject({
    subject: 'Receipt 42',
    body: 'Was this\ncharged twice?',
    senderEmail: 'parent@demo.test',
  });
});

test('Back and reload keep their place, and nothing is left after signing out', async () => {
  const page = await openAs(server, 'parent@demo.test');
  const heading = name =>
    page.getByRole('heading', { name, level: 1 }).waitFor();
  await tab(page, 'Account').click();
  await button(page, 'Contact support').click();
  await input(page, 'Message').fill('Half a thought');
  await page.goBack();
  await button(page, 'Keep editing').click();
  expect(await input(page, 'Message').inputValue()).toBe('Half a thought');
  await expect.poll(() => new URL(page.url()).pathname).toBe('/app/support');

  await page.reload();
  await heading('Contact support');
  await page.goBack();
  await heading('Account');

  await button(page, 'Sign out').click();
  await heading('Sign in');
  expect(await storedKeys(page)).toEqual([]);
  await page.goBack();
  await heading('Sign in');
});

test('a link opened while signed out leads to its page, but not for the next user', async () => {
  const parent = await newParent(server);
  const child = await newStudent(await apiAs(server, 'admin@demo.test'), {
    parent,
  });
  const path = `/app/children/${child.id}?tab=transactions`;
  const page = await openPage(server, { path });
  await passSignIn(server, page, parent.user.email);
  await see(page, 'Low-balance alert');
  await expect.poll(() => page.url()).toBe(server.url + path);
  await page.goBack();
  await see(page, 'Recent activity');

  await tab(page, 'Activity').click();
  await tab(page, 'Account').click();
  await page.reload();
  await button(page, 'Sign out').click();
  await expect.poll(() => page.url()).toContain('sign-in');
  await page.goBack();
  await signIn(server, page, 'parent@demo.test');
  await atRest(page);
  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(
    'Home',
  );
});

test('a reload after the session ended comes back to its page', async () => {
  const parent = await newParent(server);
  const page = await openAs(server, parent.user.email, {
    path: '/health',
  });
  await parent.post('/account/password', {
    currentPassword: PASSWORD,
    password: NEW_PASSWORD,
  });
  await page.goto('/app/account/name');
  await see(page, 'Your session has ended');
  await passSignIn(server, page, parent.user.email, NEW_PASSWORD);
  await input(page, 'Your name').waitFor();
});

test('a session that was ended elsewhere returns to Sign in', async () => {
  const parent = await newParent(server);
  const page = await openAs(server, parent.user.email, {
    path: '/app/account',
  });
  await see(page, 'Preferences');
  await parent.post('/account/password', {
    currentPassword: PASSWORD,
    password: NEW_PASSWORD,
  });
  await see(page, 'Your session has ended');
  expect(await storedKeys(page)).toEqual([]);
});

test('the keyboard alone reaches a screen, and its focus follows', async () => {
  const page = await openAs(server, 'staff@demo.test', {
    path: '/app/account',
  });
  const focused = () =>
    page.evaluate(
      () =>
        document.activeElement.getAttribute('aria-label') ??
        (document.activeElement as HTMLElement).innerText,
    );
  const tabTo = name =>
    expect
      .poll(async () => {
        await page.keyboard.press('Tab');
        return focused();
      })
      .toMatch(name);

  await tabTo(/^\W*Edit name\W*$/);
  await page.keyboard.press('Enter');
  await expect.poll(focused).toBe('Edit name');
  await tabTo(/^Your name$/);
  await page.keyboard.type('Kim Keys');
  await tabTo(/^Save$/);
  await page.keyboard.press('Space');
  await page.getByRole('heading', { name: 'Kim Keys' }).waitFor();
});
