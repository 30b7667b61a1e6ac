const en = {
  tabs: { home: 'Home', activity: 'Activity', spending: 'Spending' },
};

const fr: typeof en = {
  tabs: { home: 'Accueil', activity: 'Activité', spending: 'Dépenses' },
};

export const parent = { en, fr };
