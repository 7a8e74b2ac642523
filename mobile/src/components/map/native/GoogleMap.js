import Constants from "expo-constants";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import { MAX_ZOOM, MIN_ZOOM } from "@nightlife/domain/scene/camera.js";
import { GOOGLE_MAP_STYLE } from "../../../constants/googleMapStyle";
import MapUnavailable from "../MapUnavailable";
import { nativeCameraOf } from "./coordinates";

const MOVE_MS = 450;
const KEY_SETTING = Platform.select({
  android: "GOOGLE_MAPS_ANDROID_KEY",
  ios: "GOOGLE_MAPS_IOS_KEY",
});

/** Opens on `move`, and goes to each new one. In between, the camera is the user's. */
export default function GoogleMap({ move, ...mapProps }) {
  const { t } = useTranslation();
  const map = useRef(null);
  const lastMove = useRef(move);
  const [initialCamera] = useState(() => nativeCameraOf(move));
  const [isReady, setReady] = useState(false);

  // The map drops moves until it is ready, so the latest one waits.
  useEffect(() => {
    if (!isReady || move === lastMove.current) return;
    lastMove.current = move;
    map.current.animateCamera(nativeCameraOf(move), { duration: MOVE_MS });
  }, [isReady, move]);

  // Without a key the map crashes natively, where no error boundary can catch it.
  if (!Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS]) {
    return <MapUnavailable text={t("map.keyMissing", { setting: KEY_SETTING })} />;
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={GOOGLE_MAP_STYLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      {...mapProps}
    />
  );
}
