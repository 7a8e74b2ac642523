import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { asMember } from "../flows/account";
import { queryClient, refresh } from "../lib/queryClient";
import { profileQuery, useProfile } from "../queries/account";
import { catalogueQuery } from "../queries/catalogue";
import { voteService } from "../services/voteService";
import { notify } from "../utils/notify";

/** Fetches the votes and the user's own whenever the screen comes to the front. */
export const useFreshVotes = () => useFocusEffect(refreshVotes);

/** `voteFor` puts the user's vote on a candidate, or withdraws it when given null. */
export function useVote() {
  const { voteCityId } = useProfile();
  const { mutate, isPending } = useMutation({
    mutationFn: (cityId) => voteService.cast(cityId),
    onSuccess: (_, cityId) =>
      queryClient.setQueryData(
        profileQuery.queryKey,
        (held) => held && { ...held, voteCityId: cityId },
      ),
    onError: notify.failure,
    onSettled: refreshVotes,
  });
  return { voteCityId, isPending, voteFor: (cityId) => asMember(() => mutate(cityId)) };
}

function refreshVotes() {
  refresh(catalogueQuery);
  refresh(profileQuery);
}
