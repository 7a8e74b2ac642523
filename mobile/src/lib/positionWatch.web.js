// expo-location's browser watch confuses the browser's ids with its own, and loses fixes.
export async function watchPosition({ exact, onFix, onError }) {
  const { geolocation } = navigator;
  const options = { enableHighAccuracy: exact, maximumAge: 0 };
  const id = geolocation.watchPosition(({ coords }) => onFix(coords), onError, options);
  return { remove: () => geolocation.clearWatch(id) };
}
