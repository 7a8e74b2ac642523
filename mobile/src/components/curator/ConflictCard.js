import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { metresBetween } from "@nightlife/domain/geo.js";
import { periodsOn } from "@nightlife/domain/listedHours.js";
import { periodsText } from "../../utils/hoursWording";
import { venueOfForm } from "../../utils/venueForm";
import { distanceText, joined } from "../../utils/wording";
import Callout from "../ui/Callout";
import Card from "../ui/Card";
import PillButton from "../ui/PillButton";
import Typography from "../ui/Typography";

/** Asks about one part of a venue that someone else has changed too. */
export default function ConflictCard({ part, control, theirs, onSettle }) {
  const { t } = useTranslation();
  const mine = venueOfForm(useWatch({ control }));
  const [title, textOf] = wordingOf(part, mine, t);

  return (
    <Card role="group" aria-label={title}>
      <Callout text={t("curator.conflict.title", { part: title })} />
      <Typography>{t("curator.conflict.theirs", { value: textOf(theirs) })}</Typography>
      <Typography>{t("curator.conflict.mine", { value: textOf(mine) })}</Typography>
      <PillButton
        compact
        tone="brand"
        label={t("curator.conflict.useTheirs")}
        onPress={() => onSettle(part, true)}
      />
      <PillButton
        compact
        tone="neutral"
        label={t("curator.conflict.keepMine")}
        onPress={() => onSettle(part, false)}
      />
    </Card>
  );
}

function wordingOf(part, mine, t) {
  if (typeof part === "number") {
    return [
      t(`weekdays.${part}`),
      (venue) => periodsText(periodsOn(venue.openingHours, part), ", "),
    ];
  }
  if (part === "name") return [t("curator.venue.name"), (venue) => venue.name];
  if (part !== "place") return [t(`traitGroups.${part}`), (venue) => t(`${part}.${venue[part]}`)];

  const pinOf = (venue) =>
    metresBetween(mine, venue) > 0 &&
    t("curator.conflict.pinAway", { distance: distanceText(mine, venue) });
  return [t("curator.place.address"), (venue) => joined(venue.address, pinOf(venue))];
}
