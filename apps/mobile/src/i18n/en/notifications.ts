export const notifications = { errors: {} };
