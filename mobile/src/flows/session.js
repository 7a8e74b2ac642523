import { LOCALES } from "@nightlife/domain/inputs.js";
import i18n from "../lib/i18n";
import { forgiving } from "../lib/failure";
import { queryClient, revalidate } from "../lib/queryClient";
import { tokenVault } from "../lib/tokenVault";
import { ACCOUNT_DATA, profileQuery } from "../queries/account";
import { storeAccount } from "../queries/persistence";
import { accountService } from "../services/accountService";
import { preferLanguage, usePreferencesStore } from "../stores/preferencesStore";
import { dropToken, holdToken, sessionToken } from "../stores/sessionStore";

const TOKEN = "session-token";
const TOKENS_TO_END = "ended-tokens";

export const storedToken = () => tokenVault.read(TOKEN).catch(() => null);

export async function beginSession({ token, user }) {
  await tokenVault.write(TOKEN, token);
  queryClient.setQueryData(profileQuery.queryKey, { user, voteCityId: null });
  revalidate(profileQuery);
  holdToken(token);
  adoptLanguage(user.locale);
}

// English is also what an account has that never named a language, so it overrules no device.
function adoptLanguage(locale) {
  const isChosen = usePreferencesStore.getState().language !== null;
  if (!isChosen && locale !== "en" && locale !== i18n.language && LOCALES.includes(locale))
    preferLanguage(locale);
}

export async function forgetSession(remarks) {
  queryClient.removeQueries(ACCOUNT_DATA);
  dropToken(remarks);
  await Promise.allSettled([storeAccount(), tokenVault.clear(TOKEN)]);
}

export async function signOut() {
  const token = sessionToken();
  await forgetSession();
  await tokenVault.write(TOKENS_TO_END, [...(await tokensToEnd()), token].join(" "));
  await endSignedOutSessions();
}

/** Tells the server of the sessions signed out of, and keeps their tokens until it has heard. */
export async function endSignedOutSessions() {
  const end = (token) =>
    accountService
      .signOut(token)
      .catch(forgiving("sign_in_required"))
      .then(
        () => token,
        () => null,
      );
  const ended = await Promise.all((await tokensToEnd()).map(end));
  if (!ended.some(Boolean)) return;
  const left = (await tokensToEnd()).filter((token) => !ended.includes(token));
  await tokenVault.write(TOKENS_TO_END, left.join(" "));
}

async function tokensToEnd() {
  return (await tokenVault.read(TOKENS_TO_END).catch(() => null))?.match(/\S+/g) ?? [];
}
