import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  badgesStay:
    'Choisissez ce qui vous est signalé. Les pastilles de non-lus restent visibles dans tous les cas.',
  settings: {
    swaps: 'Demandes et suivi des échanges',
    messages: 'Messages',
    wishes: 'Annonces qui répondent à une envie',
    mail: 'Aussi par e-mail',
  },
  mailHint: 'Un bref avis quand vous n’êtes pas dans l’application.',
  device: 'Sur cet appareil',
  allow: 'Autoriser les notifications',
  permissions: {
    granted: 'Vous recevez une notification tant que l’application tourne en arrière-plan.',
    unasked: 'Recevez une notification tant que l’application tourne en arrière-plan.',
    denied: 'Les notifications sont désactivées ou indisponibles sur cet appareil.',
  },
  unsubscribed:
    'Vous ne recevrez plus d’avis par e-mail. Vous pouvez les réactiver depuis votre profil.',
  news: {
    messages: 'Nouveau message de {{name}}',
    wishes: '« {{title}} » répond à l’une de vos envies',
    reports: 'Un nouveau signalement vous attend',
    decisions: 'Une décision de la modération vous concerne',
  },
  badLink: 'Ce lien n’est pas valable. Vous pouvez désactiver les e-mails depuis votre profil.',
  errors: {},
};
