import type {
  PaymentMethod,
  Transaction,
  TransactionStatus,
  TransactionType,
} from './entities';
import type { Language } from './language';

interface Labels {
  type: Record<TransactionType, string>;
  method: Record<PaymentMethod, string>;
  status: Record<TransactionStatus, string>;
  mealUndone: string;
  topupUndone: string;
  transferIn: string;
  transferOut: string;
}

/** One vocabulary for screens, PDFs, spreadsheets and emails. */
export const labels: Record<Language, Labels> = {
  en: {
    type: {
      topup_online: 'Online top-up',
      topup_counter: 'Counter top-up',
      meal: 'Meal',
      refund: 'Refund',
      reversal: 'Correction',
      chargeback: 'Taken back by the bank',
      transfer: 'Transfer',
      opening_balance: 'Balance carried over',
    },
    method: {
      card_online: 'Card, online',
      cash: 'Cash',
      card_terminal: 'Card terminal',
      balance: 'Balance',
    },
    status: {
      pending: 'Pending',
      succeeded: 'Succeeded',
      failed: 'Failed',
      reversed: 'Reversed',
    },
    mealUndone: 'Meal undone',
    topupUndone: 'Top-up undone',
    transferIn: 'Transfer in',
    transferOut: 'Transfer out',
  },
  fr: {
    type: {
      topup_online: 'Recharge en ligne',
      topup_counter: 'Recharge au comptoir',
      meal: 'Repas',
      refund: 'Remboursement',
      reversal: 'Correction',
      chargeback: 'Repris par la banque',
      transfer: 'Transfert',
      opening_balance: 'Solde reporté',
    },
    method: {
      card_online: 'Carte, en ligne',
      cash: 'Espèces',
      card_terminal: 'Terminal de carte',
      balance: 'Solde',
    },
    status: {
      pending: 'En attente',
      succeeded: 'Effectué',
      failed: 'Échec',
      reversed: 'Annulé',
    },
    mealUndone: 'Repas annulé',
    topupUndone: 'Recharge annulée',
    transferIn: 'Transfert reçu',
    transferOut: 'Transfert envoyé',
  },
};

export function transactionTitle(
  { type, category, amount }: Pick<Transaction, 'type' | 'category' | 'amount'>,
  language: Language,
): string {
  const words = labels[language];
  if (type === 'reversal' && category === 'meal') return words.mealUndone;
  if (type === 'reversal' && category === 'topup') return words.topupUndone;
  if (type === 'transfer')
    return amount > 0 ? words.transferIn : words.transferOut;
  return words.type[type];
}

export function fullName(person: {
  firstName: string;
  lastName: string;
}): string {
  return `${person.firstName} ${person.lastName}`.trim();
}
