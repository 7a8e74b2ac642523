import { useNavigationState } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { citiesInView } from "@nightlife/domain/scene/camera.js";
import BusiestStrip from "../../components/map/BusiestStrip";
import MapCanvas from "../../components/map/MapCanvas";
import MapControls from "../../components/map/MapControls";
import MapNotice from "../../components/map/MapNotice";
import RowsSkeleton from "../../components/skeletons/RowsSkeleton";
import CityWheel from "../../components/wheel/CityWheel";
import { WHEEL_HEIGHT } from "../../components/wheel/geometry";
import { COLORS, GUTTER, MAP_COLORS, RADII } from "../../constants/theme";
import { useCameraAim } from "../../hooks/useCameraAim";
import { useMapNotice } from "../../hooks/useMapNotice";
import { useMapPresses } from "../../hooks/useMapPresses";
import { useShownNight } from "../../hooks/useNight";
import { useScene } from "../../hooks/useScene";
import { useCatalogue } from "../../queries/catalogue";
import { followMap, holdCamera, useCameraStore } from "../../stores/cameraStore";
import { selectPosition, useLocationStore } from "../../stores/locationStore";

export default function MapScreen({ navigation }) {
  const [size, setSize] = useState(null);
  // Not useIsFocused, which a sheet clears too.
  const isSelected = useNavigationState(({ routes, index }) => routes[index].name === "Map");
  const night = useShownNight();
  const { city, now, failure, hasScores } = night;
  const move = useCameraStore((state) => state.move);
  const { liveCities: cities } = useCatalogue();
  const position = useLocationStore(selectPosition);
  const pretending = useLocationStore((state) => state.standIn !== null);
  const searched = useLocationStore((state) => state.searched);
  const shown = useScene(night, size, position);
  const { view, wheel, hour, frame, scene, areaScores } = shown;

  const isLoaded = hasScores && scene;
  const inView = view ? citiesInView(view, cities) : [];
  const isCityInView = inView.some(({ id }) => id === city?.id);
  const needsCity = !city && searched && cities.length > 0;
  const notice = useMapNotice({
    ...shown,
    city,
    failure,
    hasScores,
    cityInView: isCityInView ? city : inView[0],
    needsCity,
  });
  const { pressPin, pressUser, pressCluster, listAll } = useMapPresses(shown);
  useCameraAim({ ...shown, isCityInView });

  useEffect(() => {
    if (needsCity && navigation.isFocused()) navigation.navigate("CityPicker");
  }, [needsCity, navigation]);

  // A phone destroys a hidden tab's map, so it is mounted anew on the camera that it left.
  const hasMap = isSelected || Platform.OS === "web";
  useEffect(() => {
    if (!hasMap) holdCamera();
  }, [hasMap]);

  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setSize({ width: layout.width, height: layout.height });

  return (
    <View style={styles.screen}>
      <View testID="map-frame" style={styles.map} onLayout={measure}>
        {hasMap && move && size && (
          <MapCanvas
            scene={scene}
            now={now}
            move={move}
            size={size}
            userPosition={position}
            pretending={pretending}
            onCameraChange={followMap}
            onPinPress={pressPin}
            onClusterPress={pressCluster}
            onUserPress={pressUser}
          />
        )}
        <MapControls
          city={isCityInView ? city : null}
          hasVenues={frame?.selection.table.venues.length > 0}
          ahead={night.step > 0}
          nothingLive={hour?.hasData && scene?.inViewCount > 0 && !scene.hasLive}
        />
      </View>
      <View style={styles.dock}>
        <View style={styles.summary}>
          {notice && <MapNotice {...notice} />}
          {!notice && isLoaded && (
            <BusiestStrip
              busiest={scene.busiest}
              assumedClosedCount={scene.assumedClosedCount}
              position={position}
              view={view}
              hourStart={hour.start}
              onListAll={listAll}
            />
          )}
          {!notice && !isLoaded && (
            <View style={styles.loading}>
              <RowsSkeleton across />
            </View>
          )}
        </View>
        <View style={styles.wheel}>
          {areaScores && (
            <CityWheel
              city={city}
              minute={now}
              step={night.step}
              wheel={wheel}
              areaScores={areaScores}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MAP_COLORS.land },
  map: { flex: 1, overflow: "hidden" },
  dock: {
    gap: 8,
    paddingTop: 12,
    paddingBottom: 16,
    backgroundColor: COLORS.card,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  summary: { minHeight: 78, justifyContent: "center" },
  loading: { paddingLeft: GUTTER },
  wheel: { height: WHEEL_HEIGHT },
});
