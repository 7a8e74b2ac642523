import * as SecureStore from "expo-secure-store";

export const tokenVault = {
  read: SecureStore.getItemAsync,
  write: SecureStore.setItemAsync,
  clear: SecureStore.deleteItemAsync,
};
