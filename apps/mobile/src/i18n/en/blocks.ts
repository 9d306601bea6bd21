export const blocks = {
  errors: {},
  title: 'Blocked members',
  empty: 'You have not blocked anyone.',
  blockMember: 'Block {{name}}',
  block: 'Block',
  unblock: 'Unblock',
  explanation:
    'You will no longer see each other’s items, and pending requests between you will close. Accepted swaps stay open. They will not be told.',
  hidden: 'Hidden message',
  reveal: 'Show hidden message',
};
