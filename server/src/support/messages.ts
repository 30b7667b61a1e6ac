import type { Template } from '../notifications/outbox';

/** Says nothing of the message, so that no copy of it outlives an erasure. */
export const newMessageNotice: Template<{ url: string }> = {
  en: ({ url }) => ({
    subject: 'A new message for the cafeteria',
    text: `Read and answer it in the app’s inbox:\n\n${url}`,
  }),
  fr: ({ url }) => ({
    subject: 'Un nouveau message pour la cantine',
    text: `Lisez-le et répondez-y dans la boîte de réception de l’application :\n\n${url}`,
  }),
};

export const replyMessage: Template<{
  subject: string;
  body: string;
  reply: string;
}> = {
  en: ({ subject, body, reply }) => ({
    subject: `Re: ${subject}`,
    text: `${reply}\n\nYou wrote:\n${body}`,
  }),
  fr: ({ subject, body, reply }) => ({
    subject: `Re: ${subject}`,
    text: `${reply}\n\nVotre message :\n${body}`,
  }),
};
