import type { Page } from '@siteroll/core/api/pagination';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { HttpError } from '../http/errors';

type SortKey<Row> = [
  expression: SQLWrapper,
  getValue: (row: Row) => string | number | boolean,
];

interface DynamicSelect<Row> extends PromiseLike<Row[]> {
  where(condition: SQL | undefined): this;
  orderBy(...expressions: SQL[]): this;
  limit(rowCount: number): this;
}

/** Keyset pagination. No key may be null, and the last key must be unique. */
export function createKeyset<Row>(
  direction: 'asc' | 'desc',
  keys: SortKey<Row>[],
) {
  const expressions = keys.map(([expression]) => expression);
  const cursorSchema = z
    .array(z.union([z.string(), z.number(), z.boolean()]))
    .length(keys.length);

  function decodeCursor(cursor: string) {
    try {
      return cursorSchema.parse(
        JSON.parse(Buffer.from(cursor, 'base64url').toString()),
      );
    } catch {
      throw new HttpError(
        400,
        'invalid_cursor',
        'The cursor parameter is not a nextCursor value of this list.',
      );
    }
  }

  function encodeCursor(row: Row): string {
    return Buffer.from(
      JSON.stringify(keys.map(([, getValue]) => getValue(row))),
    ).toString('base64url');
  }

  const orderBy = expressions.map(direction === 'asc' ? asc : desc);

  function matchRowsAfter(cursor: string | undefined): SQL | undefined {
    if (cursor === undefined) {
      return undefined;
    }
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    return sql`(${sql.join(expressions, sql`, `)}) ${operator} ${decodeCursor(cursor)}`;
  }

  /** Runs `select`, a `$dynamic()` query with no condition, order or limit of its own. */
  async function fetchPage<Item extends Row>(
    select: DynamicSelect<Item>,
    condition: SQL | undefined,
    { cursor, limit }: { cursor?: string; limit: number },
  ): Promise<Page<Item>> {
    const rows = await select
      .where(and(condition, matchRowsAfter(cursor)))
      .orderBy(...orderBy)
      .limit(limit + 1);
    const items = rows.slice(0, limit);
    const lastItem = items.at(-1);
    return {
      items,
      nextCursor:
        lastItem && rows.length > limit ? encodeCursor(lastItem) : null,
    };
  }

  return { orderBy, fetchPage };
}
