import { languages, type Language } from '@cafeteria/contract';
import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { entries } from './entries';
import { office } from './office';
import { parent } from './parent';
import { privacy } from './privacy';
import { staff } from './staff';
import { student } from './student';
import { topup } from './topup';

const wordsIn = (language: Language) => ({
  account: account[language],
  auth: auth[language],
  common: common[language],
  entries: entries[language],
  office: office[language],
  parent: parent[language],
  privacy: privacy[language],
  staff: staff[language],
  student: student[language],
  topup: topup[language],
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof wordsIn> };
  }
}

export type TextKey = ParseKeys;

const asLanguage = (code: string | null): Language | undefined =>
  languages.find(language => language === code);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng:
    getLocales()
      .map(locale => asLanguage(locale.languageCode))
      .find(Boolean) ?? 'en',
  resources: Object.fromEntries(
    languages.map(language => [language, { translation: wordsIn(language) }]),
  ),
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return asLanguage(i18n.language) ?? 'en';
}
