export const outbox = { errors: {} };
