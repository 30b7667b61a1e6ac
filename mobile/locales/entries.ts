const en = {
  pendingHeading: 'Pending',
  balanceAfter: 'Balance {{amount}}',
  recordedLate: 'Recorded late, for {{date}}',
  corrects: 'Corrects an earlier entry',
  notCredited: 'Nothing was credited',
  dayTotal: 'Total {{amount}}',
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
  dayTotal: 'Total {{amount}}',
  chart: {
    previous: 'Barre précédente',
    next: 'Barre suivante',
    showFigures: 'Afficher les chiffres',
    hideFigures: 'Masquer les chiffres',
  },
};

export const entries = { en, fr };
