import Constants from "expo-constants";

const DEVELOPMENT_PORT = 4000;

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL || defaultUrl()).replace(/\/+$/, "");

export const liveUrlOf = (cityId) =>
  `${SERVER_URL.replace(/^http/, "ws")}/live?cityId=${encodeURIComponent(cityId)}`;

function defaultUrl() {
  if (!__DEV__) return globalThis.location?.origin ?? "";
  const bundler = Constants.expoConfig?.hostUri ?? globalThis.location?.host ?? "localhost";
  return `http://${bundler.replace(/:\d+$/, "")}:${DEVELOPMENT_PORT}`;
}
