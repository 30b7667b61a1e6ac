import { fold } from '../spelling';

/** Headings that schools' systems write, folded and without spaces, best first. */
const headings = {
  externalId: `studentid studentnumber studentno pupilid pupilnumber sourcedid ine identifiant
    identifianteleve matricule numeroeleve admissionnumber admissionno upn externalid id identifier`,
  firstName: `preferredfirstname preferredforename prenomdusage prenomdusageeleve firstname
    studentfirstname givenname forename legalforename first prenom prenomeleve prenom1`,
  lastName: `preferredlastname preferredsurname nomdusage nomdusageeleve lastname studentlastname
    familyname surname legalsurname last nom nomeleve nomdefamille`,
  fullName: `lastfirst studentname pupilname fullname name nomprenom nomcomplet eleve student pupil`,
  className: `class classname libelleclasse classe homeroom form reggroup registrationgroup
    division grade grades gradelevel yeargroup niveau`,
  cardCode: `cardcode card cardnumber cardno barcode badge carte codecarte numerodecarte codebarres`,
  openingBalance: `openingbalance balance soldeinitial solde`,
  role: `role`,
  status: `status`,
};

export type Column = keyof typeof headings;

/** For each thing we need, the places in a row that may hold it, best first. */
export type Layout = Record<Column, number[]>;

const COLUMNS_MAX = 500;

/** Undefined unless the row is a header that says where the names are. */
export function layoutOf(row: string[]): Layout | undefined {
  const names = row
    .slice(0, COLUMNS_MAX)
    .map(cell =>
      fold(cell.slice(0, 100).replace(/\(.*\)|\p{Sc}/gu, '')).replaceAll(
        ' ',
        '',
      ),
    );
  const layout = Object.fromEntries(
    Object.entries(headings).map(([column, known]) => [
      column,
      known
        .split(/\s+/)
        .map(name => names.indexOf(name))
        .filter(place => place >= 0),
    ]),
  ) as Layout;
  // Two id columns number students differently, so one cannot fill the other's gaps.
  layout.externalId.splice(1);
  const hasNames =
    (layout.firstName.length > 0 && layout.lastName.length > 0) ||
    layout.fullName.length > 0;
  return hasNames ? layout : undefined;
}
