// The phone, faked: permission, position, secure store, network hint, haptics, links and Back.

/** Call after resetting the modules, and before the app is loaded. */
export function fakeDevice({ position, vault = {} }) {
  const device = {
    position,
    vault,
    accuracy: 10,
    watchers: new Set(),
    tick: jest.fn(async () => {}),
  };
  const permission = async () => ({ status: device.position ? "granted" : "denied" });

  device.sendFix = () => {
    const {
      position: { lat, lon },
      accuracy,
    } = device;
    const fix = { coords: { latitude: lat, longitude: lon, accuracy }, timestamp: Date.now() };
    device.watchers.forEach((watcher) => watcher(fix));
  };
  jest.doMock("expo-location", () => ({
    Accuracy: {},
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getLastKnownPositionAsync: async () => null,
    async watchPositionAsync(_, watcher) {
      device.watchers.add(watcher);
      device.sendFix();
      return { remove: () => device.watchers.delete(watcher) };
    },
  }));
  jest.doMock("expo-secure-store", () => ({
    getItemAsync: async (key) => vault[key] ?? null,
    setItemAsync: async (key, value) => void (vault[key] = value),
    deleteItemAsync: async (key) => delete vault[key],
  }));
  jest.doMock("expo-haptics", () => ({ selectionAsync: device.tick }));
  jest.doMock("@react-native-community/netinfo", () => ({
    configure() {},
    addEventListener(listener) {
      device.hintNetwork = (isConnected) => listener({ isConnected });
      device.hintNetwork(true);
    },
  }));

  const { AppState, DeviceEventEmitter, Linking, UIManager } = require("react-native");
  UIManager.hasViewManagerConfig = () => true;
  device.openUrl = Linking.openURL.mockResolvedValue();
  device.pressBack = () => DeviceEventEmitter.emit("hardwareBackPress");
  device.moveTo = (state) =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === "change" && listener(state),
    );
  return device;
}
