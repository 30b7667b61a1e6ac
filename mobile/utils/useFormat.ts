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
  range: (range: DateRange) => string;
  time: (instant: string, timezone: string) => string;
}

export function useFormat(): Format {
  const { t } = useTranslation();
  const language = currentLanguage();

  return useMemo(() => {
    const date: Format['date'] = (day, pattern) =>
      formatDate(day, language, pattern);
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
        return date(day, sameYear ? 'EEEE d MMMM' : 'EEE d MMMM yyyy');
      },
      range: ({ from, to }) =>
        [...new Set([from, to])]
          .map(day => date(day, 'd MMM yyyy'))
          .join(' – '),
      time: localTimeAt,
    };
  }, [language, t]);
}
