const en = { title: 'Top up' };

const fr: typeof en = { title: 'Recharger' };

export const topup = { en, fr };
