import fc from 'fast-check';
import { appendPage, refreshList, REFRESH_ROWS_MAX } from '../data/pagedList';

// The server's order: highest rank first. A cursor is the last rank given.
const row = (rank, id = `row-${rank}`) => ({ id, rank });
const rowsDownFrom = (top, count = top) =>
  Array.from({ length: count }, (_, index) => row(top - index));

const pager = (rows, size) =>
  jest.fn(async cursor => {
    const rest = rows.filter(
      each => cursor === undefined || each.rank < Number(cursor),
    );
    return {
      items: rest.slice(0, size),
      nextCursor: rest.length > size ? String(rest[size - 1].rank) : null,
    };
  });
const loadedPart = (rows, count) => pager(rows, count)(undefined);

test('a poll adds new rows with one request, and keeps the loaded pages as they were', async () => {
  const loaded = await loadedPart(rowsDownFrom(20), 15);
  const fetchPage = pager(rowsDownFrom(22), 5);
  const list = await refreshList(fetchPage, loaded, false);
  expect(list).toEqual({ items: rowsDownFrom(22, 17), nextCursor: '6' });
  expect(list.items[2]).toBe(loaded.items[0]);
  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test('after a save, a change on a later page shows too', async () => {
  const loaded = await loadedPart(rowsDownFrom(20), 15);
  const rows = rowsDownFrom(20).map(each =>
    each.rank === 7 ? { ...each, name: 'edited' } : each,
  );
  expect((await refreshList(pager(rows, 5), loaded, true)).items).toEqual(
    rows.slice(0, 15),
  );
});

test('a list that is too far behind starts again, without a gap', async () => {
  const rows = rowsDownFrom(5000);
  const list = await refreshList(
    pager(rows, 200),
    await loadedPart(rowsDownFrom(100), 50),
    false,
  );
  expect(list).toEqual(await loadedPart(rows, REFRESH_ROWS_MAX));
});

test('a list that was cut short for storage never uses its old cursor', async () => {
  const stored = {
    items: rowsDownFrom(50, 10),
    nextCursor: '5',
    truncated: true,
  };
  expect(await refreshList(pager(rowsDownFrom(50), 5), stored, false)).toEqual({
    items: rowsDownFrom(50, 10),
    nextCursor: '41',
  });
});

test('whatever arrives or moves to the head, reading on yields each row once, in order', async () => {
  const step = fc.oneof(
    fc.constant('more'),
    fc.constant('poll'),
    fc.constant('add'),
    fc.nat(),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(30),
      fc.integer({ min: 1, max: 6 }),
      fc.array(step, { maxLength: 60, size: 'max' }),
      async (count, size, steps) => {
        let rows = rowsDownFrom(count);
        let list = await refreshList(pager(rows, size), undefined, false);
        for (const action of [...steps, 'poll']) {
          const top = (rows[0]?.rank ?? 0) + 1;
          const moved =
            typeof action === 'number' && rows[action % rows.length];
          if (moved)
            rows = [row(top, moved.id), ...rows.filter(each => each !== moved)];
          if (action === 'add') rows = [row(top), ...rows];
          if (action === 'poll')
            list = await refreshList(pager(rows, size), list, false);
          if (action === 'more' && list.nextCursor)
            list = appendPage(list, await pager(rows, size)(list.nextCursor));
        }
        while (list.nextCursor)
          list = appendPage(list, await pager(rows, size)(list.nextCursor));
        expect(list.items).toEqual(rows);
      },
    ),
    { numRuns: 500 },
  );
});
