import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readPupils } from '../../src/schools/import/readPupils';
import { sharedWorld } from '../support/world';

const world = sharedWorld();
const list = name => readFileSync(new URL(`lists/${name}`, import.meta.url));
const HEADER =
  'Student ID,First name,Last name,Class,Card code,Opening balance\n';

async function office() {
  const school = await world.school();
  const upload = (file, query = '') =>
    school.admin.send('POST', `/students/import${query}`, file, {
      headers: { 'content-type': 'text/csv' },
    });
  return {
    school,
    upload,
    students: async () => (await school.admin.get('/students')).items,
  };
}

test.each([
  [
    'simple.csv',
    ['00107 Maëlys Bücher 2A', '107 Åsa D’Arcy 6B', '311 Noé Petit, fils 2A'],
  ],
  [
    'french.csv',
    ['1111111111Z Inès LEFÈVRE CP bleu', '2222222222Y Gaël BŒUF CM2 vert'],
  ],
  ['oneroster.csv', ['s-9 José Núñez 06']],
  ['titled.txt', ['501 Bartłomiej Śliwa 7F', '502 Eva van der Berg 7F']],
])(
  '%s previews, imports, and changes nothing the second time',
  async (name, expected) => {
    const { upload, students } = await office();
    const preview = (await upload(list(name), '?dryRun=true')).body;
    expect(
      preview.students.map(
        each =>
          `${each.externalId} ${each.firstName} ${each.lastName} ${each.className}`,
      ),
    ).toEqual(expected);
    expect([preview.problems, preview.created, await students()]).toEqual([
      [],
      expected.length,
      [],
    ]);
    const twice = await Promise.all([upload(list(name)), upload(list(name))]);
    expect(twice.map(({ body }) => body.created + body.updated).sort()).toEqual(
      [0, expected.length],
    );
    expect(await students()).toHaveLength(expected.length);
  },
);

test('cards and opening balances are taken once, when the student is created', async () => {
  const { school, upload, students } = await office();
  await upload(list('simple.csv'));
  const [first, second] = await students();
  expect([first, second]).toMatchObject([
    { cardCode: '0055501', balance: 725 },
    { cardCode: expect.stringMatching(/^\w{10}$/), balance: 0 },
  ]);
  const { cardCode } = await school.admin.post(`/students/${first.id}/card`);
  expect(
    (await upload(`${HEADER}00107,Maëlys,Bücher,3A,0055501,99.00`)).body,
  ).toMatchObject({ created: 0, updated: 1 });
  expect((await students())[0]).toMatchObject({
    id: first.id,
    className: '3A',
    cardCode,
    balance: 725,
  });
});

test('problems are given by line, and then nothing is imported', async () => {
  const { upload, students } = await office();
  const rows = [
    '1,"Two\nlines",Fine,1A,C1,',
    '',
    '1,Same,Id,1A,,',
    '2,,NoFirst,1A,,',
    '3,A,B,1A,c1,',
    '4,A,B,1A,,1.000',
    '5,A,B,1A,,12,50',
    '1.2E+11,A,B,1A,,',
    '6,"A,B,1A,,',
  ];
  const { body } = await upload(HEADER + rows.join('\n'));
  expect(
    body.problems.map(({ line, message }) => `${line} ${message}`),
  ).toEqual([
    '5 The ID 1 is also on line 2',
    expect.stringMatching(/^6 First name is empty/),
    '7 The card c1 belongs to another student',
    expect.stringMatching(
      /^8 Opening balance "1.000": Use at most two decimals/,
    ),
    expect.stringMatching(/^9 This row has more cells/),
    expect.stringMatching(/^10 A spreadsheet has rounded/),
    expect.stringMatching(/^11 A quotation mark/),
  ]);
  expect([body.created, await students()]).toEqual([0, []]);
});

test('only a role known to be an adult’s leaves a row out', () => {
  const roles = ['Students', 'Étudiante', '', 'siteAdministrator', 'Prefect'];
  const rows = roles.map((role, id) => `${id},Ada,Byron,4A,${role}`);
  const { pupils, problems } = readPupils(
    Buffer.from(['ID,First name,Last name,Class,Role', ...rows].join('\n')),
    'en',
  );
  expect(pupils.map(pupil => pupil.externalId)).toEqual(['0', '1', '2']);
  expect(problems).toMatchObject([
    { line: 6, message: expect.stringContaining('"Prefect" is not known') },
  ]);
});

