export const safety = { errors: {} };
