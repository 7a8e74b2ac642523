import { useCallback, useEffect, useState } from "react";

import { StyleSheet, View } from "react-native";
import { cityAt } from "@nightlife/domain/geo.js";
import { cameraIntoCluster } from "@nightlife/domain/scene/camera.js";
import { formatClock } from "@nightlife/domain/time.js";
import BusiestStrip from "../../components/map/BusiestStrip";
import MapCanvas from "../../components/map/MapCanvas";
import MapControls from "../../components/map/MapControls";
import MapNotice from "../../components/map/MapNotice";
import RowsSkeleton from "../../components/skeletons/RowsSkeleton";
import CityWheel from "../../components/wheel/CityWheel";
import { COLORS, GUTTER, MAP_COLORS, RADII } from "../../constants/theme";
import { openVenue } from "../../flows/venues";
import { useMapNotice } from "../../hooks/useMapNotice";
import { useScene } from "../../hooks/useScene";
import { openScreen } from "../../lib/navigation";
import { followMap, moveCamera, useCameraStore } from "../../stores/cameraStore";
import { selectLiveCities, useCatalogueStore } from "../../stores/catalogueStore";
import { selectTable, useCityStore } from "../../stores/cityStore";
import { selectPosition, useLocationStore } from "../../stores/locationStore";

export default function MapScreen({ navigation }) {
  const [size, setSize] = useState(null);
  const city = useCityStore((state) => state.city);
  const now = useCityStore((state) => state.minute);
  const move = useCameraStore((state) => state.move);
  const cities = useCatalogueStore(selectLiveCities);
  const position = useLocationStore(selectPosition);
  const searched = useLocationStore((state) => state.searched);
  const view = useScene(size, position);
  const { wheel, camera, scene, areaScores } = view;
  const cityInView = camera && cityAt(camera, cities);
  const needsCity = !city && searched && cities.length > 0;
  const notice = useMapNotice({ ...view, city, cityInView, needsCity });

  useEffect(() => {
    if (needsCity) navigation.navigate("CityPicker");
  }, [needsCity, navigation]);

  const openCluster = useCallback(
    (rows) => {
      const table = selectTable(useCityStore.getState());
      const closer = cameraIntoCluster(table, rows, {
        ...useCameraStore.getState().camera,
        ...size,
      });
      if (closer) moveCamera(closer);
      else if (rows.length === 1) openVenue(table.venues[rows[0]]);
      else openScreen("VenueList", { ids: Array.from(rows, (row) => table.venues[row].id) });
    },
    [size],
  );

  const peakStep = areaScores?.indexOf(Math.max(...areaScores));
  const peak = peakStep > 0 ? formatClock(wheel[peakStep].start, city.timezone) : null;
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setSize({ width: layout.width, height: layout.height });

  return (
    <View style={styles.screen}>
      <View style={styles.map} onLayout={measure}>
        {move && size && (
          <MapCanvas
            scene={scene}
            now={now}
            move={move}
            size={size}
            userPosition={position}
            onCameraChange={followMap}
            onPinPress={openVenue}
            onClusterPress={openCluster}
          />
        )}
        <MapControls
          city={cityInView && city}
          hasVenues={view.frame?.selection.table.venues.length > 0}
          nothingLive={scene?.inViewCount > 0 && !scene.hasLive}
        />
      </View>
      <View style={styles.dock}>
        <View style={styles.summary}>
          {notice && <MapNotice {...notice} />}
          {!notice && scene && (
            <BusiestStrip
              busiest={scene.busiest}
              position={position}
              peak={peak}
              camera={camera}
              hourStart={view.hour.start}
            />
          )}
          {!notice && !scene && (
            <View style={styles.loading}>
              <RowsSkeleton across />
            </View>
          )}
        </View>
        <View style={styles.wheel}>
          {areaScores && <CityWheel wheel={wheel} areaScores={areaScores} zone={city.timezone} />}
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
  wheel: { height: 66 },
});
