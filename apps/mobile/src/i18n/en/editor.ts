export const editor = { errors: {} };
