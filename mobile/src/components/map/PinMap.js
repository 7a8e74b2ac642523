import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";
import { metresBetween } from "@nightlife/domain/geo.js";
import { COLORS, MAP_COLORS, RADII } from "../../constants/theme";
import GoogleMap from "./native/GoogleMap";
import { coordinateOf, pointOf } from "./native/coordinates";

const CITY_ZOOM = 11;
const STREET_ZOOM = 16;
// The form may round a point before it hands it back.
const SAME_PLACE_M = 2;

export default function PinMap({ point, centre, onChange }) {
  const { t } = useTranslation();
  const [placed, setPlaced] = useState(null);
  const { lat, lon } = point ?? centre;
  const zoom = point ? STREET_ZOOM : CITY_ZOOM;
  const target = useMemo(() => ({ lat, lon, zoom }), [lat, lon, zoom]);
  const [view, setView] = useState({ target, move: target });
  // The map follows a point from elsewhere, but stays still under the finger that placed one.
  if (view.target !== target) {
    const isOwn = point && placed && metresBetween(point, placed) < SAME_PLACE_M;
    setView({ target, move: isOwn ? view.move : target });
  }

  function place({ nativeEvent: { action, coordinate } }) {
    // Android reports a tap on the pin as a tap on the map too.
    if (action === "marker-press") return;
    setPlaced(pointOf(coordinate));
    onChange(pointOf(coordinate));
  }

  return (
    <View style={styles.frame}>
      <GoogleMap move={view.move} onPress={place}>
        {point && (
          <Marker
            draggable
            coordinate={coordinateOf(point)}
            pinColor={COLORS.brand}
            accessibilityLabel={t("map.venuePin")}
            onDragEnd={place}
          />
        )}
      </GoogleMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 220,
    borderRadius: RADII.field,
    overflow: "hidden",
    backgroundColor: MAP_COLORS.land,
  },
});
