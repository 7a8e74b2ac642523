import { useMutation } from "@tanstack/react-query";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { activeFilterCount } from "@nightlife/domain/filters.js";
import {
  ChevronDownIcon,
  LocateFixedIcon,
  RadioIcon,
  SearchIcon,
  SlidersHorizontalIcon,
} from "../../constants/icons";
import { COLORS, MAP_COLORS, RADII, SHADOWS, TONES, TOUCH_SIZE } from "../../constants/theme";
import { whenOnline } from "../../flows/account";
import { locateMe } from "../../flows/placement";
import { openScreen } from "../../lib/navigation";
import { useCatalogue } from "../../queries/catalogue";
import { usePreferencesStore } from "../../stores/preferencesStore";
import { notify } from "../../utils/notify";
import { cityName, joined } from "../../utils/wording";
import StaleBanner from "../shell/StaleBanner";
import PillButton from "../ui/PillButton";
import RoundButton from "../ui/RoundButton";
import Tag from "../ui/Tag";
import Tappable from "../ui/Tappable";
import Typography from "../ui/Typography";
import EvidenceBadge from "./EvidenceBadge";
import HeatLegend from "./HeatLegend";

function MapControls({ city, hasVenues, ahead, nothingLive }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isDemo } = useCatalogue();
  const credits = joined(...(city?.credits ?? []));
  const filterCount = usePreferencesStore((state) => activeFilterCount(state.filters));
  const locating = useMutation({ mutationFn: locateMe, onError: notify.failure });
  return (
    <>
      <View style={[styles.top, { top: top + 10 }]}>
        <View style={styles.row}>
          <Tappable style={styles.city} onPress={() => openScreen("CityPicker")}>
            <Typography variant="row" style={styles.shrink}>
              {city ? cityName(city) : t("map.chooseCity")}
            </Typography>
            <ChevronDownIcon size={16} color={COLORS.muted} />
          </Tappable>
          {isDemo && <Tag label={t("map.demo")} colors={TONES.caution} style={styles.whole} />}
          <RoundButton
            floating
            icon={SlidersHorizontalIcon}
            label={joined(t("filters.title"), filterCount)}
            style={styles.last}
            onPress={() => openScreen("Filters")}
          >
            {filterCount > 0 && (
              <Typography
                testID="filter-count"
                variant="label"
                centred
                color={COLORS.card}
                style={styles.count}
              >
                {filterCount}
              </Typography>
            )}
          </RoundButton>
        </View>
        <View style={styles.badges}>
          <EvidenceBadge ahead={ahead} nothingLive={nothingLive} />
          <StaleBanner />
        </View>
      </View>
      {/* The bottom left corner is left to Google's logo. */}
      <View style={styles.bottom}>
        <View style={styles.row}>
          {hasVenues && (
            <PillButton
              compact
              tone="floating"
              icon={RadioIcon}
              label={t("report.short")}
              style={styles.floating}
              onPress={() => whenOnline(() => openScreen("ReportNearby"))}
            />
          )}
          {hasVenues && (
            <RoundButton
              floating
              icon={SearchIcon}
              label={t("search.title")}
              onPress={() => openScreen("Search")}
            />
          )}
          <RoundButton
            floating
            icon={LocateFixedIcon}
            label={t("map.locateMe")}
            busy={locating.isPending}
            onPress={locating.mutate}
          />
        </View>
        <HeatLegend />
        {credits ? (
          <Typography color={MAP_COLORS.districtLabel} style={styles.credits}>
            {credits}
          </Typography>
        ) : null}
      </View>
    </>
  );
}

export default memo(MapControls);

const styles = StyleSheet.create({
  top: { position: "absolute", left: 12, right: 12, gap: 8, pointerEvents: "box-none" },
  bottom: {
    position: "absolute",
    left: 12,
    right: 12,
    bottom: 8,
    alignItems: "flex-end",
    gap: 8,
    pointerEvents: "box-none",
  },
  row: { flexDirection: "row", alignItems: "center", gap: 8, pointerEvents: "box-none" },
  city: {
    minHeight: TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.floating,
  },
  shrink: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  last: { marginLeft: "auto" },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    pointerEvents: "none",
  },
  floating: { boxShadow: SHADOWS.floating },
  count: {
    position: "absolute",
    top: -4,
    right: -4,
    minWidth: 20,
    lineHeight: 20,
    letterSpacing: 0,
    borderRadius: RADII.pill,
    overflow: "hidden",
    backgroundColor: COLORS.brandDeep,
  },
  credits: {
    fontSize: 10,
    lineHeight: 14,
    marginTop: -5,
    paddingHorizontal: 6,
    borderRadius: RADII.tag,
    overflow: "hidden",
    backgroundColor: MAP_COLORS.land,
  },
});
