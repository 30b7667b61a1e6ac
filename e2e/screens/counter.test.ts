import { describe, test } from 'vitest';
import { errorText, labels } from '@cafeteria/contract';
import { common } from '@cafeteria/mobile/locales/common';
import { staff } from '@cafeteria/mobile/locales/staff';
import {
  apiAs,
  button,
  capture,
  demoServer,
  input,
  newStudent,
  openAs,
  see,
  tab,
} from '../support';
import { fakeCamera } from '../support/camera';
import { inDialog, pickStudent, row, typeCode } from '../support/school';

describe.each(['en', 'fr'] as const)('the counter in %s', language => {
  const server = demoServer();
  const words = staff[language];
  const shared = common[language];
  const open = async (options = {}) => {
    const page = await openAs(server, 'staff@demo.test', {
      language,
      ...options,
    });
    const shoot = (name: string) =>
      capture(page, `counter-${name}-${language}`);
    return { page, shoot };
  };

  test('serving', async () => {
    const student = await newStudent(await apiAs(server, 'admin@demo.test'), {
      firstName: 'Marie-Bernadette',
      lastName: 'de La Rochefoucauld-Montmorency',
      balance: 100,
    });
    const { page, shoot } = await open({
      path: '/app/scan',
      cameraFile: fakeCamera().file,
    });
    const search = input(page, words.search.label);
    await see(page, words.scan.aim);
    await shoot('scan');
    await search.fill('xyzzy');
    await see(page, words.search.noMatch);
    await shoot('no-match');
    await search.fill('mo');
    await see(page, 'Hugo Moreau');
    await shoot('search');

    await pickStudent(page, student.firstName, language);
    await see(page, errorText('insufficient_funds', language));
    await shoot('insufficient');
    await button(page, words.topup.title).click();
    await input(page, words.amount).fill('1.000');
    await button(page, words.topup.action).click();
    await see(page, errorText('amount_decimals', language));
    await shoot('top-up');
    await input(page, words.amount).fill('300');
    await button(page, words.topup.action).click();
    await button(page, words.confirm.action).click({ trial: true });
    await shoot('confirm');

    await button(page, words.confirm.action).click();
    await see(page, words.scan.aim);
    await shoot('served');
    await search.click();
    await typeCode(page, student.cardCode);
    await see(page, words.scan.servedHelp);
    await shoot('already-served');
    await button(page, words.undo.open).click();
    await inDialog(page, words.undo.notServed).click();
    await shoot('undo');
    await inDialog(page, shared.close).click();

    await page.context().setOffline(true);
    await see(page, words.offline);
    await shoot('offline');
  });

  test('the day', async () => {
    const { page, shoot } = await open({ path: '/app/scan' });
    await see(page, words.scan.deniedTitle);
    await shoot('camera-denied');
    await tab(page, words.tabs.dashboard).click();
    await see(page, words.dashboard.revenue);
    await shoot('dashboard');

    await row(page, words.earlier.title).click();
    await button(page, words.earlier.action).click();
    await see(page, words.search.choose);
    await shoot('earlier-meal');
    await pickStudent(page, 'Inès', language);
    await see(page, errorText('insufficient_funds', language));
    await shoot('earlier-meal-short');
    await button(page, shared.back).click();

    await tab(page, words.tabs.history).click();
    await button(page, words.history.all).click();
    await see(page, words.history.totals);
    await shoot('history');
    await button(page, words.history.dates).click();
    await button(page, shared.calendar.previousMonth).waitFor();
    await shoot('history-dates');
    await inDialog(page, shared.cancel).click();
    await button(page, words.student).click();
    await input(page, words.search.label).fill('Hugo');
    await inDialog(page, /Hugo/).waitFor();
    await shoot('history-student');
    await inDialog(page, /Hugo/).click();
    await button(page, words.history.type).click();
    await inDialog(page, labels[language].type.chargeback).click();
    await see(page, words.history.empty);
    await shoot('history-empty');
  });
});
