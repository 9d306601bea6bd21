import type { Language } from '@puzzle-swap/domain/members';
import type { Notification } from '@puzzle-swap/domain/notifications';

type Sentence = (values: Notification['values']) => string;

const en = {
  other: 'One of your swaps has moved on',
  several: 'News from Puzzle Swap',
  unsubscribe: 'To stop these notices:',
  sentences: {
    message: ({ name }) => `${name} sent you a message`,
    requested: ({ name, title }) => `${name} would like “${title}”`,
    proposed: ({ name }) => `${name} proposed a change`,
    accepted: ({ name }) => `${name} accepted your swap`,
    declined: ({ name }) => `${name} declined your request`,
    cancelled: ({ name }) => `${name} cancelled your swap`,
    shipped: ({ name }) => `${name} shipped your parcel`,
    completed: () => 'Your swap is complete',
    reminder: () => 'One of your swaps will close soon',
    circle_started: () => 'You are invited to a swap circle',
    circle_accepted: () => 'Everyone has agreed to your swap circle',
    wish_met: () => 'Something you wish for is on the table',
    new_report: () => 'A report is waiting for a moderator',
    moderated: () => 'A moderator has made a decision that concerns you',
  } as Record<string, Sentence>,
};

const fr: typeof en = {
  other: 'L’un de vos échanges a évolué',
  several: 'Des nouvelles de Puzzle Swap',
  unsubscribe: 'Pour ne plus recevoir ces avis\u00a0:',
  sentences: {
    message: ({ name }) => `${name} vous a écrit`,
    requested: ({ name, title }) => `${name} aimerait « ${title} »`,
    proposed: ({ name }) => `${name} a fait une contre-proposition`,
    accepted: ({ name }) => `${name} a accepté votre échange`,
    declined: ({ name }) => `${name} a refusé votre demande`,
    cancelled: ({ name }) => `${name} a annulé votre échange`,
    shipped: ({ name }) => `${name} a expédié votre colis`,
    completed: () => 'Votre échange est terminé',
    reminder: () => 'L’un de vos échanges sera bientôt clos',
    circle_started: () => 'On vous propose une ronde d’échanges',
    circle_accepted: () => 'Tout le monde a accepté votre ronde d’échanges',
    wish_met: () => 'L’une de vos envies est sur la table',
    new_report: () => 'Un signalement attend la modération',
    moderated: () => 'La modération a pris une décision qui vous concerne',
  },
};

export const NOTICE_TEXTS: Record<Language, typeof en> = { en, fr };
