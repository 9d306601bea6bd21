export const phone = {
  newVersion: 'A new version is ready. Tap to reload.',
  share: 'Share',
  linkCopied: 'Link copied',
  club: {
    title: 'Your club',
    none: 'Not chosen yet',
    address: 'The club’s address',
    hint: 'Type it, like swap.example.org, or paste any link from your club.',
    use: 'Use this club',
  },
  errors: {
    not_an_address: 'Enter an address like swap.example.org.',
    no_club_here: 'No club answers at this address. Check it, and your connection.',
  },
};
