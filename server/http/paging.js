import { z } from "zod";
import { toIso } from "#domain/time.js";

const PAGE_SIZE = 50;

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}\.[\w-]{1,80}(\.\d)?$/, "Pass the nextCursor of the page before")
    .optional(),
});

export const nextCursor = z.string().nullable();

export const withIsoCreatedAt = (row) => ({ ...row, createdAt: toIso(row.createdAt) });

/**
 * One page of a table's rows, from each of the `queries` in turn and newest first in each.
 * A cursor stays right while rows come and go.
 */
export async function readPage(queries, table, cursor) {
  const [createdAt, id] = [`${table}.createdAt`, `${table}.id`];
  const [lastCreatedAt, lastId, lastPart = 0] = cursor?.split(".") ?? [];
  const isOlder = (where) =>
    where(where.refTuple(createdAt, id), "<", where.tuple(Number(lastCreatedAt), lastId));

  const found = [];
  for (let part = Number(lastPart); part < queries.length && found.length <= PAGE_SIZE; part++) {
    const rows = await queries[part]
      .$if(Boolean(cursor) && part === Number(lastPart), (query) => query.where(isOlder))
      .orderBy(createdAt, "desc")
      .orderBy(id, "desc")
      .limit(PAGE_SIZE + 1 - found.length)
      .execute();
    found.push(...rows.map((row) => ({ row, cursor: `${row.createdAt}.${row.id}.${part}` })));
  }
  return {
    items: found.slice(0, PAGE_SIZE).map(({ row }) => withIsoCreatedAt(row)),
    nextCursor: found.length > PAGE_SIZE ? found[PAGE_SIZE - 1].cursor : null,
  };
}
