import { memo } from "react";
import { Marker } from "react-native-maps";
import { BANDS } from "@nightlife/domain/levels.js";
import { BAND_COLORS, DISABLED_OPACITY } from "../../../constants/theme";
import { coordinateOf } from "./coordinates";

function VenuePin({ venue, band, label, onPress }) {
  const hasScore = BANDS.some(({ name }) => name === band);
  return (
    <Marker
      coordinate={coordinateOf(venue)}
      pinColor={BAND_COLORS[band].fill}
      // Android keeps only a colour's hue, so grey alone would pass for a band.
      opacity={hasScore ? 1 : DISABLED_OPACITY}
      accessibilityLabel={label}
      tracksViewChanges={false}
      onPress={() => onPress(venue)}
    />
  );
}

export default memo(VenuePin);
