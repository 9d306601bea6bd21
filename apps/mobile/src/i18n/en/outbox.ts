export const outbox = {
  sending: 'Sending…',
  sendsLater: 'Sends when you are back online',
  saving: 'Saving…',
  savesLater: 'Saves when you are back online',
  discard: 'Discard',
  messageRefused: 'A message could not be sent.',
  itemRefused: '“{{title}}” could not be saved.',
  deviceFull: 'This device has no room to keep this. Free some space and try again.',
  signOutTitle: 'Sign out and lose what is unsent?',
  signOutWrites_one:
    '{{count}} message or change has not been sent. Signing out removes it from this device, with any drafts.',
  signOutWrites_other:
    '{{count, number}} messages or changes have not been sent. Signing out removes them from this device, with any drafts.',
  signOutDrafts: 'You have started an item or a message. Signing out removes it from this device.',
  signOutAnyway: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
  errors: {},
};
