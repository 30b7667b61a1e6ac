const en = {
  pendingHeading: 'Pending',
  balanceAfter: 'Balance {{amount}}',
  recordedLate: 'Recorded late, for {{date}}',
  corrects: 'Corrects an earlier entry',
  notCredited: 'Nothing was credited',
  declined:
    'Declined: nothing was credited. Your bank may show a hold for a few days.',
  reference: 'Reference {{reference}}',
  fromBalance: 'From balance',
  shortfall: '{{amount}} to settle',
  dayTotal: 'Total {{amount}}',
  receipt: {
    title: 'Receipt',
    detailsTitle: 'Transaction',
    number: 'Receipt number',
    student: 'Student',
    school: 'School',
    date: 'Date',
    mealDate: 'Meal eaten on',
    method: 'Method',
    paidBy: 'Paid by',
    reason: 'Reason',
    balanceAfter: 'Balance after',
    share: 'Share',
    ask: 'Ask about this',
    subject: '{{title}}, {{amount}}, {{date}} ({{reference}})',
    viewPayment: 'View the payment',
    original: 'View the original entry',
    correction: 'View the correction',
    private:
      'The receipt of an online payment goes only to the person who paid.',
    shortfall:
      '{{amount}} of this had already been spent when it was taken back, and is still to be settled with the school.',
    fileName: 'receipt',
  },
  chart: {
    previous: 'Previous bar',
    next: 'Next bar',
    showFigures: 'Show the figures',
    hideFigures: 'Hide the figures',
  },
};

const fr: typeof en = {
  pendingHeading: 'En attente',
  balanceAfter: 'Solde {{amount}}',
  recordedLate: 'Saisi après coup, pour le {{date}}',
  corrects: 'Corrige une opération antérieure',
  notCredited: 'Rien n’a été crédité',
  declined:
    'Refusé : rien n’a été crédité. La banque peut réserver le montant quelques jours.',
  reference: 'Référence {{reference}}',
  fromBalance: 'Sur le solde',
  shortfall: '{{amount}} à régulariser',
  dayTotal: 'Total {{amount}}',
  receipt: {
    title: 'Reçu',
    detailsTitle: 'Opération',
    number: 'Numéro de reçu',
    student: 'Élève',
    school: 'École',
    date: 'Date',
    mealDate: 'Repas pris le',
    method: 'Moyen de paiement',
    paidBy: 'Payé par',
    reason: 'Motif',
    balanceAfter: 'Solde après',
    share: 'Partager',
    ask: 'Poser une question',
    subject: '{{title}}, {{amount}}, {{date}} ({{reference}})',
    viewPayment: 'Voir le paiement',
    original: 'Voir l’opération d’origine',
    correction: 'Voir la correction',
    private:
      'Le reçu d’un paiement en ligne n’est remis qu’à la personne qui a payé.',
    shortfall:
      'Une part de {{amount}} était déjà dépensée quand la somme a été reprise : elle reste à régulariser auprès de l’école.',
    fileName: 'recu',
  },
  chart: {
    previous: 'Barre précédente',
    next: 'Barre suivante',
    showFigures: 'Afficher les chiffres',
    hideFigures: 'Masquer les chiffres',
  },
};

export const entries = { en, fr };
