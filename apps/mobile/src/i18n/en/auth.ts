export const auth = { errors: {} };
