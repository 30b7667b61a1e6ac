const en = {
  tabs: { home: 'Home', history: 'History' },
  greeting: 'Hi, {{name}}',
  mealsLeft_zero: 'Not enough for a meal',
  mealsLeft_one: 'Enough for {{count}} meal',
  mealsLeft_other: 'Enough for {{count}} meals',
  archived:
    'Your cafeteria account is closed, so you have no code. Ask the school office if this is a mistake.',
  code: {
    label: 'Your QR code',
    hint: 'Show this at the counter',
    refreshesIn: 'Refreshes in {{seconds}} s',
    ranOut: 'No code to show',
    ranOutHint:
      'Go online to get a new one, or give your card or your name at the counter.',
  },
  todaysMeals: 'Today’s meals',
  noMealToday: 'No meal yet today',
  viewHistory: 'View history',
  lastDays: 'Last {{days}} days',
  meals: 'Meals',
  spent: 'Spent',
  noMeals: 'No meals yet',
  noMealsHint:
    'Show your code at the counter, and your meals will appear here.',
};

const fr: typeof en = {
  tabs: { home: 'Accueil', history: 'Historique' },
  greeting: 'Bonjour, {{name}}',
  mealsLeft_zero: 'Pas assez pour un repas',
  mealsLeft_one: 'De quoi payer {{count}} repas',
  mealsLeft_other: 'De quoi payer {{count}} repas',
  archived:
    'Votre compte de cantine est fermé : vous n’avez plus de code. En cas d’erreur, adressez-vous au secrétariat.',
  code: {
    label: 'Votre code QR',
    hint: 'À montrer au comptoir',
    refreshesIn: 'Nouveau code dans {{seconds}} s',
    ranOut: 'Aucun code à afficher',
    ranOutHint:
      'Connectez-vous à Internet pour en obtenir un, ou donnez votre carte ou votre nom au comptoir.',
  },
  todaysMeals: 'Repas du jour',
  noMealToday: 'Pas encore de repas aujourd’hui',
  viewHistory: 'Voir l’historique',
  lastDays: '{{days}} derniers jours',
  meals: 'Repas',
  spent: 'Dépensé',
  noMeals: 'Aucun repas pour l’instant',
  noMealsHint: 'Montrez votre code au comptoir : vos repas apparaîtront ici.',
};

export const student = { en, fr };
