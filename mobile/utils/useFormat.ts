import {
  formatDate,
  formatMoney,
  formatSignedMoney,
  labels,
  localTimeAt,
  shiftDays,
  type DateRange,
  type Language,
  type LocalDate,
} from '@cafeteria/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../locales';

export interface Format {
  language: Language;
  labels: (typeof labels)[Language];
  money: (amount: number, currency: string) => string;
  signedMoney: (amount: number, currency: string) => string;
  /** "4 January 2027", unless given another date-fns pattern. */
  date: (date: LocalDate, pattern?: string) => string;
  /** "Today", "Yesterday", or the weekday and date. */
  day: (date: LocalDate, today?: LocalDate) => string;
  /** "January 2027", as a heading. */
  month: (date: LocalDate) => string;
  /** "4 Jan" or "4 Jan 2027", never split between lines. */
  shortDate: (date: LocalDate, withYear?: boolean) => string;
  range: (range: DateRange) => string;
  time: (instant: string, timezone: string) => string;
}

// French writes days and months in lower case, except at the start of a heading.
const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

export function useFormat(): Format {
  const { t } = useTranslation();
  const language = currentLanguage();

  return useMemo(() => {
    const date: Format['date'] = (day, pattern) =>
      formatDate(day, language, pattern);
    const shortDate: Format['shortDate'] = (day, withYear) =>
      date(day, withYear ? 'd MMM yyyy' : 'd MMM').replace(/ /g, '\u00a0');
    return {
      language,
      labels: labels[language],
      money: (amount, currency) => formatMoney(amount, currency, language),
      signedMoney: (amount, currency) =>
        formatSignedMoney(amount, currency, language),
      date,
      day: (day, today) => {
        if (day === today) return t('common.today');
        if (shiftDays(day, 1) === today) return t('common.yesterday');
        const sameYear = day.slice(0, 4) === today?.slice(0, 4);
        return capitalised(
          date(day, sameYear ? 'EEEE d MMMM' : 'EEE d MMMM yyyy'),
        );
      },
      month: day => capitalised(date(day, 'LLLL yyyy')),
      shortDate,
      range: ({ from, to }) =>
        [...new Set([from, to])].map(day => shortDate(day, true)).join(' – '),
      time: localTimeAt,
    };
  }, [language, t]);
}
