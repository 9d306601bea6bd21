export const reviews = {
  title: 'How was your swap with {{name}}?',
  leave: 'Leave a review',
  rating: 'Rating',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  comment: 'Comment',
  hint: 'Optional. Reviews are public and cannot be edited.',
  publish: 'Publish review',
  errors: {
    review_not_allowed: 'A swap can be reviewed for 30 days after it is completed.',
    already_reviewed: 'You have already reviewed this swap.',
  },
};
