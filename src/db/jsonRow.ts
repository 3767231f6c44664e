import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Selects `columns` as one JSON object, for a query that returns thousands of rows. The native
 * `JSON.parse` is several times faster than the driver and Drizzle, which convert value by value.
 * Values arrive as stored, so a boolean needs `createJsonBoolean`.
 */
export function createJsonRow<Row>(columns: Record<keyof Row, SQLWrapper>): SQL<Row> {
  const entries = Object.entries<SQLWrapper>(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`,
  );
  return sql`json_object(${sql.join(entries, sql`, `)})`.mapWith((json: string): Row =>
    JSON.parse(json),
  );
}

export function createJsonBoolean(condition: SQL): SQL {
  return sql`json(iif(${condition}, 'true', 'false'))`;
}
