import { notify } from "../lib/notify";
import { voteService } from "../services/voteService";
import { useSessionStore } from "../stores/sessionStore";
import { asMember } from "./account";
import { refreshCatalogue } from "./refresh";

/** Puts the user's vote on a candidate, or withdraws it when given null. */
export function voteFor(cityId) {
  return asMember(async () => {
    try {
      await (cityId ? voteService.cast(cityId) : voteService.withdraw());
      useSessionStore.setState({ voteCityId: cityId });
    } catch (failure) {
      notify.failure(failure);
    }
    await refreshCatalogue().catch(() => {});
  });
}
