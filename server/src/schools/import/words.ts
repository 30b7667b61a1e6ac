const en = {
  column: {
    externalId: 'Student ID',
    firstName: 'First name',
    lastName: 'Last name',
    className: 'Class',
    cardCode: 'Card code',
    openingBalance: 'Opening balance',
  },
  badValue: (column: string, value: string, cause: string): string =>
    `${column} "${value}": ${cause}`,
  noValue: (column: string): string =>
    `${column} is empty. Fill it in, or remove the row if it is not a student`,
  quotes: 'A quotation mark is not closed, or stands inside a value',
  extraCells:
    'This row has more cells than the header. Put a value that holds the separator in quotes',
  oneName: (name: string): string =>
    `Write "${name}" as "Last name, First name", or give each its own column`,
  unknownRole: (role: string): string =>
    `The role "${role}" is not known. Write "student" or "staff"`,
  roundedId: (id: string): string =>
    `A spreadsheet has rounded the ID to ${id}. Export the list again, with IDs as text`,
  repeatedId: (id: string, line: number): string =>
    `The ID ${id} is also on line ${line}`,
  repeatedCard: (card: string): string =>
    `The card ${card} belongs to another student`,
  lostZeros: (id: string, known: string): string =>
    `This student is known as ${known}, not ${id}. A spreadsheet may have dropped the zeros: correct the ID`,
  nameChanged: (id: string, known: string, given: string): string =>
    `The ID ${id} belongs to ${known}, but this row says ${given}. Confirm the change of name, or correct the ID`,
};

const fr: typeof en = {
  column: {
    externalId: 'Identifiant',
    firstName: 'Prénom',
    lastName: 'Nom',
    className: 'Classe',
    cardCode: 'Code de carte',
    openingBalance: 'Solde initial',
  },
  badValue: (column, value, cause) => `${column} « ${value} » : ${cause}`,
  noValue: column =>
    `La case ${column} est vide. Remplissez-la, ou retirez la ligne si ce n’est pas un élève`,
  quotes: 'Un guillemet n’est pas refermé, ou se trouve dans une valeur',
  extraCells:
    'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets toute valeur qui contient le séparateur',
  oneName: name =>
    `Écrivez « ${name} » sous la forme « Nom, Prénom », ou sur deux colonnes`,
  unknownRole: role =>
    `Le rôle « ${role} » est inconnu. Écrivez « élève » ou « personnel »`,
  roundedId: id =>
    `Un tableur a arrondi l’identifiant en ${id}. Exportez à nouveau la liste, avec les identifiants en texte`,
  repeatedId: (id, line) =>
    `L’identifiant ${id} figure aussi à la ligne ${line}`,
  repeatedCard: card => `La carte ${card} appartient à un autre élève`,
  lostZeros: (id, known) =>
    `Cet élève a l’identifiant ${known}, et non ${id}. Un tableur a pu retirer les zéros : corrigez l’identifiant`,
  nameChanged: (id, known, given) =>
    `L’identifiant ${id} est celui de ${known}, mais cette ligne indique ${given}. Confirmez le changement de nom ou corrigez l’identifiant`,
};

export const words = { en, fr };
