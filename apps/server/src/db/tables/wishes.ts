export type WishTables = Record<never, never>;
