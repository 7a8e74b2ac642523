import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ChevronRightIcon } from "../../constants/icons";
import { COLORS, GUTTER, TIGHT_FONT_SCALE } from "../../constants/theme";
import { distanceText } from "../../utils/wording";
import Tappable from "../ui/Tappable";
import Typography from "../ui/Typography";
import BusiestCard from "./BusiestCard";

function BusiestStrip({ busiest, assumedClosedCount, position, view, hourStart, onListAll }) {
  const { t } = useTranslation();
  const scroller = useRef(null);
  // A new place or hour is a new ranking, to be read from its top. A live update is not.
  useEffect(() => {
    scroller.current.scrollTo({ x: 0, animated: false });
  }, [view, hourStart]);
  return (
    <View style={styles.strip}>
      <Tappable style={styles.heading} onPress={onListAll}>
        <View style={styles.title}>
          <Typography
            variant="label"
            color={COLORS.brandDeep}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {t("map.busiest")}
          </Typography>
          <ChevronRightIcon size={14} color={COLORS.brandDeep} strokeWidth={3} />
        </View>
        {assumedClosedCount > 0 && (
          <Typography
            variant="caption"
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.remark}
          >
            {t("map.unknownHours", { count: assumedClosedCount })}
          </Typography>
        )}
      </Tappable>
      <ScrollView
        ref={scroller}
        horizontal
        testID="busiest"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {/* Keyed by rank, so that a wheel step rewrites the cards instead of remounting them. */}
        {busiest.map((entry, rank) => (
          <BusiestCard key={rank} entry={entry} distance={distanceText(position, entry.venue)} />
        ))}
      </ScrollView>
    </View>
  );
}

export default memo(BusiestStrip);

const styles = StyleSheet.create({
  strip: { gap: 8 },
  // Its padding reaches over the dock's edge, to fit a thumb without taking room from the map.
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: GUTTER,
    paddingTop: 21,
    marginTop: -21,
    paddingBottom: 8,
    marginBottom: -8,
  },
  title: { flexDirection: "row", alignItems: "center", gap: 2 },
  remark: { fontSize: 11, lineHeight: 15 },
  cards: { gap: 8, paddingHorizontal: GUTTER },
});
