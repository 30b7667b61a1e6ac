import { beforeAll, describe, expect, test } from 'vitest';
import { errorText, labels } from '@cafeteria/contract';
import { common } from '@cafeteria/mobile/locales/common';
import { office } from '@cafeteria/mobile/locales/office';
import { staff } from '@cafeteria/mobile/locales/staff';
import {
  apiAs,
  button,
  capture,
  demoServer,
  newParent,
  newStudent,
  openAs,
  see,
  type Api,
} from '../support';
import {
  chooseFile,
  inDialog,
  openStudent,
  payOnline,
  row,
} from '../support/school';

const HEADER = 'Student ID,First name,Last name,Class,Opening balance';

describe.each(['en', 'fr'] as const)('the office in %s', language => {
  const server = demoServer();
  const words = office[language];
  const shared = common[language];
  let admin: Api;
  let parent: Api;
  beforeAll(async () => {
    admin = await apiAs(server, 'admin@demo.test');
    parent = await newParent(server, 'Anne-Charlotte Vandenbroucke-Delacroix');
  });

  const open = async (path: string) => {
    const page = await openAs(server, 'admin@demo.test', {
      language,
      path: `/app/${path}`,
    });
    const shoot = async (name: string, shown: string) => {
      await see(page, shown);
      await capture(page, `office-${name}-${language}`);
    };
    return { page, shoot };
  };

  test('students', async () => {
    const student = await newStudent(admin, {
      firstName: 'Maximilien',
      lastName: 'Vandenbroucke-Delacroix',
      parent,
    });
    await payOnline(parent, student.id, 30_000);
    const { page, shoot } = await open('students');
    await shoot('students', 'Adam Fontaine');
    await button(page, words.students.archived).click();
    await shoot('students-empty', words.students.noneArchived);
    await button(page, words.students.active).click();
    await button(page, words.students.add).click();
    await button(page, shared.save).click();
    await shoot('new-student', errorText('required', language));
    await button(page, shared.back).click();

    await openStudent(page, student.firstName, language);
    await shoot('student', words.payout.title);
    await row(page, words.guardians.newCode).click();
    await inDialog(page, shared.done).waitFor();
    await shoot('link-code', words.guardians.codeTitle);
    await inDialog(page, shared.done).click();
    await row(page, words.payout.title).click();
    await shoot('payout', words.payout.action);
    await inDialog(page, shared.close).click();
    await row(page, words.move.title).click();
    await shoot('move', staff[language].amount);
    await button(page, shared.back).click();

    await button(page, words.record.allEntries).click();
    await shoot('entries', shared.today);
    await row(page, labels[language].type.topup_online).click();
    await button(page, staff[language].refund.title).click();
    await shoot('refund', staff[language].refund.title);

    await page.goto(`/app/students/${student.id}`);
    await button(page, words.record.archive).click();
    await shoot('archive', shared.cancel);
    await inDialog(page, words.record.archive).click();
    await shoot('student-archived', words.record.restore);
    await admin.post('/payouts', { studentId: student.id, amount: 30_000 });
    await admin.post(`/students/${student.id}/erasure`);
    await page.reload();
    await shoot('student-erased', words.record.erasedNotice);
  });

  test('lists and printing', async () => {
    const { page, shoot } = await open('import');
    const list = (...lines: string[]) => [HEADER, ...lines].join('\n');
    await shoot('import', words.import.help);
    await chooseFile(
      page,
      words.import.choose,
      list('1,Ulla,Berg,2A,4.50', '1,Ugo,Ricci,2A,', '2,Tess,Okoro,2B,lots'),
    );
    await shoot('import-problems', words.import.blocked);
    await chooseFile(
      page,
      words.import.chooseAnother,
      list('1,Ulla,Berg,2A,4.50', '2,Tess,Okoro,2B,'),
    );
    await shoot('import-preview', words.import.action);
    await button(page, words.import.action).click();
    await shoot('import-done', words.import.doneTitle);
    await button(page, words.print.title).click();
    await shoot('print', words.print.cardsHelp);
    await page.goto('/app/import');
    await chooseFile(page, words.import.choose, list('1,Ulla,Lind,2A,'));
    await shoot('import-names', words.import.namesChanged);
  });

  test('staff, money matters and messages', async () => {
    const { page, shoot } = await open('attention');
    await shoot('attention-empty', words.attention.none);

    const student = await newStudent(admin, { parent, balance: 5000 });
    const [cash] = (await admin.get(`/students/${student.id}/transactions`))
      .items;
    await admin.post('/checkins', { code: student.cardCode });
    await admin.post(`/transactions/${cash.id}/reverse`, { reason: 'Typo' });
    await payOnline(parent, student.id, 2000, 'wrong-amount');
    await parent.post('/support', {
      subject: 'A question about last Tuesday’s meal, which I cannot find',
      body: 'Hello,\nNoa says that she ate, but I see no meal. Thank you.',
      studentId: student.id,
    });
    await admin.post('/staff/invitations', {
      email: 'a.very.long.address.indeed@catering.example.test',
      isAdmin: true,
    });
    await expect
      .poll(async () => (await admin.get('/attention')).items.length)
      .toBe(2);

    await page.goto('/app/dashboard');
    await row(page, staff[language].mealPrice).scrollIntoViewIfNeeded();
    await shoot('dashboard', words.menu.title);
    await row(page, staff[language].mealPrice).click();
    await shoot('meal-price', words.price.message);
    await inDialog(page, shared.close).click();
    await row(page, words.attention.title).click();
    await shoot('attention', words.attention.kinds.shortfall.title);

    await page.goto('/app/staff');
    await shoot('staff', 'Samira Haddad');
    await button(page, words.team.invite).click();
    await shoot('invite', words.team.inviteHelp);
    await page.goto('/app/inbox');
    await shoot('inbox', 'A question');
    await row(page, 'A question').click();
    await shoot('message', words.inbox.send);
  });
});
