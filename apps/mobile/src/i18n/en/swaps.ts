export const swaps = { errors: {} };
