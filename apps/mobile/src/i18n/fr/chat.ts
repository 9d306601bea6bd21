import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  message: 'Message',
  send: 'Envoyer',
  addPhoto: 'Ajouter une photo',
  stamped: '{{text}} · {{date, datetime(day: numeric; month: short)}}',
  contactTitle: 'Partager vos coordonnées ?',
  contactText:
    'Cela ressemble à un numéro de téléphone ou à une adresse e-mail. Ce n’est jamais nécessaire pour un échange.',
  sendAnyway: 'Envoyer quand même',
  editMessage: 'Modifier le message',
  errors: {
    thread_closed: 'Cette conversation est close.',
  },
};
