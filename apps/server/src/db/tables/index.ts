import type { Kysely, Selectable } from 'kysely';
import type { HostingTables } from './hosting.ts';
import type { ImportTables } from './imports.ts';
import type { ItemTables } from './items.ts';
import type { MemberTables } from './members.ts';
import type { PhotoTables } from './photos.ts';
import type { SafetyTables } from './safety.ts';
import type { SwapTables } from './swaps.ts';
import type { WishTables } from './wishes.ts';

export * from './common.ts';

export interface Tables
  extends MemberTables,
    PhotoTables,
    ItemTables,
    SwapTables,
    SafetyTables,
    ImportTables,
    HostingTables,
    WishTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Row<T extends keyof Tables> = Selectable<Tables[T]>;
