import i18n from "../lib/i18n";
import { openScreen, showTab } from "../lib/navigation";
import { queryClient } from "../lib/queryClient";
import { tokenVault } from "../lib/tokenVault";
import { accountService } from "../services/accountService";
import { usePreferencesStore } from "../stores/preferencesStore";
import { SIGNED_OUT, useSessionStore } from "../stores/sessionStore";

let interruptedAction = null;

/** Runs an action now or, for a guest, once they have signed in. */
export function asMember(action) {
  if (useSessionStore.getState().user) return action();
  interruptedAction = action;
  openScreen("SignIn");
}

/** Hands over the action that was waiting for a sign-in, if any, once. */
export function takeInterruptedAction() {
  const action = interruptedAction;
  interruptedAction = null;
  return action;
}

export async function restoreSession() {
  await useSessionStore.persist.rehydrate();
  const token = await tokenVault.read().catch(() => null);
  // iOS keeps a token through a reinstall; without the account stored beside it, it is a leftover.
  if (token && useSessionStore.getState().user) useSessionStore.setState({ token });
  else await forgetSession();
}

export const signIn = async (credentials) => beginSession(await accountService.signIn(credentials));

export const register = async (details) =>
  beginSession(await accountService.register({ ...details, locale: i18n.language }));

export async function refreshProfile() {
  const { token } = useSessionStore.getState();
  if (!token) return;
  const profile = await accountService.profile().catch(() => null);
  if (profile?.user && token === useSessionStore.getState().token)
    useSessionStore.setState(profile);
}

export async function signOut() {
  const { token } = useSessionStore.getState();
  await forgetSession();
  // Offline, the session is left to expire: nothing holds its token any more.
  await accountService.signOut(token).catch(() => {});
}

export async function deleteAccount() {
  await accountService.remove();
  await forgetSession();
}

export function expireSession() {
  forgetSession({ expired: true });
  showTab("Profile");
}

export function chooseLanguage(language) {
  usePreferencesStore.setState({ language });
  // The phone's choice is the one that counts; the account only keeps a note of it.
  if (useSessionStore.getState().token) accountService.setLanguage(language).catch(() => {});
}

export async function forgetSession(remarks) {
  useSessionStore.setState({ ...SIGNED_OUT, ...remarks });
  queryClient.clear();
  await tokenVault.clear().catch(() => {});
}

async function beginSession({ token, user }) {
  await tokenVault.write(token);
  useSessionStore.setState({ ...SIGNED_OUT, token, user });
  await refreshProfile();
}
