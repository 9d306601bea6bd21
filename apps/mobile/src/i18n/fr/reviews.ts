import type { reviews as english } from '../en/reviews';

export const reviews: typeof english = {
  title: 'Comment s’est passé l’échange avec {{name}} ?',
  leave: 'Laisser un avis',
  rating: 'Note',
  stars_one: '{{count}} étoile',
  stars_other: '{{count}} étoiles',
  comment: 'Commentaire',
  hint: 'Facultatif. Les avis sont publics et non modifiables.',
  publish: 'Publier l’avis',
  errors: {
    review_not_allowed: 'Un échange peut être noté pendant 30 jours après sa fin.',
    already_reviewed: 'Vous avez déjà noté cet échange.',
  },
};