test('a known id under another name waits for the admin, and lost zeros never make a twin', async () => {
  const { upload, students } = await office();
  await upload(`${HEADER}00042,Zoë,Kern,3B,,5.00\n7,Sam,Holt,4A,,`);
  expect(
    (await upload(`${HEADER}42,Zoë,Kern,3B,,5.00`, '?confirmNames=true')).body
      .problems,
  ).toMatchObject([{ line: 2, kind: 'duplicate' }]);
  const renamed = `${HEADER}7,Sam,Okafor,4A,,`;
  expect((await upload(renamed)).body).toMatchObject({
    updated: 0,
    problems: [{ kind: 'name_changed' }],
  });
  expect((await upload(renamed, '?confirmNames=true')).body).toMatchObject({
    updated: 1,
    problems: [],
  });
  expect((await students()).map(student => student.lastName)).toEqual([
    'Kern',
    'Okafor',
  ]);
});

test('10,000 rows are imported, and a file that cannot be a list is refused with the cause', async () => {
  const { school, upload } = await office();
  const rows = count =>
    HEADER +
    Array.from(
      { length: count },
      (_, id) => `${id},Pupil,N${id},1A,,1.00`,
    ).join('\n');
  const refusals = [
    rows(10_001),
    Buffer.alloc(5 * 1024 * 1024 + 1, 'a'),
    '',
    'First name,Last name\nA,B',
    Buffer.from('PK\x03\x04\0\0\0xl/'),
  ];
  const codes = [];
  for (const file of refusals) codes.push((await upload(file)).body.code);
  expect(codes).toEqual([
    'import_too_many_rows',
    'body_too_large',
    'import_no_header',
    'import_no_id_column',
    'import_not_text',
  ]);
  expect((await upload(rows(10_000))).body.created).toBe(10_000);
  expect((await school.admin.get('/transactions/totals')).items).toMatchObject([
    { other: 1_000_000 },
  ]);
});

test('a list reads alike however a spreadsheet saved it', () => {
  const name = fc.constantFrom(
    'Zoé',
    'Müller',
    'O’Neil',
    'de la Cruz',
    'Ann "Annie"',
    'Smith; Jr',
    'Roy, fils',
    'Çelik',
    'Lee',
  );
  const pupil = fc.record({
    firstName: name,
    lastName: name,
    openingBalance: fc.nat(50_000),
  });
  const saving = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom(
      'utf-8',
      'utf-8 with mark',
      'windows-1252',
      'utf-16le with mark',
    ),
    quotes: fc.boolean(),
    decimalMark: fc.constantFrom('.', ','),
    above: fc.constantFrom(
      [],
      [['Pupils, spring; term']],
      [[''], ['Export', '', ''], ['']],
    ),
    shouts: fc.boolean(),
    reversed: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(pupil, { minLength: 1, maxLength: 6 }),
      saving,
      (pupils, saved) => {
        const header = [
          'Student ID',
          'First name',
          ' Last name',
          'Opening balance',
          'Notes',
        ].map(text => (saved.shouts ? text.toUpperCase() : text));
        const rows = pupils.flatMap((each, index) => [
          [
            `0${index}`,
            each.firstName,
            each.lastName,
            (each.openingBalance / 100)
              .toFixed(2)
              .replace('.', saved.decimalMark),
            'x',
          ],
          ['', '', '', '', ''],
        ]);
        const text = Papa.unparse(
          [
            ...saved.above,
            ...[header, ...rows].map(row =>
              saved.reversed ? row.toReversed() : row,
            ),
          ] as string[][],
          saved,
        );
        const bytes = iconv.encode(text, saved.encoding.split(' ')[0], {
          addBOM: saved.encoding.includes('mark'),
        });
        expect(readPupils(bytes, 'en')).toMatchObject({
          problems: [],
          pupils: pupils.map((each, index) => ({
            ...each,
            externalId: `0${index}`,
          })),
        });
      },
    ),
    { seed: 5, numRuns: 400 },
  );
});
