import * as z from 'zod';
import { failsWith, type ErrorCode } from './errors';
import type { Language } from './language';

export const TOPUP_MIN = 500;
export const TOPUP_MAX = 30_000;
export const CARD_REFUND_MIN = 100;
export const DEFAULT_LOW_THRESHOLD = 1000;
const AMOUNT_MAX = 10_000_000;

const minorUnits = z.int(failsWith('amount_not_integer'));
const zeroOrMore = minorUnits.min(0, failsWith('amount_negative'));
const positive = minorUnits.min(1, failsWith('amount_not_positive'));

export const anyAmount = positive.max(
  AMOUNT_MAX,
  failsWith('amount_too_large'),
);
export const counterAmount = positive.max(
  TOPUP_MAX,
  failsWith('amount_over_limit'),
);
export const onlineAmount = minorUnits
  .min(TOPUP_MIN, failsWith('topup_range'))
  .max(TOPUP_MAX, failsWith('topup_range'));
export const thresholdAmount = zeroOrMore.max(
  TOPUP_MAX,
  failsWith('amount_over_limit'),
);
export const openingAmount = zeroOrMore.max(
  AMOUNT_MAX,
  failsWith('amount_too_large'),
);

export type ParsedAmount = { amount: number } | { error: ErrorCode };

const CURRENCY_MARK = '(?:[A-Z]{0,2}[€$£][A-Z]{0,2}|[A-Z]{3})';
const AROUND_NUMBER = new RegExp(
  `^${CURRENCY_MARK} ?| ?${CURRENCY_MARK}$`,
  'i',
);

/**
 * Reads an amount as people type it, without passing through a float.
 * "1.000" is refused: it is one to some readers and a thousand to others.
 */
export function parseAmount(typed: string): ParsedAmount {
  const text = typed.trim().replace(/\s+/g, ' ').replace(AROUND_NUMBER, '');
  if (text === '') return { error: 'amount_format' };
  if (/^[-−]/.test(text)) return { error: 'amount_negative' };
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  if (!match || !/\d/.test(text)) return { error: 'amount_format' };
  const [, whole = '', decimals = ''] = match;
  if (decimals.length > 2) return { error: 'amount_decimals' };
  const amount = Number(whole + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(amount)
    ? { amount }
    : { error: 'amount_too_large' };
}

/** A form field for typed text that must meet an amount rule of the API. */
export function typedAmount(
  rule: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed, context) => {
      const parsed = parseAmount(typed);
      if ('amount' in parsed) return parsed.amount;
      context.addIssue({ code: 'custom', message: parsed.error });
      return z.NEVER;
    })
    .pipe(rule);
}

/** The bare number, for an input field or a spreadsheet cell. */
export function formatDecimal(amount: number, language: Language): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  const mark = language === 'fr' ? ',' : '.';
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}${mark}${digits.slice(-2)}`;
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(
  amount: number,
  currency: string,
  language: Language,
): string {
  const key = language + currency;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(language, { style: 'currency', currency });
  formats.set(key, format);
  const text = format.format(Math.abs(amount) / 100);
  return amount < 0 ? `−${text}` : text;
}

export function formatSignedMoney(
  amount: number,
  currency: string,
  language: Language,
): string {
  return (amount > 0 ? '+' : '') + formatMoney(amount, currency, language);
}

export function mealsCovered(balance: number, mealPrice: number): number {
  return Math.floor(balance / mealPrice);
}

export function sumOf(items: readonly { amount: number }[]): number {
  return items.reduce((sum, item) => sum + item.amount, 0);
}
