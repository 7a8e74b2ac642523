const required = (column) => column.notNull();
const counter = (column) => column.notNull().defaultTo(0);

export async function up({ schema }) {
  for (const [table, column, type] of [
    ["users", "banned", "integer"],
    // Two flags, so that lifting a ban does not undo a void.
    ["reports", "banned", "integer"],
    ["reports", "voided", "integer"],
    // The city's venuesVersion at the venue's last change.
    ["venues", "version", "integer"],
    ["installation", "clockSeenAt", "bigint"],
    ["installation", "clockTrustedAt", "bigint"],
  ]) {
    await schema.alterTable(table).addColumn(column, type, counter).execute();
  }
  await schema
    .createIndex("venues_cityId_version")
    .on("venues")
    .columns(["cityId", "version", "number"])
    .execute();

  await schema
    .createTable("allowances")
    .addColumn("subjectHash", "text", required)
    .addColumn("itemHash", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .addPrimaryKeyConstraint("allowances_key", ["subjectHash", "itemHash"])
    .execute();
  await schema
    .createTable("knownAddresses")
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("addressHash", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .addPrimaryKeyConstraint("knownAddresses_key", ["userId", "addressHash"])
    .execute();
  for (const table of ["allowances", "knownAddresses"]) {
    await schema.createIndex(`${table}_expiresAt`).on(table).column("expiresAt").execute();
  }
}
