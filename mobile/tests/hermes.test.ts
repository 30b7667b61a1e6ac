// Hermes has no PluralRules, and its zone names have been unreliable.
const { DateTimeFormat, PluralRules } = Intl;

beforeEach(() => {
  jest.resetModules();
  Object.assign(Intl, {
    PluralRules: undefined,
    DateTimeFormat: jest.fn((locale, options) => {
      if (options?.timeZoneName?.endsWith('Offset'))
        throw new RangeError('Unsupported timeZoneName');
      return new DateTimeFormat(locale, options);
    }),
  });
});
afterEach(() => Object.assign(Intl, { DateTimeFormat, PluralRules }));

test('the school’s day and time need no zone offsets from Intl', () => {
  const { localDateAt, localTimeAt } = jest.requireActual(
    '@cafeteria/contract',
  );
  expect(localDateAt('2026-09-30T23:10:00Z', 'Pacific/Auckland')).toBe(
    '2026-10-01',
  );
  expect(localTimeAt('2026-09-30T23:10:00Z', 'Pacific/Auckland')).toBe('12:10');
  expect(localTimeAt('2026-09-30T22:05:00Z', 'Europe/Paris')).toBe('00:05');
});

test('plurals need no Intl.PluralRules', () => {
  const { i18n } = jest.requireActual('../locales');
  expect(
    [0, 1, 2].map(count => i18n.t('student.mealsLeft', { count })),
  ).toEqual([
    'Not enough for a meal',
    'Enough for 1 meal',
    'Enough for 2 meals',
  ]);
});
