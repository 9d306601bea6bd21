import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  message: 'Message',
  send: 'Envoyer',
  addPhoto: 'Ajouter une photo',
  today: '{{date, datetime(timeStyle: short)}}',
  earlier: '{{date, datetime(day: numeric; month: short; hour: numeric; minute: numeric)}}',
  contactTitle: 'Partager vos coordonnées ?',
  contactText:
    'Cela ressemble à un numéro de téléphone ou à une adresse e-mail. Ce n’est jamais nécessaire pour un échange.',
  sendAnyway: 'Envoyer quand même',
  editMessage: 'Modifier le message',
  foldSummary: 'Replier le résumé',
  errors: {
    thread_closed: 'Cette conversation est close.',
  },
};
