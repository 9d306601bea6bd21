export const wishes = { errors: {} };
