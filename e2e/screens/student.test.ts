import { common } from '@cafeteria/mobile/locales/common';
import { student } from '@cafeteria/mobile/locales/student';
import { test } from 'vitest';
import {
  apiAs,
  capture,
  demoServer,
  invitedStudent,
  newStudent,
  openAs,
  see,
  tab,
} from '../support';

const server = demoServer();

test.each(['en', 'fr'] as const)(
  'the student’s screens, in %s',
  async language => {
    const words = student[language];
    const page = await openAs(server, 'student@demo.test', { language });

    await see(page, words.code.hint);
    await see(page, words.noMealToday);
    await capture(page, `student-home-${language}`);

    await tab(page, words.tabs.history).click();
    await page.locator('canvas').waitFor();
    await capture(page, `student-history-${language}`);

    await tab(page, words.tabs.home).click();
    await page.context().setOffline(true);
    await see(page, common[language].offline);
    await capture(page, `student-offline-${language}`);
  },
);

test.each(['en', 'fr'] as const)(
  'a new student, who then leaves, in %s',
  async language => {
    const words = student[language];
    const admin = await apiAs(server, 'admin@demo.test');
    const { id } = await newStudent(admin, {
      firstName: 'Maximilienne-Anastasia',
    });
    const page = await openAs(server, await invitedStudent(server, admin, id), {
      language,
      path: '/app/history',
    });

    await see(page, words.noMealsHint);
    await capture(page, `student-history-empty-${language}`);

    await admin.patch(`/students/${id}`, { status: 'archived' });
    await tab(page, words.tabs.home).click();
    await see(page, words.archived);
    await capture(page, `student-archived-${language}`);
  },
);
