// Instants are milliseconds since 1970 and lists are JSON text, which both engines store alike.
import { randomUUID } from "node:crypto";

const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const counter = (column) => column.notNull().defaultTo(0);
const ownedBy = (target) => (column) => column.notNull().references(target).onDelete("cascade");

const LIVE_CITIES = [
  ["los-angeles", "Los Angeles", "US", 34.06, -118.33, 40, "America/Los_Angeles", "02:00"],
  ["san-francisco", "San Francisco", "US", 37.775, -122.42, 12, "America/Los_Angeles", "02:00"],
  ["paris", "Paris", "FR", 48.857, 2.352, 15, "Europe/Paris", null],
  ["strasbourg", "Strasbourg", "FR", 48.583, 7.748, 10, "Europe/Paris", null],
  ["kyiv", "Kyiv", "UA", 50.45, 30.523, 25, "Europe/Kyiv", "23:00"],
];

const CANDIDATE_CITIES = [
  ["berlin", "Berlin", "DE"],
  ["lviv", "Lviv", "UA"],
  ["lyon", "Lyon", "FR"],
  ["new-york", "New York", "US"],
];

export async function up(db) {
  await createPlaces(db.schema);
  await createAccounts(db.schema);
  await createCrowds(db.schema);
  await createVoices(db.schema);
  await addFirstRows(db);
}

async function createPlaces(schema) {
  await schema
    .createTable("installation")
    .addColumn("databaseId", "text", key)
    .addColumn("lastVenueNumber", "integer", counter)
    .execute();
  await schema
    .createTable("cities")
    .addColumn("id", "text", key)
    .addColumn("name", "text", required)
    .addColumn("country", "text", required)
    .addColumn("status", "text", required)
    .addColumn("centerLat", "double precision")
    .addColumn("centerLon", "double precision")
    .addColumn("radiusKm", "double precision")
    .addColumn("timezone", "text")
    .addColumn("closesBy", "text")
    .addColumn("credits", "text", (column) => column.notNull().defaultTo("[]"))
    .addColumn("voteCount", "integer", counter)
    .addColumn("venuesVersion", "integer", counter)
    .addColumn("lastReportNumber", "bigint", counter)
    .addColumn("sampledUntil", "bigint", counter)
    .execute();
  await schema
    .createTable("venues")
    .addColumn("id", "text", key)
    .addColumn("number", "integer", required)
    .addColumn("cityId", "text", (column) => column.notNull().references("cities.id"))
    .addColumn("name", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("musicStyles", "text", required)
    .addColumn("dressCode", "text", required)
    .addColumn("clientele", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lon", "double precision", required)
    .addColumn("address", "text", required)
    .addColumn("openingHours", "text", required)
    .addColumn("status", "text", required)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("editedFields", "text", (column) => column.notNull().defaultTo("[]"))
    .addColumn("sourceId", "text")
    .addColumn("importedAs", "text")
    .execute();
  await addIndex(schema, "venues", ["cityId", "number"]);
}

async function createAccounts(schema) {
  await schema
    .createTable("users")
    .addColumn("id", "text", key)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .addColumn("displayName", "text", required)
    .addColumn("role", "text", required)
    .addColumn("locale", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", key)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await addIndex(schema, "sessions", ["userId"]);
  await addIndex(schema, "sessions", ["expiresAt"]);
  await schema
    .createTable("attempts")
    .addColumn("subjectHash", "text", key)
    .addColumn("count", "integer", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema
    .createTable("favourites")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("venueId", "text", ownedBy("venues.id"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("favourites_key", ["userId", "venueId"])
    .execute();
}

async function createCrowds(schema) {
  await schema
    .createTable("reports")
    .addColumn("cityId", "text", required)
    .addColumn("number", "bigint", required)
    .addColumn("venueId", "text", ownedBy("venues.id"))
    .addColumn("userId", "text", (column) => column.references("users.id"))
    .addColumn("reporterKey", "text", required)
    .addColumn("level", "integer", required)
    .addColumn("reportedAt", "bigint", required)
    .addColumn("reporterLat", "double precision")
    .addColumn("reporterLon", "double precision")
    .addPrimaryKeyConstraint("reports_key", ["cityId", "number"])
    .execute();
  await addIndex(schema, "reports", ["cityId", "reportedAt"]);
  await addIndex(schema, "reports", ["venueId", "reportedAt"]);
  await addIndex(schema, "reports", ["userId", "reportedAt"]);
  await schema
    .createIndex("reports_with_position")
    .on("reports")
    .column("reportedAt")
    .where((where) => where("reporterLat", "is not", null))
    .execute();
  await schema
    .createTable("history")
    .addColumn("cityId", "text", required)
    .addColumn("slot", "integer", required)
    .addColumn("venueId", "text", ownedBy("venues.id"))
    .addColumn("samples", "text", required)
    .addColumn("lastHourStart", "bigint", required)
    .addPrimaryKeyConstraint("history_key", ["cityId", "slot", "venueId"])
    .execute();
}

async function createVoices(schema) {
  await schema
    .createTable("votes")
    .addColumn("userId", "text", (column) => ownedBy("users.id")(column).primaryKey())
    .addColumn("cityId", "text", ownedBy("cities.id"))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await addIndex(schema, "votes", ["cityId"]);
  await schema
    .createTable("proposals")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("text", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createTable("feedback")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("category", "text", required)
    .addColumn("text", "text", required)
    .addColumn("venueId", "text", (column) => column.references("venues.id"))
    .addColumn("status", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  for (const table of ["proposals", "feedback"]) {
    await addIndex(schema, table, ["userId", "createdAt"]);
    await addIndex(schema, table, ["createdAt", "id"]);
  }
}

async function addFirstRows(db) {
  await db.insertInto("installation").values({ databaseId: randomUUID() }).execute();
  const live = LIVE_CITIES.map(
    ([id, name, country, centerLat, centerLon, radiusKm, timezone, closesBy]) => ({
      ...{ id, name, country, status: "live" },
      ...{ centerLat, centerLon, radiusKm, timezone, closesBy },
    }),
  );
  const candidates = CANDIDATE_CITIES.map(([id, name, country]) => ({
    id,
    name,
    country,
    status: "candidate",
  }));
  await db.insertInto("cities").values(live).execute();
  await db.insertInto("cities").values(candidates).execute();
}

function addIndex(schema, table, columns) {
  return schema
    .createIndex([table, ...columns].join("_"))
    .on(table)
    .columns(columns)
    .execute();
}
