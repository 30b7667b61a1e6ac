import {
  formatDate,
  type Language,
  type Transaction,
} from '@cafeteria/contract';

const en = {
  receipt: 'Receipt',
  statement: 'Statement',
  date: 'Date',
  time: 'Time',
  student: 'Student',
  className: 'Class',
  type: 'Type',
  method: 'Method',
  status: 'Status',
  amount: 'Amount',
  balanceAfter: 'Balance after',
  currency: 'Currency',
  receiptNumber: 'Receipt number',
  reference: 'Payment reference',
  paidBy: 'Paid by',
  note: 'Note',
  opening: 'Opening balance',
  toppedUp: 'Topped up',
  spent: 'Spent on meals',
  other: 'Other',
  closing: 'Closing balance',
  meals: 'Meals',
  noEntries: 'No entries in this period.',
  zone: (timezone: string): string =>
    `Dates and times are the school’s (${timezone}).`,
  period: (from: string, to: string): string => `${from} to ${to}`,
  page: (page: number, pages: number): string => `Page ${page} of ${pages}`,
  lateMeal: (date: string): string => `Meal of ${date}, recorded late`,
};

const fr: typeof en = {
  receipt: 'Reçu',
  statement: 'Relevé',
  date: 'Date',
  time: 'Heure',
  student: 'Élève',
  className: 'Classe',
  type: 'Type',
  method: 'Moyen',
  status: 'État',
  amount: 'Montant',
  balanceAfter: 'Solde après',
  currency: 'Devise',
  receiptNumber: 'Numéro de reçu',
  reference: 'Référence du paiement',
  paidBy: 'Payé par',
  note: 'Remarque',
  opening: 'Solde de départ',
  toppedUp: 'Rechargé',
  spent: 'Dépensé en repas',
  other: 'Autres',
  closing: 'Solde final',
  meals: 'Repas',
  noEntries: 'Aucune opération sur cette période.',
  zone: timezone => `Dates et heures de l’école (${timezone}).`,
  period: (from, to) => `Du ${from} au ${to}`,
  page: (page, pages) => `Page ${page} sur ${pages}`,
  lateMeal: date => `Repas du ${date}, saisi après coup`,
};

export const words = { en, fr };

/** What an entry's type does not say: why it was undone, or when the meal was. */
export function noteOn(
  { reason, mealDate, listedOn }: Transaction,
  language: Language,
): string {
  if (mealDate && mealDate !== listedOn)
    return words[language].lateMeal(formatDate(mealDate, language));
  return reason ?? '';
}
