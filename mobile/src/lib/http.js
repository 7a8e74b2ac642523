import axios from "axios";
import { useConnectionStore } from "../stores/connectionStore";
import { useSessionStore } from "../stores/sessionStore";
import { Failure } from "./failure";
import { SERVER_URL } from "./serverAddress";

export const http = axios.create({ baseURL: SERVER_URL, timeout: 15_000 });

export const dataOf = (response) => response.data;

let whenSessionRejected = () => {};

export function onSessionRejected(listener) {
  whenSessionRejected = listener;
}

http.interceptors.request.use((request) => {
  if (!useConnectionStore.getState().networkUp) throw new Failure({ code: "offline" });
  const { token } = useSessionStore.getState();
  if (token) request.headers.Authorization ??= `Bearer ${token}`;
  return request;
});

http.interceptors.response.use(null, (error) => {
  if (error instanceof Failure) throw error;
  const refusal = error.response?.data;
  // An answer with no code comes from a proxy or a Wi-Fi portal, not from the server.
  if (!refusal?.code) {
    useConnectionStore.setState({ reachable: false });
    throw new Failure({ code: "offline" });
  }
  // A late answer to an earlier session must not end the present one.
  const isPresentSession =
    error.config.headers.Authorization === `Bearer ${useSessionStore.getState().token}`;
  if (refusal.code === "sign_in_required" && isPresentSession) whenSessionRejected();
  throw new Failure(refusal);
});
