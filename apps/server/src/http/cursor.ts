import type { Page } from '@shot-analysis/core';
import { z } from 'zod';
import { invalidField } from './api-error.ts';

/** A time in a sort key: UTC, as `toPage` writes it, and in a year that PostgreSQL has. */
export const timeInCursor = z.iso.datetime().refine((time) => time >= '0001');

/** Makes a page from a query that asked for `limit + 1` rows. `positionOf` gives a row's sort key. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(positionOf(last))).toString('base64url'),
  };
}

/** The sort key of the previous page's last row. */
export function readCursor<Position>(cursor: string | undefined, schema: z.ZodType<Position>): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'That page cannot be found. Start again from the first page.');
  }
}
