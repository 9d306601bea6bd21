export const chat = {
  message: 'Message',
  send: 'Send',
  addPhoto: 'Add a photo',
  today: '{{date, datetime(timeStyle: short)}}',
  earlier: '{{date, datetime(day: numeric; month: short; hour: numeric; minute: numeric)}}',
  contactTitle: 'Share contact details?',
  contactText:
    'This looks like a phone number or an e-mail address. You never need one to complete a swap.',
  sendAnyway: 'Send anyway',
  editMessage: 'Edit message',
  foldSummary: 'Fold the summary',
  errors: {
    thread_closed: 'This conversation is closed.',
  },
};
