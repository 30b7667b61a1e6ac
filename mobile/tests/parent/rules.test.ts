import { readFilter } from '../../data/activityFilter';
import {
  isLow,
  outlookOf,
  shortName,
  transferPartnersOf,
  transferSides,
} from '../../data/family';
import {
  lastAmountIn,
  nextStep,
  resumableFor,
  stateOf,
} from '../../data/payments';
import {
  calendarOf,
  rangeOf,
  spendingSpan,
  validRange,
} from '../../data/periods';
import { topupForm } from '../../data/topupForm';
import { groupByDay } from '../../data/transactionDays';
import { aChild, aTransaction } from '../support';
import { aRequest, aTopup } from './samples';

const noa = aChild();
const sam = aChild({ id: 'sam', firstName: 'Sam' });
const mia = aChild({
  id: 'mia',
  schoolId: 'school-2',
  currency: 'NZD',
  today: '2026-10-06',
  yearStartMonth: 1,
});

describe('a family', () => {
  test('a balance is low below the threshold, unless the child has left', () => {
    expect(isLow(aChild({ balance: 999 }))).toBe(true);
    expect(isLow(aChild({ balance: 1000 }))).toBe(false);
    expect(isLow(aChild({ balance: 0, status: 'archived' }))).toBe(false);
  });

  test('money that covers no meal has no day on which it runs out', () => {
    expect(
      outlookOf(aChild({ balance: 349, runsOutOn: '2026-10-06' })),
    ).toEqual({
      meals: 0,
      runsOutOn: null,
    });
  });

  test('children with one first name are told apart', () => {
    expect(shortName(noa, [noa, sam])).toBe('Noa');
    expect(shortName(noa, [noa, mia])).toBe('Noa Martin');
  });

  test('money moves within a school, and never to a child who has left', () => {
    const left = { ...sam, status: 'archived' };
    expect(transferPartnersOf(noa, [noa, mia])).toEqual([]);
    expect(transferSides(noa, [noa, left, mia], {})).toMatchObject({
      from: left,
      to: noa,
    });
    expect(
      transferSides(noa, [noa, sam], { fromId: 'sam', toId: 'sam' }),
    ).toMatchObject({
      from: sam,
      to: noa,
    });
  });
});

describe('periods', () => {
  const calendar = { today: '2027-03-31', yearStartMonth: 9 };

  test.each([
    ['thisMonth', '2027-03-01', '2027-03-31'],
    ['lastMonth', '2027-02-01', '2027-02-28'],
    ['schoolYear', '2026-09-01', '2027-03-31'],
  ])('%s runs from %s to %s', (period, from, to) => {
    expect(rangeOf(period, calendar)).toEqual({ from, to });
  });

  test.each([
    ['month', '2027-03-01', 'day'],
    ['quarter', '2027-01-01', 'week'],
    ['schoolYear', '2026-09-01', 'month'],
    ['year', '2026-04-01', 'month'],
  ])('spending over a %s starts on %s, by %s', (period, from, bucket) => {
    expect(spendingSpan(period, calendar)).toMatchObject({
      from,
      to: calendar.today,
      bucket,
    });
  });

  test('over two schools, nothing of either one’s day or year is left out', () => {
    expect(rangeOf('schoolYear', calendarOf([noa, mia]))).toEqual({
      from: '2026-01-01',
      to: '2026-10-06',
    });
  });

  test('a reversed or impossible range is no range', () => {
    expect(
      validRange({ from: '2026-10-02', to: '2026-10-01' }),
    ).toBeUndefined();
    expect(
      validRange({ from: '2026-02-30', to: '2026-10-01' }),
    ).toBeUndefined();
  });
});

