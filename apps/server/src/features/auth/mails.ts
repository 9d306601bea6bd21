import type { Language } from '@puzzle-swap/domain/members';
import type { Row } from '../../db/tables/index.ts';
import type { Mail } from '../../platform/mailer.ts';

const en = {
  codeSubject: 'Your Puzzle Swap code',
  purposes: {
    sign_in: 'Enter this code to sign in.',
    reset: 'Enter this code to choose a new password.',
    confirm: 'Enter this code to confirm your address.',
    claim:
      'Someone signed up with your address and has not confirmed it. If that was you, sign in with your password and confirm it. Otherwise, this code takes the address back and starts a fresh account.',
  },
  validity: 'It works once, for 10 minutes. If you did not ask for it, ignore this mail.',
  changed: {
    password: 'Your Puzzle Swap password was changed',
    email: 'Your Puzzle Swap account now uses another address',
  },
  notYou: 'If that was not you, contact the host of your community.',
};

const fr: typeof en = {
  codeSubject: 'Votre code Puzzle Swap',
  purposes: {
    sign_in: 'Saisissez ce code pour vous connecter.',
    reset: 'Saisissez ce code pour choisir un nouveau mot de passe.',
    confirm: 'Saisissez ce code pour confirmer votre adresse.',
    claim:
      'Un compte a été créé avec votre adresse, sans la confirmer. Si c’est le vôtre, connectez-vous avec votre mot de passe et confirmez-la. Sinon, ce code vous rend l’adresse et ouvre un nouveau compte.',
  },
  validity:
    'Il sert une fois, pendant 10 minutes. Si vous n’avez rien demandé, ignorez ce message.',
  changed: {
    password: 'Votre mot de passe Puzzle Swap a été modifié',
    email: 'Votre compte Puzzle Swap utilise une autre adresse',
  },
  notYou: 'Si ce n’était pas vous, contactez la personne qui héberge votre communauté.',
};

const TEXTS: Record<Language, typeof en> = { en, fr };

export function codeMail(
  language: Language,
  to: string,
  purpose: Row<'codes'>['purpose'],
  code: string,
): Mail {
  const { codeSubject, purposes, validity } = TEXTS[language];
  return { to, subject: codeSubject, text: [purposes[purpose], code, validity].join('\n\n') };
}

export function changeMail(language: Language, to: string, what: 'password' | 'email'): Mail {
  const { changed, notYou } = TEXTS[language];
  return { to, subject: changed[what], text: `${changed[what]}.\n\n${notYou}` };
}
