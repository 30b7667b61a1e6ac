import { formatMoney, sumOf, type Language } from '@cafeteria/contract';
import type { PaymentIssueRow } from '../db/schema';
import type { Template } from '../notifications/outbox';

export interface PayerNews {
  schoolName: string;
  currency: string;
  reference: string;
  shortfall: number;
  lines: {
    studentId: string;
    name: string;
    amount: number;
    balance: number;
    receiptNumber: string;
  }[];
}

function listOf({ lines, currency }: PayerNews, language: Language): string {
  const [balance, receipt] =
    language === 'fr' ? ['nouveau solde', 'reçu'] : ['new balance', 'receipt'];
  const money = (amount: number): string =>
    formatMoney(Math.abs(amount), currency, language);
  return lines
    .map(
      line =>
        `- ${line.name}, ${money(line.amount)} (${balance} ${money(line.balance)}, ${receipt} ${line.receiptNumber})`,
    )
    .join('\n');
}

export const receiptMessage: Template<PayerNews> = {
  en: news => ({
    subject: `Receipt for your top-up of ${formatMoney(sumOf(news.lines), news.currency, 'en')}`,
    text: `${news.schoolName} has received your card payment. The money can be spent now.\n\n${listOf(news, 'en')}\n\nPayment reference: ${news.reference}`,
  }),
  fr: news => ({
    subject: `Reçu de votre recharge de ${formatMoney(sumOf(news.lines), news.currency, 'fr')}`,
    text: `${news.schoolName} a bien reçu votre paiement par carte. La somme est utilisable dès maintenant.\n\n${listOf(news, 'fr')}\n\nRéférence du paiement : ${news.reference}`,
  }),
};

export const takenBackMessage: Template<PayerNews> = {
  en: news => ({
    subject: 'A cafeteria payment went back to your card',
    text: [
      `Money from a payment to ${news.schoolName} went back to your card, so it has left the cafeteria account.`,
      listOf(news, 'en'),
      news.shortfall > 0 &&
        `${formatMoney(news.shortfall, news.currency, 'en')} of it had already been spent. Please settle that with the school.`,
      `Payment reference: ${news.reference}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
  }),
  fr: news => ({
    subject: 'Un paiement de cantine est revenu sur votre carte',
    text: [
      `Une somme payée à ${news.schoolName} est revenue sur votre carte. Elle a donc quitté le compte de cantine.`,
      listOf(news, 'fr'),
      news.shortfall > 0 &&
        `${formatMoney(news.shortfall, news.currency, 'fr')} avaient déjà été dépensés. Merci de régulariser auprès de l’école.`,
      `Référence du paiement : ${news.reference}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
  }),
};

export const issueMessage: Template<
  Pick<PaymentIssueRow, 'kind' | 'reference' | 'amount' | 'currency'> & {
    url: string;
  }
> = {
  en: ({ kind, reference, amount, currency, url }) => ({
    subject: 'A cafeteria payment needs your attention',
    text: `${
      kind === 'paid_unconfirmed'
        ? 'A parent has paid, but the provider’s confirmation has not reached us. In the provider’s dashboard, resend the webhook of this payment, and it will be credited.'
        : 'Open "Needs attention" in the app to see what to do.'
    }\n\n${reference}, ${formatMoney(amount, currency, 'en')}\n${url}`,
  }),
  fr: ({ kind, reference, amount, currency, url }) => ({
    subject: 'Un paiement de cantine demande votre attention',
    text: `${
      kind === 'paid_unconfirmed'
        ? 'Un parent a payé, mais la confirmation du prestataire ne nous est pas parvenue. Dans son tableau de bord, renvoyez le webhook de ce paiement : il sera alors crédité.'
        : 'Ouvrez la liste des points à traiter dans l’application pour savoir quoi faire.'
    }\n\n${reference}, ${formatMoney(amount, currency, 'fr')}\n${url}`,
  }),
};