describe('the activity filter', () => {
  test('becomes the server’s query, on the chosen child’s calendar', () => {
    const params = {
      studentId: 'mia',
      kind: 'topups',
      period: 'thisMonth',
      paidBy: 'me',
      q: ' 20 ',
    };
    expect(readFilter(params, [noa, mia]).query).toEqual({
      studentId: 'mia',
      category: 'topup',
      from: '2026-10-01',
      to: '2026-10-06',
      paidByMe: true,
      q: '20',
    });
  });

  test('ignores what does not apply', () => {
    const params = {
      studentId: 'gone',
      kind: 'toString',
      period: 'x',
      from: 'y',
      q: ' ',
    };
    expect(readFilter(params, [noa]).narrowed).toBe(false);
  });

  test('calls no day "Today" while the schools are on different days', () => {
    expect(readFilter({}, [noa, mia]).dayForHeadings).toBeUndefined();
    expect(readFilter({}, [noa, sam]).dayForHeadings).toBe('2026-10-05');
  });
});

describe('days of a list', () => {
  const rows = [
    aTransaction({ id: 'a', status: 'pending', seq: null, amount: 2000 }),
    aTransaction({ id: 'b', status: 'failed', seq: null, amount: 5000 }),
    aTransaction({ id: 'c' }),
    aTransaction({ id: 'd', currency: 'NZD', amount: -400 }),
    aTransaction({ id: 'e', listedOn: '2026-10-02' }),
  ];

  test('pending rows stand on top, and totals count posted rows by currency', () => {
    const [pending, monday] = groupByDay(rows, false);
    expect(pending).toMatchObject({
      date: null,
      data: [{ id: 'a' }],
      totals: [],
    });
    expect(monday.totals).toEqual([
      { currency: 'EUR', amount: -350 },
      { currency: 'NZD', amount: -400 },
    ]);
  });

  test('a day has no total while more of it may be unloaded', () => {
    expect(groupByDay(rows, true).at(-1).totals).toEqual([]);
    expect(groupByDay(rows, false).at(-1).totals).toHaveLength(1);
  });
});

describe('a top-up', () => {
  const typed = amount => topupForm.safeParse({ ...aRequest(), amount });

  test.each([
    ['12,50', 1250],
    [' 12.50 ', 1250],
    ['€12.50', 1250],
    ['19.99', 1999],
  ])('reads "%s" as %i', (text, amount) => {
    expect(typed(text).data).toEqual(aRequest(amount));
  });

  test.each(['', '1.000', '5.005', '1e2', '-20', '4.99', '300.01'])(
    'refuses "%s" beside its field',
    text => {
      expect(typed(text).error.issues[0].path).toEqual(['amount']);
    },
  );

  test.each([
    ['starting', false, 'restart'],
    ['awaiting_payment', true, 'reopen'],
    ['declined', true, 'reopen'],
    ['declined', false, 'restart'],
    ['not_completed', false, 'restart'],
    ['awaiting_payment', false, null],
    ['processing', false, null],
    ['paid_unconfirmed', false, null],
    ['being_checked', false, null],
    ['closed_by_school', false, null],
    [null, false, null],
  ])('when %s and payable is %s, offers %s', (detail, payable, step) => {
    expect(nextStep(aTopup({ detail, payable }))).toBe(step);
  });

  test('whose page has expired no longer asks to open it', () => {
    expect(stateOf(aTopup({ payable: false }))).toBe('processing');
  });

  test('offers the last amount that was paid, if no chip has it', () => {
    const failed = aTransaction({ amount: 7700, seq: null });
    expect(lastAmountIn([failed, aTransaction({ amount: 3500 })])).toBe(3500);
    expect(lastAmountIn([aTransaction({ amount: 2000 })])).toBeUndefined();
  });

  test('is not resumed for a child who was unlinked since', () => {
    const request = {
      ...aRequest(),
      siblings: [{ studentId: 'sam', amount: 500 }],
    };
    expect(resumableFor(noa, [noa, sam], request)).toBe(request);
    expect(resumableFor(noa, [noa], request)).toBeUndefined();
    expect(resumableFor(sam, [noa, sam], request)).toBeUndefined();
  });
});
