import { auth } from '@cafeteria/mobile/locales/auth';
import { common } from '@cafeteria/mobile/locales/common';
import { errorText } from '@cafeteria/contract';
import { test } from 'vitest';
import {
  button,
  capture,
  demoServer,
  EMAILED_CODE,
  enterCode,
  input,
  openPage,
  PASSWORD,
  readMailAfter,
  see,
  submitPassword,
} from '../support';

const server = demoServer();

test.each(['en', 'fr'] as const)(
  'the signed-out screens, in %s',
  async language => {
    const words = auth[language];
    const page = await openPage(server, { locale: language });
    const shot = async (name, landmark) => {
      await see(page, landmark);
      await capture(page, `auth-${name}-${language}`);
    };

    await shot('sign-in', words.demo.title);
    await submitPassword(page, 'nobody@example.test', PASSWORD, language);
    await shot('sign-in-refused', errorText('wrong_credentials', language));

    await button(page, words.register.link).click();
    await button(page, words.register.submit).click();
    await shot('register-errors', errorText('consent_required', language));
    await button(page, words.readNotice).click();
    await shot('privacy', '2027-01');
    await button(page, common[language].back).click();
    await input(page, words.name).fill('Zoé');
    await button(page, common[language].back).click();
    await shot('discard', common[language].discard.title);
    await button(page, common[language].discard.confirm).click();

    const code = await readMailAfter(
      server,
      'parent@demo.test',
      EMAILED_CODE,
      () => submitPassword(page, 'parent@demo.test', PASSWORD, language),
    );
    await shot('code', words.demo.openMail);
    await enterCode(page, code === '000000' ? '111111' : '000000', language);
    await shot('code-wrong', errorText('wrong_code', language));

    await page.goto('/app/forgot');
    await shot('forgot', words.forgot.intro);
    await input(page, words.email).fill(
      'a.very.long.address.for.a.parent@some-school.example.test',
    );
    await button(page, words.forgot.submit).click();
    await shot('forgot-sent', words.toSignIn);

    await page.goto('/app/reset?token=unknown');
    await shot('reset', words.reset.intro);
    await input(page, words.newPassword).fill(PASSWORD);
    await button(page, words.reset.submit).click();
    await shot('reset-expired', words.reset.askAgain);

    await page.goto('/app/invitation?token=unknown');
    await shot('invitation', words.invitation.intro);
  },
);
