export const notifications = {
  title: 'Notifications',
  badgesStay: 'Choose what you are told of. Unread badges show either way.',
  settings: {
    swaps: 'Requests and swap updates',
    messages: 'Messages',
    wishes: 'Listings that meet a wish',
    mail: 'Also by mail',
  },
  mailHint: 'A short notice when you are not in the app.',
  device: 'On this device',
  allow: 'Allow notifications',
  permissions: {
    granted: 'You are notified while the app runs in the background.',
    unasked: 'Be notified while the app runs in the background.',
    denied: 'Notifications are off in the settings of this device, or it has none.',
  },
  unsubscribed:
    'You will get no more notices by mail. You can turn them back on from your profile.',
  news: {
    messages: 'New message from {{name}}',
    wishes: '“{{title}}” meets one of your wishes',
    reports: 'A new report is waiting',
    decisions: 'A moderator’s decision concerns you',
  },
  badLink: 'This link is not valid. You can turn off mail from your profile.',
  errors: {},
};
