import { errorText } from '@cafeteria/contract';
import { account } from '@cafeteria/mobile/locales/account';
import { common } from '@cafeteria/mobile/locales/common';
import { test } from 'vitest';
import {
  button,
  capture,
  demoServer,
  input,
  openAs,
  PASSWORD,
  see,
} from '../support';

const server = demoServer();

test.each(['en', 'fr'] as const)(
  'the account screens, in %s',
  async language => {
    const words = account[language];
    const page = await openAs(server, 'parent@demo.test', {
      language,
      path: '/app/account',
    });
    const back = () => button(page, common[language].back).click();
    const shot = async (name, landmark, subject?) => {
      await see(page, landmark);
      await capture(page, `account-${name}-${language}`, subject);
    };

    await shot('home', words.preferences);
    await shot('home-end', words.signOut, button(page, words.signOut));

    await button(page, words.editName).click();
    await shot('name', common[language].save);
    await back();

    await button(page, words.password.title).click();
    await button(page, common[language].save).click();
    await shot('password', errorText('password_weak', language));
    await back();

    await button(page, words.support.title).click();
    await shot('support', words.support.child);
    await input(page, words.support.subject).fill('Menu');
    await input(page, words.support.body).fill('More fruit, please.');
    await button(page, words.support.submit).click();
    await shot('support-sent', words.support.sent);
    await back();

    await button(page, words.deletion.title).click();
    await shot('deletion', words.deletion.balances);
    await input(page, words.password.current).fill(PASSWORD);
    await button(page, words.deletion.submit).click();
    await shot('deletion-question', words.deletion.question);
  },
);
