export const auth = {
  next: 'Next',
  signIn: 'Sign in',
  signUp: 'Create an account',
  haveAccount: 'I already have an account',
  signInTitle: 'Welcome back',
  signUpTitle: 'Pull up a chair',
  email: 'E-mail address',
  emailHint: 'Other members never see it.',
  password: 'Password',
  passwordHint: 'At least {{min}} characters.',
  show: 'Show what I typed',
  hide: 'Hide what I typed',
  slides: {
    box: {
      title: 'Give your boxes a second life',
      text: 'Catalogue your puzzles, brick sets and board games, and choose which ones to swap.',
    },
    table: {
      title: 'See what is on the table',
      text: 'Browse what others offer, in your town or across the world.',
    },
    swap: {
      title: 'Swap with confidence',
      text: 'Agree in the chat, meet or post, then leave a review. No contact details needed.',
    },
  },
  errors: {
    email_taken: 'An account already uses this address.',
    wrong_credentials: 'The address or the password is wrong. Try again.',
    invalid_email: 'Enter an address like name@example.org.',
  },
};
