import { expect, test } from 'vitest';
import { button, demoServer, openAs, see, setClock } from '../support';
import { newFamily, rows, serveMeal } from '../support/family';

// Its own server, since the clock only moves forward.
const server = demoServer();

test('a meal in Auckland keeps its day and time on a phone in London', async () => {
  await setClock(server, Date.parse('2027-09-30T23:10:00Z'));
  const { admin, email, children } = await newFamily(
    server,
    [{ balance: 1000 }],
    'admin2@demo.test',
  );
  await serveMeal(admin, children[0]);
  const page = await openAs(server, email, { timezoneId: 'Europe/London' });
  await see(page, 'Ate today at 12:10');
  await rows(page).first().click();
  await see(page, '1 October 2027, 12:10');

  await page.goto(`/app/children/${children[0].id}/statement`);
  await see(page, 'October 2027');
  await see(page, 'Spent on 1 meal');
  await button(page, 'Last month').click();
  await see(page, 'Spent on 0 meals');
  expect(page.url()).toContain('to=2027-09-30');
});
