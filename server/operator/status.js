import { TYPICAL } from "#domain/evidence.js";
import { nightOf } from "#domain/kindDefaults.js";
import { DAY_MS, HOUR_MS, WEEK_SLOTS, WHEEL_STEPS } from "#domain/time.js";
import { selectReports } from "../reports/reading.js";
import { buildMap } from "../scores/liveCity.js";
import { selectVenues } from "../venues/queries.js";
import { venueOfRow } from "../venues/rows.js";

const TOP_REPORTERS = 5;
const WEEK_MS = 7 * DAY_MS;
const NIGHT_SLOTS = [...Array(WEEK_SLOTS).keys()].filter((slot) => nightOf(slot).hour >= 18);

/** How much is known of a live city, and who is reporting there. */
export async function statusOf(db, clock, row) {
  const now = clock.now();
  const { model, follower } = await buildMap({ db, clock }, row);
  for (let hour = 0; hour < WEEK_SLOTS; hour += WHEEL_STEPS)
    await follower.readWheelFrom(now + hour * HOUR_MS);
  const venues = (await selectVenues(db, row.id).where("status", "=", "active").execute()).map(
    venueOfRow,
  );
  const nightHours = { open: 0, informed: 0 };
  for (const { id } of venues) {
    for (const { reading, grade } of model.forecastsOf(id, NIGHT_SLOTS)) {
      if (reading >= 0) nightHours.open += 1;
      if (grade !== TYPICAL) nightHours.informed += 1;
    }
  }

  const reportsOfLast = (ms) =>
    db.selectFrom(
      selectReports(db, row.id)
        .select("userId")
        .where("reportedAt", ">", now - ms)
        .as("counted"),
    );
  const activityIn = (ms) =>
    reportsOfLast(ms)
      .select(({ fn }) => [
        fn.countAll().as("reports"),
        fn.count("reporterKey").distinct().as("reporters"),
      ])
      .executeTakeFirstOrThrow();
  return {
    venues: venues.length,
    withHours: venues.filter((venue) => venue.openingHours.length > 0).length,
    withTraits: venues.filter(
      (venue) =>
        venue.musicStyles.length + venue.clientele.length > 0 || venue.dressCode !== "none",
    ).length,
    day: await activityIn(DAY_MS),
    week: await activityIn(WEEK_MS),
    live: Object.keys(model.news().live).length,
    nightHours,
    topReporters: await reportsOfLast(WEEK_MS)
      .innerJoin("users", "users.id", "counted.userId")
      .select(({ fn }) => ["email", fn.countAll().as("reports")])
      .groupBy("email")
      .orderBy("reports", "desc")
      .orderBy("email")
      .limit(TOP_REPORTERS)
      .execute(),
  };
}
