import { setWorkAside } from "../lib/drafts";
import i18n from "../lib/i18n";
import { openScreen, showTab } from "../lib/navigation";
import { refresh } from "../lib/queryClient";
import { knownProfile, profileQuery } from "../queries/account";
import { accountService } from "../services/accountService";
import { useConnectionStore } from "../stores/connectionStore";
import { preferLanguage } from "../stores/preferencesStore";
import { noteDeletionUnconfirmed, sessionToken, useSessionStore } from "../stores/sessionStore";
import { notify } from "../utils/notify";
import { beginSession, forgetSession } from "./session";

let interruptedAction = null;
let workSetAside = null;

export function whenOnline(action) {
  if (useConnectionStore.getState().reachable) return action();
  notify.failure({ code: "offline" });
  refresh();
}

/** Runs an action now or, for a guest, once they have signed in. */
export function asMember(action) {
  if (sessionToken()) return action();
  whenOnline(() => {
    interruptedAction = action;
    openScreen("SignIn");
  });
}

export function dropInterruptedAction() {
  interruptedAction = null;
}

/** Leaves the sign-in page for whatever was waiting for it. */
export function resumeAfterSignIn(leave) {
  const [action, work] = [interruptedAction, workSetAside];
  workSetAside = null;
  leave();
  if (work?.userId === knownProfile().user.id) work.bringBack?.();
  action?.();
}

export const signIn = async (credentials) => beginSession(await accountService.signIn(credentials));

export const register = async (details) =>
  beginSession(await accountService.register({ ...details, locale: i18n.language }));

export async function deleteAccount() {
  try {
    await accountService.remove();
  } catch (failure) {
    if (failure.code === "unconfirmed") noteDeletionUnconfirmed(true);
    refresh(profileQuery);
    throw failure;
  }
  await confirmDeletion();
}

export function expireSession() {
  if (useSessionStore.getState().deletionUnconfirmed) return confirmDeletion();
  workSetAside = { userId: knownProfile().user.id, bringBack: setWorkAside() };
  forgetSession({ expired: true });
  showTab("Profile");
}

export function chooseLanguage(language) {
  preferLanguage(language);
  // The phone's choice is the one that counts; the account only keeps a note of it.
  if (sessionToken()) accountService.setLanguage(language).catch(() => {});
}

function confirmDeletion() {
  notify.success(i18n.t("profile.deleted"));
  return forgetSession();
}
