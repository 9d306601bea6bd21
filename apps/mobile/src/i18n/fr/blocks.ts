import type { blocks as english } from '../en/blocks';

export const blocks: typeof english = {
  errors: {},
  title: 'Membres bloqués',
  empty: 'Vous n’avez bloqué personne.',
  blockMember: 'Bloquer {{name}}',
  block: 'Bloquer',
  unblock: 'Débloquer',
  explanation:
    'Vous ne verrez plus vos articles respectifs et vos demandes en attente seront closes. Les échanges acceptés restent ouverts. Cette personne n’en sera pas informée.',
  hidden: 'Message masqué',
  reveal: 'Afficher le message masqué',
};
