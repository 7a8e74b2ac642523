// Raising a city's revision makes every server build its map again from the database.
export async function up(db) {
  await db.schema
    .alterTable("cities")
    .addColumn("revision", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
}
