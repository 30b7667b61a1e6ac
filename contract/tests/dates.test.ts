import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bucketRange,
  formatDate,
  localDateAt,
  localTimeAt,
  schoolYearRange,
  shiftMonths,
} from '../src';

test('a school’s date and time match the platform’s, in any zone and season', () => {
  const zones = fc.constantFrom(
    'Europe/Paris',
    'Pacific/Auckland',
    'America/St_Johns',
    'Asia/Kathmandu',
    'UTC',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1.6e12, max: 2.2e12 }),
      zones,
      (instant, timeZone) => {
        expect(
          `${localDateAt(instant, timeZone)} ${localTimeAt(instant, timeZone)}`,
        ).toBe(
          new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16),
        );
      },
    ),
    { seed: 3, numRuns: 500 },
  );
});

test('weeks begin on Monday, and months keep their last day', () => {
  expect(bucketRange('2027-01-03', 'week')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
  expect(
    ['2027-03-30', '2027-02-28', '2027-01-15'].map(date =>
      shiftMonths(date, -1),
    ),
  ).toEqual(['2027-02-28', '2027-01-31', '2026-12-15']);
});

test('the school year begins in the school’s month', () => {
  expect(schoolYearRange('2027-01-06', 9)).toEqual({
    from: '2026-09-01',
    to: '2027-08-31',
  });
  expect(schoolYearRange('2027-09-01', 9).from).toBe('2027-09-01');
  expect(schoolYearRange('2027-01-06', 1)).toEqual({
    from: '2027-01-01',
    to: '2027-12-31',
  });
});

test('days are worded in each language', () => {
  expect([
    formatDate('2026-08-12', 'en'),
    formatDate('2026-08-12', 'fr'),
  ]).toEqual(['12 August 2026', '12 août 2026']);
});
