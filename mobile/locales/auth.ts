const en = { signIn: 'Sign in' };

const fr: typeof en = { signIn: 'Connexion' };

export const auth = { en, fr };
