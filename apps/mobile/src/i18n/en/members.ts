export const members = { errors: {} };
