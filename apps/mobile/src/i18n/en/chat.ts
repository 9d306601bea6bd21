export const chat = {
  message: 'Message',
  send: 'Send',
  addPhoto: 'Add a photo',
  stamped: '{{text}} · {{date, datetime(day: numeric; month: short)}}',
  contactTitle: 'Share contact details?',
  contactText:
    'This looks like a phone number or an e-mail address. You never need one to complete a swap.',
  sendAnyway: 'Send anyway',
  editMessage: 'Edit message',
  errors: {
    thread_closed: 'This conversation is closed.',
  },
};
