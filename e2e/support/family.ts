import { shiftDays } from '@cafeteria/contract';
import type { Page } from 'playwright-core';
import { apiAs, newParent, newStudent, type Api } from './api';
import type { Server } from './server';

export const ACCEPTED_CARD = '4242424242424242';
export const REFUSED_CARD = '4000000000000002';

const offices = new Map<string, Promise<Api>>();

/** One session for all of a file's tests, since emailed codes are capped. */
export function officeOf(server: Server, email = 'admin@demo.test') {
  const key = `${server.url} ${email}`;
  if (!offices.has(key)) offices.set(key, apiAs(server, email));
  return offices.get(key) as Promise<Api>;
}

/** A new parent, with a linked child for each set of fields. */
export async function newFamily(
  server: Server,
  students: Parameters<typeof newStudent>[1][],
  adminEmail?: string,
) {
  const admin = await officeOf(server, adminEmail);
  const parent = await newParent(server);
  const children = [];
  for (const fields of students)
    children.push(await newStudent(admin, { ...fields, parent }));
  return { admin, parent, email: parent.user.email as string, children };
}

/** Serves today's meal, or records one for an earlier day. */
export async function serveMeal(staff: Api, student: any, daysAgo = 0) {
  const { localDate } = await staff.get('/staff/dashboard');
  const body =
    daysAgo === 0
      ? { code: student.cardCode }
      : { studentId: student.id, localDate: shiftDays(localDate, -daysAgo) };
  return (await staff.post('/checkins', body)).transaction;
}

/** Pays on the sandbox without a browser. */
export async function payAt(
  paymentUrl: string,
  card = ACCEPTED_CARD,
  scenario = 'normal',
) {
  const response = await fetch(paymentUrl, {
    method: 'POST',
    body: new URLSearchParams({ card, scenario }),
  });
  if (!response.ok) throw new Error(`The sandbox answered ${response.status}`);
}

/** Presses a button of the app, and gives the payment page that it opens. */
export async function paymentPageAfter(
  page: Page,
  press: () => Promise<unknown>,
) {
  const [sheet] = await Promise.all([
    page.context().waitForEvent('page'),
    press(),
  ]);
  await sheet.getByLabel('Card number').waitFor();
  return sheet;
}

export async function payOnPage(
  sheet: Page,
  card = ACCEPTED_CARD,
  scenario = 'normal',
) {
  await sheet.getByLabel('Card number').fill(card);
  await sheet
    .getByRole('combobox', { name: 'What happens next' })
    .selectOption(scenario);
  await sheet.getByRole('button', { name: 'Pay' }).click();
}

export const rows = (page: Page) =>
  page.getByTestId('transaction-row').filter({ visible: true });
