import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Supprimer mon compte',
  erased:
    'Votre profil, vos articles et vos photos seront effacés, et vos demandes en attente closes. Cette action est définitive.',
  retained:
    'Vos partenaires conservent le texte de vos messages et de vos avis, signés « Utilisateur supprimé ».',
  typeWord: 'Saisissez {{word}} pour confirmer',
  confirm: 'Supprimer définitivement',
  deletedUser: 'Utilisateur supprimé',
  download: 'Télécharger mes données',
  downloadHint: 'Une seule archive, photos comprises',
  signInFirst: 'Connectez-vous au compte à supprimer. Une confirmation vous sera demandée.',
  errors: {
    wrong_word: 'Saisissez exactement ce mot, en majuscules.',
    swap_underway: 'Terminez ou annulez d’abord vos échanges acceptés.',
  },
};
