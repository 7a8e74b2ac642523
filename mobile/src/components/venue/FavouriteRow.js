import { useTranslation } from "react-i18next";
import { evidenceOfFavourite } from "@nightlife/domain/favourite.js";
import { entryAt } from "@nightlife/domain/scene/timeline.js";
import { scheduleOf } from "@nightlife/domain/schedule.js";
import { MINUTE_MS, weekMinuteOf } from "@nightlife/domain/time.js";
import { openScreen } from "../../lib/navigation";
import { liveCityById } from "../../queries/catalogue";
import { cityName, joined, momentText } from "../../utils/wording";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import PillButton from "../ui/PillButton";
import VenueRow from "./VenueRow";

const FRESH_FOR_MS = 2 * MINUTE_MS;

const openSheet = (venue) => openScreen("VenueDetail", { venue });

/** A favourite as the map has it or, in another city, as the list had it when it was fetched. */
export default function FavouriteRow({ favourite, fetchedAt, night, onRemove }) {
  const { t } = useTranslation();
  const { venue } = favourite;
  const { table, wheel, now } = night;
  const city = liveCityById(venue.cityId);
  const row = table?.rowById.get(venue.id);

  if (row !== undefined)
    return (
      <VenueRow entry={entryAt(table, wheel[0], row)} place={cityName(city)} onPress={openSheet} />
    );
  if (!city || city === table?.city || venue.status === "archived") {
    const remove = (
      <PillButton compact tone="danger" label={t("favourites.remove")} onPress={onRemove} />
    );
    return (
      <Card>
        <ListRow title={venue.name} detail={t("venue.unlisted")} action={remove} />
      </Card>
    );
  }

  const { live, unconfirmed, ...level } = evidenceOfFavourite(favourite);
  const asOf =
    now - fetchedAt >= FRESH_FOR_MS &&
    t("favourites.asOf", { time: momentText(fetchedAt, city.timezone) });
  const present = { live, unconfirmed, minute: weekMinuteOf(now, city.timezone) };
  const entry = { venue, schedule: scheduleOf(venue, city), ...level, ...(!asOf && present) };
  return <VenueRow entry={entry} place={joined(cityName(city), asOf)} onPress={openSheet} />;
}
