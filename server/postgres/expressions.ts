import { sql } from 'kysely';

/** The right side of `column = any(ids)`. Unlike `in`, it is one parameter for any number of ids, including none. */
export function matchAnyId(ids: string[]) {
    return sql<string>`any(${ids}::uuid[])`;
}
