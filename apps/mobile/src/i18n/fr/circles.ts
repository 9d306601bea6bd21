import type { circles as english } from '../en/circles';

export const circles: typeof english = { errors: {} };
