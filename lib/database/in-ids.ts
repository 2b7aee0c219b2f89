import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but binds one JSON parameter, so the length of `ids` has no limit. */
export function inIds(column: SQLWrapper, ids: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}
