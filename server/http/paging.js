import { z } from "zod";
import { toIso } from "#domain/time.js";

const PAGE_SIZE = 50;

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}\.[\w-]{1,80}$/, "Pass the nextCursor of the page before")
    .optional(),
});

export const nextCursor = z.string().nullable();

export const withIsoCreatedAt = (row) => ({ ...row, createdAt: toIso(row.createdAt) });

/** One page of a table's rows, newest first. A cursor stays right while rows come and go. */
export async function readPage(query, table, cursor) {
  const [createdAt, id] = [`${table}.createdAt`, `${table}.id`];
  const [lastCreatedAt, lastId] = cursor?.split(".") ?? [];
  const rows = await query
    .$if(Boolean(cursor), (later) =>
      later.where((where) =>
        where(where.refTuple(createdAt, id), "<", where.tuple(Number(lastCreatedAt), lastId)),
      ),
    )
    .orderBy(createdAt, "desc")
    .orderBy(id, "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : null;
  return {
    items: rows.slice(0, PAGE_SIZE).map(withIsoCreatedAt),
    nextCursor: last && `${last.createdAt}.${last.id}`,
  };
}
