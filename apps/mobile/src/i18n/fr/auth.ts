import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  next: 'Suivant',
  signIn: 'Se connecter',
  signUp: 'Créer un compte',
  haveAccount: 'J’ai déjà un compte',
  signInTitle: 'Bon retour',
  signUpTitle: 'Prenez place',
  email: 'Adresse e-mail',
  emailHint: 'Les autres membres ne la voient jamais.',
  password: 'Mot de passe',
  passwordHint: 'Au moins {{min}} caractères.',
  show: 'Afficher ma saisie',
  hide: 'Masquer ma saisie',
  slides: {
    box: {
      title: 'Offrez une seconde vie à vos boîtes',
      text: 'Cataloguez vos puzzles, sets de briques et jeux de société, puis choisissez lesquels échanger.',
    },
    table: {
      title: 'Découvrez la table',
      text: 'Parcourez ce que proposent les autres, dans votre ville ou dans le monde entier.',
    },
    swap: {
      title: 'Échangez en confiance',
      text: 'Mettez-vous d’accord par message, rencontrez-vous ou expédiez, puis laissez un avis. Sans donner vos coordonnées.',
    },
  },
  errors: {
    email_taken: 'Un compte utilise déjà cette adresse.',
    wrong_credentials: 'L’adresse ou le mot de passe est incorrect. Réessayez.',
    invalid_email: 'Saisissez une adresse comme nom@example.org.',
  },
};
