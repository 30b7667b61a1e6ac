const en = {
  tabs: {
    dashboard: 'Dashboard',
    scan: 'Scan',
    history: 'History',
    students: 'Students',
  },
};

const fr: typeof en = {
  tabs: {
    dashboard: 'Journée',
    scan: 'Scanner',
    history: 'Historique',
    students: 'Élèves',
  },
};

export const staff = { en, fr };
