import { DAY_MS } from '@cafeteria/contract';
import { expect, test } from 'vitest';
import {
  apiAs,
  atRest,
  demoServer,
  newParent,
  newStudent,
  openAs,
  see,
  serverNow,
  setClock,
} from './support';

const server = demoServer();

const nextPoll = page =>
  page.waitForResponse(
    response => response.url().includes('/notifications') && response.ok(),
  );
const alertOf = page => page.locator('[aria-live] > [role=button]');

async function family() {
  const admin = await apiAs(server, 'admin@demo.test');
  const parent = await newParent(server);
  const child = await newStudent(admin, {
    firstName: 'Inès',
    balance: 1200,
    parent,
  });
  const serve = () => admin.post('/checkins', { code: child.cardCode });
  return { parent, child, serve };
}

async function openAndWaitForPoll(email, path = '/app/account') {
  let firstPoll;
  const page = await openAs(server, email, {
    path,
    prepare: async opening => {
      firstPoll = nextPoll(opening);
    },
  });
  await firstPoll;
  return page;
}

test('acceptance check 9: crossing the threshold sends one alert, and a second meal sends none', async () => {
  const { parent, child, serve } = await family();
  const page = await openAndWaitForPoll(parent.user.email);

  await serve();
  await alertOf(page).waitFor();
  expect(await alertOf(page).textContent()).toMatch(/Inès.*8\.50/);
  await alertOf(page).click();
  await expect.poll(() => page.url()).toContain(child.id);
  await see(page, '€8.50');

  await setClock(server, serverNow() + DAY_MS);
  await serve();
  await nextPoll(page);
  await see(page, '€5.00');
  expect(await alertOf(page).count()).toBe(0);
  expect((await parent.get('/notifications')).items).toHaveLength(1);
});

test('a new device shows no old alert, and the switch stops new ones', async () => {
  const { parent, serve } = await family();
  await serve();
  expect((await parent.get('/notifications')).items).toHaveLength(1);

  const page = await openAndWaitForPoll(parent.user.email);
  // The device notes its place just before it shows what is new.
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('alerts')))
    .toContain('lastId');
  await atRest(page);
  expect(await alertOf(page).count()).toBe(0);

  await Promise.all([
    page.waitForRequest(
      request =>
        request.method() === 'DELETE' && request.url().endsWith('/devices'),
    ),
    page.getByRole('switch').click(),
  ]);
  expect(await parent.get('/account')).toMatchObject({
    notificationsEnabled: false,
  });
});
