export const legal = { errors: {} };
