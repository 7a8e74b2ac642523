import { moveBy } from "../../domain/geo.js";
import { BASTILLE, startServer } from "../../server/test/support/server.js";
import { inFront, tap } from "./app.js";

/** Venues in rows of 20 around Bastille, `gap` metres apart. */
export const venueGrid = (count, gap, fieldsOf = () => ({})) =>
  Array.from({ length: count }, (_, at) => ({
    name: `Bar ${at}`,
    ...moveBy(
      BASTILLE,
      (Math.floor(at / 20) - count / 40) * gap,
      ((at % 20) - Math.min(10, count / 2)) * gap,
    ),
    ...fieldsOf(at),
  }));

export const seeHeat = (page) =>
  page.locator('[data-heat-points]:not([data-heat-points="0"])').waitFor();

export const seeHour = (page, label) =>
  page.locator(`[role="slider"][aria-valuetext="${label}"]`).waitFor();

export const seePins = (page, count) =>
  page.waitForFunction(
    (wanted) => document.querySelectorAll('[data-testid="pin"]').length === wanted,
    count,
  );

export const seePin = (page, name, band) =>
  page.locator(`[data-testid="pin"][aria-label^="${name},"][data-band="${band}"]`).waitFor();

export const openVenue = (page, name) =>
  page.getByTestId("busiest").getByRole("button", { name }).click();

export async function turnWheel(page, steps) {
  for (let turned = 0; turned < steps; turned++) await page.getByRole("slider").press("ArrowRight");
}

/** Drags from the middle of an element and rests before letting go, so that nothing coasts. */
export async function drag(page, locator, right, down) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 12 });
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down + 1);
  await page.mouse.up();
}

/** Zooms by whole levels, as the keyboard does. */
export async function zoomBy(page, levels) {
  for (let done = 0; done < Math.abs(levels); done++) {
    await page
      .getByTestId("map")
      .locator("canvas")
      .press(levels > 0 ? "+" : "-");
    await page.waitForTimeout(400);
  }
}

export async function cityWith(t, venues, options) {
  const server = await startServer(t, options);
  return { ...server, venues: await server.addVenues(venues) };
}

export async function searchFor(page, query) {
  await tap(page, "Search");
  await page.getByRole("textbox").fill(query);
}

/** The rows of the list sheet in front. */
export const listedVenues = (page) =>
  inFront(page, page.getByTestId("venue-row")).getByRole("button");

export const closeSheet = (page) =>
  inFront(page, page.getByLabel("Close", { exact: true })).click();
