import { memo, useCallback, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { bandOf } from "@nightlife/domain/levels.js";
import { clusterLabel, pinLabel } from "../../utils/evidenceWording";
import Callout from "../ui/Callout";
import ChosenRing from "./ChosenRing";
import ClusterMarker from "./native/ClusterMarker";
import { cameraOfRegion } from "./native/coordinates";
import GoogleMap from "./native/GoogleMap";
import HeatLayer, { hasHeatView } from "./native/HeatLayer";
import MarkedPin from "./native/MarkedPin";
import NameMarker from "./native/NameMarker";
import UserMarker from "./native/UserMarker";
import VenuePin from "./native/VenuePin";
import ViewMarker, { CENTRED } from "./native/ViewMarker";

const EMPTY_SCENE = { heat: [], pins: [], clusters: [], names: [] };

function MapCanvas({
  scene,
  now,
  move,
  size,
  userPosition,
  pretending,
  onCameraChange,
  onPinPress,
  onClusterPress,
  onUserPress,
}) {
  const { t } = useTranslation();
  const { heat, pins, clusters, names, chosen } = scene ?? EMPTY_SCENE;

  // Rows are looked up on the press: as a prop they would redraw every cluster at every hour.
  const latestClusters = useRef(clusters);
  useLayoutEffect(() => {
    latestClusters.current = clusters;
  }, [clusters]);
  const pressCluster = useCallback(
    (id) => {
      const cluster = latestClusters.current.find(({ key }) => key === id);
      if (cluster) onClusterPress(cluster.rows);
    },
    [onClusterPress],
  );

  function reportCamera(region, { isGesture }) {
    const camera = cameraOfRegion(region, size.width);
    if (camera) onCameraChange(camera, Boolean(isGesture));
  }

  return (
    <>
      <GoogleMap move={move} onRegionChangeComplete={reportCamera}>
        {hasHeatView() && <HeatLayer points={heat} />}
        {pins.map(({ key, entry, mark }) => {
          const pin = { venue: entry.venue, label: pinLabel(entry, now), onPress: onPinPress };
          return mark ? (
            <MarkedPin key={key} {...pin} mark={mark} reading={entry.reading} />
          ) : (
            <VenuePin key={key} {...pin} band={bandOf(entry.reading)} />
          );
        })}
        {clusters.map(({ key, lat, lon, rows, open, mark }) => (
          <ClusterMarker
            key={key}
            id={key}
            lat={lat}
            lon={lon}
            count={rows.length}
            open={open}
            mark={mark}
            label={clusterLabel({ rows, open, mark })}
            onPress={pressCluster}
          />
        ))}
        {names.map(({ key, ...name }) => (
          <NameMarker key={key} {...name} onPress={onPinPress} />
        ))}
        {chosen && (
          <ViewMarker point={chosen} anchor={CENTRED} onPress={() => onPinPress(chosen)}>
            <ChosenRing />
          </ViewMarker>
        )}
        {userPosition && (
          <UserMarker position={userPosition} pretending={pretending} onPress={onUserPress} />
        )}
      </GoogleMap>
      {!hasHeatView() && (
        <Callout tone="caution" text={t("map.noHeatView")} style={styles.warning} />
      )}
    </>
  );
}

export default memo(MapCanvas);

const styles = StyleSheet.create({
  warning: { position: "absolute", left: 12, right: 12, bottom: 116 },
});
