import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { weekdayOf } from "@nightlife/domain/time.js";
import StaleBanner from "../../components/shell/StaleBanner";
import RowsSkeleton from "../../components/skeletons/RowsSkeleton";
import Callout from "../../components/ui/Callout";
import PillButton from "../../components/ui/PillButton";
import RoundButton from "../../components/ui/RoundButton";
import Sheet from "../../components/ui/Sheet";
import VenueCrowd from "../../components/venue/VenueCrowd";
import VenueFacts from "../../components/venue/VenueFacts";
import { HeartIcon, MessageSquareIcon, NavigationIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { asMember } from "../../flows/account";
import { setFavourite } from "../../flows/favourites";
import { startReport } from "../../flows/reporting";
import { useFavourites } from "../../hooks/useFavourites";
import { openDirections } from "../../lib/directions";
import { openScreen } from "../../lib/navigation";
import { notify } from "../../lib/notify";
import { liveCityById } from "../../stores/catalogueStore";
import { selectTable, useCityStore } from "../../stores/cityStore";
import { useConnectionStore } from "../../stores/connectionStore";
import { selectPosition, useLocationStore } from "../../stores/locationStore";
import { failureText } from "../../utils/failureText";
import { distanceText, joined } from "../../utils/wording";

export default function VenueDetailScreen({ route }) {
  const { t } = useTranslation();
  const table = useCityStore(selectTable);
  const minute = useCityStore((state) => state.minute);
  const failure = useConnectionStore((state) => state.failure);
  const position = useLocationStore(selectPosition);
  const { favourites } = useFavourites(true);
  const row = table?.rowById.get(route.params.venue.id);
  const venue = table?.venues[row] ?? route.params.venue;
  const saved = Boolean(favourites?.items.some((item) => item.venue.id === venue.id));

  const footer = (
    <>
      <PillButton
        label={t("report.title")}
        style={styles.grow}
        onPress={() => startReport(venue)}
      />
      <RoundButton
        icon={HeartIcon}
        label={t(saved ? "favourites.forget" : "favourites.save")}
        filled={saved}
        color={saved ? COLORS.danger : COLORS.ink}
        onPress={() => setFavourite(venue, !saved)}
      />
      <RoundButton
        icon={NavigationIcon}
        label={t("venue.directions")}
        onPress={() => openDirections(venue).catch(() => notify.failure({ code: "no_maps_app" }))}
      />
    </>
  );
  return (
    <Sheet
      title={venue.name}
      titleVariant="name"
      subtitle={joined(t(`kind.${venue.kind}`), distanceText(position, venue))}
      footer={footer}
    >
      <StaleBanner />
      {!table && (failure ? <Callout text={failureText(failure)} /> : <RowsSkeleton across />)}
      {table &&
        (row === undefined ? (
          <Callout text={t("venue.unlisted")} />
        ) : (
          <VenueCrowd table={table} row={row} />
        ))}
      <VenueFacts
        venue={venue}
        today={weekdayOf(minute, liveCityById(venue.cityId)?.timezone ?? "UTC")}
      />
      <PillButton
        compact
        tone="neutral"
        icon={MessageSquareIcon}
        label={t("venue.feedback")}
        onPress={() => asMember(() => openScreen("Feedback", { venue }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
