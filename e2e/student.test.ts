import { MINUTE_MS } from '@cafeteria/contract';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import {
  apiAs,
  button,
  demoServer,
  invitedStudent,
  newStudent,
  onServerTime,
  openAs,
  see,
  serverNow,
  tab,
} from './support';

const server = demoServer();

const picture = page => page.getByRole('img', { name: 'Your QR code' });

async function decode(target) {
  const { data, width, height } = PNG.sync.read(await target.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
}

/** The page itself still loads, as an installed app would; no call to the API does. */
const cutOffApi = page =>
  page.route('**/*', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.abort()
      : route.fallback(),
  );

test('a screenshot of Student home gives a code that pays, on a phone whose clock is wrong', async () => {
  const admin = await apiAs(server, 'admin@demo.test');
  const { id } = await newStudent(admin, { balance: 1000 });
  const page = await openAs(server, await invitedStudent(server, admin, id), {
    prepare: opening =>
      opening.clock.setSystemTime(serverNow() + 20 * MINUTE_MS),
  });
  await see(page, /Refreshes in \d+ s/);

  const { location, version } = await decode(picture(page));
  const moduleWidth =
    (location.topRightCorner.x - location.topLeftCorner.x) / (17 + 4 * version);
  expect(location.topLeftCorner.x / moduleWidth).toBeGreaterThanOrEqual(4);

  await admin.post('/checkins', { code: (await decode(page)).data });
  await see(page, '€6.50');
  await see(page, '−€3.50');
});

test('offline after a reload, the balance stays readable and the codes go on for half an hour', async () => {
  const page = await openAs(server, 'student@demo.test', {
    prepare: onServerTime,
  });
  await see(page, 'No meal yet today');
  const balance = await page.getByText(/^€/).first().textContent();
  const slotOf = async () =>
    Number((await decode(picture(page))).data.split('.')[1]);
  const firstSlot = await slotOf();

  await cutOffApi(page);
  await page.reload();
  await see(page, /Offline – last updated \d\d:\d\d/);
  await see(page, balance);

  await page.clock.setSystemTime(serverNow() + 10 * MINUTE_MS);
  await expect.poll(slotOf).toBeGreaterThanOrEqual(firstSlot + 10);
  await page.clock.setSystemTime(serverNow() + 40 * MINUTE_MS);
  await see(page, 'No code to show');

  await page.unrouteAll();
  await picture(page).waitFor();
  await page.getByText('Offline').waitFor({ state: 'hidden' });
});

test('the history has a bar for each of 30 days, and scrolls back through older meals', async () => {
  const page = await openAs(server, 'student@demo.test');
  await tab(page, 'History').click();
  await page.locator('canvas').waitFor();
  expect(await page.getByTestId(/^bar-/).count()).toBe(30);

  const secondPage = page.waitForResponse(/meals\?.*cursor=/);
  let arrived = false;
  void secondPage.then(() => {
    arrived = true;
  });
  await page.mouse.move(200, 600);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 1500);
      return arrived;
    })
    .toBe(true);
  await button(page, /Meal/).last().click();
  await expect.poll(() => page.url()).not.toContain('history');
});

test('without WebGL the 30 days are shown as text', async () => {
  const page = await openAs(server, 'student@demo.test', {
    webgl: false,
    path: '/app/history',
  });
  await see(page, 'Last 30 days');
  expect(await page.getByText(/^€\d\.\d\d$/).count()).toBeGreaterThanOrEqual(
    30,
  );
  expect(await page.locator('canvas').count()).toBe(0);
});
