import { expect, test } from 'vitest';
import {
  button,
  demoServer,
  EMAILED_CODE,
  openPage,
  readMailAfter,
  see,
  signIn,
  tab,
  input,
} from './support';
import { cardFrame, fakeCamera } from './support/camera';
import { registerAndLink, row, valueOf } from './support/school';

const PARENT = 'robin@example.test';

const server = demoServer();

// openPage fails the test if any request leaves localhost.
test('a parent tops up, a meal is served, and the parent sees both', async () => {
  const office = await openPage(server);
  await signIn(server, office, 'admin@demo.test');
  await tab(office, 'Students').click();
  await button(office, 'Add').click();
  await input(office, 'First name').fill('Tomás');
  await input(office, 'Last name').fill('Ferreira');
  await input(office, 'Class').fill('CE2');
  await button(office, 'Save').click();
  await row(office, 'New link code').click();
  const linkCode = await office
    .getByRole('dialog')
    .getByText(/^[A-Z0-9]{8}$/)
    .innerText();
  const cardCode = await valueOf(office, 'Card number');
  await office.close();

  const phone = await openPage(server);
  await registerAndLink(phone, PARENT, linkCode, submit =>
    readMailAfter(server, PARENT, EMAILED_CODE, submit),
  );
  await button(phone, /^Top up/).click();
  await button(phone, /^€20/).click();
  const opening = phone.waitForEvent('popup');
  await button(phone, 'Pay €20.00').click();
  const sheet = await opening;
  await see(phone, 'Pending');
  await sheet.getByLabel('Card number').fill('4242424242424242');
  await sheet.getByRole('button', { name: /^Pay/ }).click();
  await see(phone, 'Success');
  expect(await valueOf(phone, 'New balance for Tomás Ferreira')).toMatch(
    /^€20\.00/,
  );
  await button(phone, 'Done').click();
  await see(phone, 'No meal yet');
  let reloads = 0;
  phone.on('load', () => {
    reloads += 1;
  });

  const till = await openPage(server, {
    cameraFile: fakeCamera(cardFrame(cardCode)).file,
  });
  await signIn(server, till, 'staff@demo.test');
  await button(till, 'Scan').click();
  await see(till, 'Tomás Ferreira');
  await button(till, 'Confirm').click();
  await see(till, 'Tomás Ferreira served');

  await see(phone, /Ate today at \d\d:\d\d/);
  await see(phone, /^€16\.50$/);
  await see(phone, '−€3.50');
  expect(reloads).toBe(0);
});
