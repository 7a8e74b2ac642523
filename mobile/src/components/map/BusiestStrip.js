import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/theme";
import { distanceText } from "../../utils/wording";
import Typography from "../ui/Typography";
import BusiestCard from "./BusiestCard";

function BusiestStrip({ busiest, position, peak, camera, hourStart }) {
  const { t } = useTranslation();
  const scroller = useRef(null);
  // A new place or hour is a new ranking, to be read from its top. A live update is not.
  useEffect(() => {
    scroller.current.scrollTo({ x: 0, animated: false });
  }, [camera, hourStart]);
  return (
    <View style={styles.strip}>
      <View style={styles.heading}>
        <Typography variant="label" role="heading">
          {t("map.busiest")}
        </Typography>
        {peak && <Typography variant="label">{t("map.peakAt", { time: peak })}</Typography>}
      </View>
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
  heading: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: GUTTER },
  cards: { gap: 8, paddingHorizontal: GUTTER },
});
