const en = { tabs: { home: 'Home', history: 'History' } };

const fr: typeof en = { tabs: { home: 'Accueil', history: 'Historique' } };

export const student = { en, fr };
