export const phone = { errors: {} };
