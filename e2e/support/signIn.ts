import type { Page } from 'playwright-core';
import { auth } from '@cafeteria/mobile/locales/auth';
import { common } from '@cafeteria/mobile/locales/common';
import {
  EMAILED_CODE,
  newSession,
  PASSWORD,
  readMailAfter,
  request,
} from './api';
import { button, input, openPage, type PageOptions } from './browser';
import type { Server } from './server';

type Language = keyof typeof auth;

export async function enterCode(
  page: Page,
  code: string,
  language: Language = 'en',
) {
  // The sixth digit submits it.
  await input(page, auth[language].code.label).fill(code);
}

export async function submitPassword(
  page: Page,
  email: string,
  password = PASSWORD,
  language: Language = 'en',
) {
  await input(page, auth[language].email).fill(email);
  await input(page, auth[language].password).fill(password);
  await button(page, common[language].continue).click();
}

/** Signs in through the screens, reading the code from the demo's mailbox. */
export async function passSignIn(
  server: Server,
  page: Page,
  email: string,
  password = PASSWORD,
) {
  const code = await readMailAfter(server, email, EMAILED_CODE, () =>
    submitPassword(page, email, password),
  );
  await enterCode(page, code);
}

/** Signs in, and waits for the tabs. */
export async function signIn(...steps: Parameters<typeof passSignIn>) {
  const [, page] = steps;
  await passSignIn(...steps);
  await page.getByRole('tablist').waitFor();
}

/** Opens the app already signed in. It sets the account's language. */
export async function openAs(
  server: Server,
  email: string,
  { language = 'en', ...options }: PageOptions & { language?: Language } = {},
) {
  const { accessToken, refreshToken } = await newSession(server, email);
  const user = await request(
    server,
    'PATCH',
    '/account',
    { language },
    accessToken,
  );
  return openPage(server, {
    ...options,
    async prepare(page) {
      await page.goto('/health');
      await page.evaluate(
        stored => Object.assign(sessionStorage, stored) && null,
        { refreshToken, user: JSON.stringify(user) },
      );
      await options.prepare?.(page);
    },
  });
}
