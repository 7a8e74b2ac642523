import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { connectHttp } from "../lib/http";
import { refresh, revalidate } from "../lib/queryClient";
import { catalogueQuery } from "../queries/catalogue";
import {
  noteContact,
  noteNetwork,
  noteSlowCall,
  useConnectionStore,
} from "../stores/connectionStore";
import { sessionToken } from "../stores/sessionStore";
import { expireSession } from "./account";
import { listenToShownCity } from "./realtime";
import { endSignedOutSessions } from "./session";

export function watchConnection() {
  const state = useConnectionStore.getState;
  connectHttp({
    token: sessionToken,
    seemsOffline: () => !state().reachable || !state().networkUp,
    onContact: noteContact,
    onSlow: noteSlowCall,
    onRejected: expireSession,
  });
  useConnectionStore.subscribe(({ reachable }, before) => {
    if (reachable === before.reachable) return;
    if (reachable) endSignedOutSessions();
    // This read is tried until it works, which brings the app back without a tap.
    else revalidate(catalogueQuery);
  });
  // NetInfo would otherwise probe a Google address; our own calls tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (state().networkUp === (isConnected !== false)) return;
    noteNetwork(isConnected !== false);
    reconnect();
  });
}

export function reconnect() {
  listenToShownCity();
  if (focusManager.isFocused()) refresh();
}
