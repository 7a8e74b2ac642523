// An import writes a city's streets under a new generation, then makes that the current one.
const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable("addressBooks")
    .addColumn("cityId", "text", (column) =>
      column.primaryKey().notNull().references("cities.id").onDelete("cascade"),
    )
    .addColumn("currentGeneration", "integer")
    .addColumn("claimedGeneration", "integer", required)
    .execute();
  // A street's points are always read together, so they are one JSON list, not a row each.
  await db.schema
    .createTable("streets")
    .addColumn("cityId", "text", required)
    .addColumn("generation", "integer", required)
    .addColumn("number", "integer", required)
    .addColumn("name", "text", required)
    .addColumn("points", "text", required)
    .addPrimaryKeyConstraint("streets_key", ["cityId", "generation", "number"])
    .execute();
}
