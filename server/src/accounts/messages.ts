import type { Template } from '../notifications/outbox';

export const codeMessage: Template<{ code: string }> = {
  en: ({ code }) => ({
    subject: `${code} is your cafeteria code`,
    text: `Your code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, give it to nobody; and if you have an account, change your password.`,
  }),
  fr: ({ code }) => ({
    subject: `${code} est votre code de cantine`,
    text: `Votre code est ${code}\n\nIl sert une fois, pendant 10 minutes. Si vous ne l’avez pas demandé, ne le donnez à personne ; et si vous avez un compte, changez de mot de passe.`,
  }),
};

export const alreadyRegisteredMessage: Template<{ url: string }> = {
  en: ({ url }) => ({
    subject: 'You already have a cafeteria account',
    text: `Someone tried to register with this address, which already has an account. If it was you, sign in, or choose "Forgot password":\n\n${url}`,
  }),
  fr: ({ url }) => ({
    subject: 'Vous avez déjà un compte de cantine',
    text: `Quelqu’un a voulu s’inscrire avec cette adresse, qui a déjà un compte. Si c’était vous, connectez-vous ou choisissez « Mot de passe oublié » :\n\n${url}`,
  }),
};

export const resetMessage: Template<{ url: string }> = {
  en: ({ url }) => ({
    subject: 'Reset your cafeteria password',
    text: `Choose a new password here:\n\n${url}\n\nThe link works once, for an hour. If you did not ask for it, ignore this email.`,
  }),
  fr: ({ url }) => ({
    subject: 'Réinitialisez votre mot de passe de cantine',
    text: `Choisissez un nouveau mot de passe ici :\n\n${url}\n\nLe lien sert une fois, pendant une heure. Si vous ne l’avez pas demandé, ignorez ce message.`,
  }),
};

export const invitationMessage: Template<{ url: string; school: string }> = {
  en: ({ url, school }) => ({
    subject: `${school} invites you to its cafeteria app`,
    text: `Open your account at ${school} here:\n\n${url}\n\nThe link works once, for 14 days.`,
  }),
  fr: ({ url, school }) => ({
    subject: `${school} vous invite sur son application de cantine`,
    text: `Ouvrez votre compte (${school}) ici :\n\n${url}\n\nLe lien sert une fois, pendant 14 jours.`,
  }),
};
