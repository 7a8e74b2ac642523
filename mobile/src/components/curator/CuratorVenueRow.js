import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ArchiveIcon, MapPinIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import { openScreen } from "../../lib/navigation";
import { joined } from "../../utils/wording";
import Card from "../ui/Card";
import LinkRow from "../ui/LinkRow";

export default function CuratorVenueRow({ venue }) {
  const { t } = useTranslation();
  const archived = venue.status === "archived";
  return (
    <Card style={styles.card}>
      <LinkRow
        icon={archived ? ArchiveIcon : MapPinIcon}
        colors={archived ? TONES.neutral : TONES.brand}
        title={venue.name}
        detail={joined(
          archived && t("curator.venues.archived"),
          t(`kind.${venue.kind}`),
          venue.address,
        )}
        onPress={() => openScreen("VenueEditor", { cityId: venue.cityId, venue })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
