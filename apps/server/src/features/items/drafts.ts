import { type SqlBool, sql } from 'kysely';

/** The domain's `isDraft`, for a query. */
export const isDraft = sql<SqlBool>`("coverId" is null or condition is null
  or ("pieceCount" is null and category <> 'board_game')
  or (condition = 'missing_pieces' and "missingNote" is null))`;
