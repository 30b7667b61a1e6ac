const en = { title: 'Account', signOut: 'Sign out' };

const fr: typeof en = { title: 'Compte', signOut: 'Se déconnecter' };

export const account = { en, fr };
