import type { phone as english } from '../en/phone';

export const phone: typeof english = { errors: {} };
