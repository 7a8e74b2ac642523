import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { weekMinuteOf } from "@nightlife/domain/time.js";
import StaleBanner from "../../components/shell/StaleBanner";
import RowsSkeleton from "../../components/skeletons/RowsSkeleton";
import Callout from "../../components/ui/Callout";
import PillButton from "../../components/ui/PillButton";
import RoundButton from "../../components/ui/RoundButton";
import Sheet from "../../components/ui/Sheet";
import VenueCrowd from "../../components/venue/VenueCrowd";
import VenueFacts from "../../components/venue/VenueFacts";
import { HeartIcon, MapPinIcon, MessageSquareIcon, NavigationIcon } from "../../constants/icons";
import { COLORS, MAP_SHEET_SHARE } from "../../constants/theme";
import { asMember } from "../../flows/account";
import { startReport } from "../../flows/reporting";
import { showVenueOnMap } from "../../flows/venues";
import { useFavourites } from "../../hooks/useFavourites";
import { useVenueNight } from "../../hooks/useVenueNight";
import { openDirections } from "../../lib/directions";
import { openScreen } from "../../lib/navigation";
import { selectPosition, useLocationStore } from "../../stores/locationStore";
import { failureText } from "../../utils/failureText";
import { doorText } from "../../utils/hoursWording";
import { notify } from "../../utils/notify";
import { distanceText, joined } from "../../utils/wording";

export default function VenueDetailScreen({ route }) {
  const { t } = useTranslation();
  const { onMap } = route.params;
  const { venue, city, now, hours, step, failure } = useVenueNight(route.params.venue);
  const position = useLocationStore(selectPosition);
  const { favourites, setFavourite } = useFavourites(true);
  const unlisted = hours === null;
  const saved = Boolean(favourites?.items.some((item) => item.venue.id === venue.id));

  const footer = (
    <>
      {unlisted ? (
        <Callout text={t("venue.unlisted")} style={styles.grow} />
      ) : (
        <PillButton
          label={t("report.title")}
          style={styles.grow}
          onPress={() => startReport(venue)}
        />
      )}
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
      subtitle={joined(
        hours && doorText(hours[0].entry),
        t(`kind.${venue.kind}`),
        distanceText(position, venue),
      )}
      footer={footer}
      share={onMap ? MAP_SHEET_SHARE : 1}
      clear={onMap}
    >
      <StaleBanner cityId={venue.cityId} />
      {hours === undefined &&
        (failure ? <Callout text={failureText(failure)} /> : <RowsSkeleton across />)}
      {hours && <VenueCrowd hours={hours} step={step} now={now} />}
      {!onMap && !unlisted && (
        <PillButton
          compact
          tone="brand"
          icon={MapPinIcon}
          label={t("venue.showOnMap")}
          onPress={() => showVenueOnMap(venue)}
        />
      )}
      <VenueFacts venue={venue} weekMinute={weekMinuteOf(now, city?.timezone ?? "UTC")} />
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
