export const items = { errors: {} };
