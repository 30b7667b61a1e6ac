import { routes } from '@cafeteria/contract';
import { currentLanguage, i18n } from '../locales';
import { downloadAndShare } from './api';

/** A class, one student, or with neither every active student. */
interface Selection {
  className?: string;
  studentId?: string;
}

const fileName = (...parts: (string | undefined)[]): string =>
  `${parts.filter(Boolean).join('-')}.pdf`;

export function printCards(selection: Selection, name?: string): Promise<void> {
  return downloadAndShare(
    routes.printCards,
    { query: { ...selection, language: currentLanguage() } },
    fileName(i18n.t('office.print.cardsFile'), name),
  );
}

export function printLetters(
  selection: Selection,
  name?: string,
): Promise<void> {
  return downloadAndShare(
    routes.printLetters,
    { body: { ...selection, language: currentLanguage() } },
    fileName(i18n.t('office.print.lettersFile'), name),
  );
}
