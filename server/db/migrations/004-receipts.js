// The first success of a write that came with an Idempotency-Key, to give again to a retry.
export async function up(db) {
  await db.schema
    .createTable("receipts")
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("keyHash", "text", (column) => column.notNull())
    .addColumn("result", "text", (column) => column.notNull())
    .addColumn("expiresAt", "bigint", (column) => column.notNull())
    .addPrimaryKeyConstraint("receipts_key", ["userId", "keyHash"])
    .execute();
  await db.schema.createIndex("receipts_expiresAt").on("receipts").column("expiresAt").execute();
}
