import type { phone as english } from '../en/phone';

export const phone: typeof english = {
  newVersion: 'Une nouvelle version est prête. Appuyez pour recharger.',
  share: 'Partager',
  linkCopied: 'Lien copié',
  club: {
    title: 'Votre club',
    none: 'Pas encore choisi',
    address: 'Adresse du club',
    hint: 'Saisissez-la, comme troc.example.org, ou collez un lien de votre club.',
    use: 'Choisir ce club',
  },
  errors: {
    not_an_address: 'Saisissez une adresse comme troc.example.org.',
    no_club_here: 'Aucun club ne répond à cette adresse. Vérifiez-la, ainsi que votre connexion.',
  },
};
