export const account = {
  title: 'Delete my account',
  erased:
    'Your profile, items and photos will be erased, and your pending requests closed. This cannot be undone.',
  retained:
    'Your partners keep the text of your messages and reviews, shown as from “Deleted user”.',
  typeWord: 'Type {{word}} to confirm',
  confirm: 'Delete for good',
  deletedUser: 'Deleted user',
  download: 'Download my data',
  downloadHint: 'One archive, photos included',
  signInFirst: 'Sign in to the account that you want to delete. You will be asked to confirm.',
  errors: {
    wrong_word: 'Type the word exactly, in capitals.',
    swap_underway: 'Finish or cancel your accepted swaps first.',
  },
};
