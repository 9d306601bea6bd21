export const chat = { errors: {} };
