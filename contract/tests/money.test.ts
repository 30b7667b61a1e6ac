import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  counterAmount,
  formatDecimal,
  formatMoney,
  onlineAmount,
  parseAmount,
  typedAmount,
} from '../src';

const typed = (text: string, rule = onlineAmount) => {
  const { data, error } = typedAmount(rule).safeParse(text);
  return data ?? error.issues[0].message;
};

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  [' 12.50 ', 1250],
  ['€12.50', 1250],
  ['12,50\u00a0€', 1250],
  ['NZ$ 12.50', 1250],
  ['12.50 eur', 1250],
  ['19.99', 1999],
  ['8,20', 820],
  ['5', 500],
  ['300.', 30_000],
  ['1.000', 'amount_decimals'],
  ['5.005', 'amount_decimals'],
  ['1e2', 'amount_format'],
  ['1 2', 'amount_format'],
  ['.', 'amount_format'],
  ['', 'amount_format'],
  ['-20', 'amount_negative'],
  ['4.99', 'topup_range'],
  ['300.01', 'topup_range'],
  ['9'.repeat(40), 'amount_too_large'],
])('the online top-up %j gives %s', (text, expected) => {
  expect(typed(text)).toBe(expected);
});

test('a barcode in the counter’s amount field is refused', () => {
  expect(typed('40012345', counterAmount)).toBe('amount_over_limit');
});

test('every amount reads back exactly from how it is written', () => {
  const language = fc.constantFrom('en' as const, 'fr' as const);
  fc.assert(
    fc.property(
      fc.nat(99_999),
      language,
      fc.constantFrom('EUR', 'USD', 'NZD', 'CHF'),
      (amount, inLanguage, currency) => {
        expect(parseAmount(formatDecimal(amount * 1001, inLanguage))).toEqual({
          amount: amount * 1001,
        });
        expect(parseAmount(formatMoney(amount, currency, inLanguage))).toEqual({
          amount,
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('any text gives whole minor units or a reason', () => {
  const likely = fc.string({ unit: fc.constantFrom(...'0123456789.,- €e') });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), likely), text => {
      const parsed = parseAmount(text);
      return (
        'error' in parsed ||
        (Number.isSafeInteger(parsed.amount) && parsed.amount >= 0)
      );
    }),
    { seed: 2, numRuns: 2000 },
  );
});
