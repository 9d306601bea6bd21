import type { outbox as english } from '../en/outbox';

export const outbox: typeof english = {
  sending: 'Envoi…',
  sendsLater: 'Partira au retour de la connexion',
  saving: 'Enregistrement…',
  savesLater: 'En attente de connexion',
  discard: 'Abandonner',
  messageRefused: 'Un message n’a pas pu être envoyé.',
  itemRefused: '« {{title}} » n’a pas pu être enregistré.',
  deviceFull: 'Cet appareil manque de place. Libérez de l’espace, puis réessayez.',
  signOutTitle: 'Vous déconnecter sans tout envoyer ?',
  signOutWrites_one:
    '{{count}} message ou modification attend encore son envoi. La déconnexion l’efface de cet appareil, avec vos brouillons.',
  signOutWrites_other:
    '{{count, number}} messages ou modifications attendent encore leur envoi. La déconnexion les efface de cet appareil, avec vos brouillons.',
  signOutDrafts:
    'Vous avez commencé un article ou un message. La déconnexion l’efface de cet appareil.',
  signOutAnyway: 'Me déconnecter quand même',
  staySignedIn: 'Garder ma session',
  errors: {},
};
