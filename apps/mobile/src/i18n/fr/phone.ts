import type { phone as english } from '../en/phone';

export const phone: typeof english = {
  newVersion: 'Une nouvelle version est prête. Appuyez pour recharger.',
  errors: {},
};
