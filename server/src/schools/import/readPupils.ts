import {
  errorText,
  field,
  isErrorCode,
  openingAmount,
  studentFields,
  typedAmount,
  type ImportResult,
  type Language,
} from '@cafeteria/contract';
import type * as z from 'zod';
import { fold } from '../spelling';
import { readTable, type TableRow } from './readTable';
import { words } from './words';

const pupil = studentFields.extend({
  externalId: field.line(64),
  openingBalance: typedAmount(openingAmount),
});

export type Pupil = z.output<typeof pupil> & { line: number };
export type Problem = ImportResult['problems'][number];

const PUPIL_ROLE = /^((student|pupil|learner|eleve|etudiante?)s?)?$/;
const ADULT_ROLE =
  /^((district|site|system)? ?admin(istrator)?|aide|counsell?or|guardian|parent|principal|proctor|relative|staff|teacher|enseignante?|personnel|professeure?|responsable)s?$/;

/** OneRoster lists mix in adults, and mark leavers. */
function isLeftOut({ cells, fault }: TableRow): boolean {
  return (
    !fault &&
    (ADULT_ROLE.test(fold(cells.role)) || fold(cells.status) === 'tobedeleted')
  );
}

/** Returns the pupil, or what is wrong with the row. */
function readRow(
  { line, cells, fault }: TableRow,
  language: Language,
): Pupil | string {
  const say = words[language];
  if (fault) return say[fault];
  if (!PUPIL_ROLE.test(fold(cells.role)))
    return say.unknownRole(cells.role.slice(0, 60));
  if (/^\d[.,]\d+E\+\d+$/i.test(cells.externalId))
    return say.roundedId(cells.externalId);
  let { firstName, lastName } = cells;
  if (firstName && !lastName && !cells.fullName.includes(firstName))
    lastName = cells.fullName;
  if (!firstName && !lastName && cells.fullName) {
    const parts = cells.fullName.split(',');
    if (parts.length !== 2) return say.oneName(cells.fullName.slice(0, 60));
    [lastName = '', firstName = ''] = parts;
  }
  const given = {
    ...cells,
    firstName,
    lastName,
    cardCode: cells.cardCode || undefined,
    openingBalance: cells.openingBalance || '0',
  };
  const { data, error } = pupil.safeParse(given);
  if (data) return { ...data, line };
  const { path = [], message = '' } = error.issues[0] ?? {};
  const column = path[0] as keyof typeof say.column;
  if (message === 'required') return say.noValue(say.column[column]);
  return say.badValue(
    say.column[column],
    (given[column] ?? '').slice(0, 60),
    isErrorCode(message) ? errorText(message, language) : message,
  );
}

export function readPupils(
  bytes: Buffer,
  language: Language,
): { pupils: Pupil[]; problems: Problem[] } {
  const pupils: Pupil[] = [];
  const problems: Problem[] = [];
  const lineOfId = new Map<string, number>();
  for (const row of readTable(bytes).filter(each => !isLeftOut(each))) {
    const { line } = row;
    const read = readRow(row, language);
    const earlier = lineOfId.get(row.cells.externalId);
    if (typeof read === 'string')
      problems.push({ line, kind: 'invalid', message: read });
    else if (earlier)
      problems.push({
        line,
        kind: 'duplicate',
        message: words[language].repeatedId(read.externalId, earlier),
      });
    else {
      lineOfId.set(read.externalId, line);
      pupils.push(read);
    }
  }
  return { pupils, problems };
}
