export const legal = {
  agreement: 'By joining, you agree to follow the community rules.',
  contact: 'Contact the host',
  host: 'The host of this community',
  noContact:
    'The host has not published a contact. Ask whoever gave you the address of this community.',
  whenToContact:
    'Write to the host about your account, your data or a moderator’s decision. For a problem with a member or a swap, use Report: it reaches the moderators with the evidence.',
  rules: {
    title: 'Community rules',
    sections: {
      honest: {
        heading: 'Describe it as it is',
        text: 'List only puzzles, brick sets and board games that you own. Use your own photos, and say what is missing or worn.',
      },
      money: {
        heading: 'Swap or give, never sell',
        text: 'Nobody should ask you for money, a deposit or bank details. Agree between you who pays the postage: the app takes no part in it.',
      },
      word: {
        heading: 'Keep your word',
        text: 'Send what you agreed, well packed, and confirm when your parcel arrives. If your plans change, say so in the thread.',
      },
      safe: {
        heading: 'Stay safe',
        text: 'You never need a phone number or an e-mail address to swap. Meet in a public place, or use a relay point.',
      },
      kind: {
        heading: 'Be kind',
        text: 'No harassment, hate, spam or unlawful content. Moderators can hide items, remove messages and reviews, and suspend accounts. You are always told why.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    sections: {
      stored: {
        heading: 'What is stored',
        text: 'Your e-mail address, a hash of your password, your name, photo, language and settings, your items, wishes, swaps, messages, reviews, blocks and reports. Your area is a square about 5 km across: your exact position never leaves your device. Photos are stripped of their metadata. It all stays on the host’s server, with no advertising or tracking.',
      },
      members: {
        heading: 'What members see',
        text: 'Your name, photo, town, rough distance, swappable items, reviews, and the titles and months of past swaps. They never see your e-mail address or your kept items. A wish shows only as “wants this item”, inside a match or a request.',
      },
      moderators: {
        heading: 'What moderators and the host see',
        text: 'A moderator sees only what is reported: a message with the two before it, or the last 30 messages of a swap. The host runs the database and so can read it: messages are not end-to-end encrypted.',
      },
      device: {
        heading: 'Mail and your device',
        text: 'Codes and notices go through the host’s mail provider, and never quote a message. Your device keeps your sign-in (one cookie, on the web) and a copy of what you have seen, until you sign out. Your network address is used to limit abuse.',
      },
      leaving: {
        heading: 'Downloading and deleting',
        text: 'From your profile you can download everything, or delete your account. Your profile, items, wishes and photos are then erased within a day, except from backups that the host already made. Partners keep the titles swapped and the text of your messages and reviews, as from “Deleted user”. A report’s evidence goes 90 days after it closes. If you leave while suspended, a keyed hash of your address bars it for a year.',
      },
    },
  },
  errors: {},
};
