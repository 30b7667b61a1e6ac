const en = { students: 'Students' };

const fr: typeof en = { students: 'Élèves' };

export const office = { en, fr };
