export const circles = { errors: {} };
