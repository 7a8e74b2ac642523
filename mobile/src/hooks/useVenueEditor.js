import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { changedFields } from "@nightlife/domain/venueMerge.js";
import { queryClient, revalidate } from "../lib/queryClient";
import { accountKey } from "../queries/account";
import { curatorService } from "../services/curatorService";
import { notify } from "../utils/notify";
import { curatorVenuesQuery } from "./useCuratorVenues";
import { useVenueForm } from "./useVenueForm";

/** The venue form and its writes. */
export function useVenueEditor(city, opened) {
  const { t } = useTranslation();
  const listQuery = curatorVenuesQuery(city.id);
  const { form, venue, conflicts, rebase, settle } = useVenueForm(city, opened);
  const [finished, setFinished] = useState(false);
  const { isDirty } = form.formState;

  async function edit(changes) {
    try {
      return await curatorService.editVenue(venue, changes);
    } catch (failure) {
      if (failure.code !== "edited_meanwhile") throw failure;
      const venues = await queryClient.fetchQuery({ ...listQuery, retry: false });
      const latest = venues.find(({ id }) => id === venue.id);
      const left = Object.keys(rebase(latest));
      // The edit in between may be this very one, whose answer was lost.
      if (changes.status ? latest.status === changes.status : left.length === 0)
        return { venue: latest };
      throw failure;
    }
  }

  // Put in the list at once, or reopening the venue before the refetch would edit a stale copy.
  function showInList(stored) {
    queryClient.setQueryData(listQuery.queryKey, (venues) =>
      venues?.map((one) => (one.id === stored.id ? stored : one)),
    );
    queryClient.invalidateQueries({ queryKey: listQuery.queryKey });
    revalidate({ queryKey: accountKey("feedback") });
  }

  const write = useMutation({
    mutationFn: (fields) =>
      venue ? edit(fields) : curatorService.createVenue({ ...fields, cityId: city.id }),
    onSuccess: ({ venue: stored }, { status }) => {
      showInList(stored);
      notify.success(t(`curator.venue.done.${status ?? "saved"}`));
      if (status && isDirty) rebase(stored);
      else setFinished(true);
    },
  });

  function save(values) {
    if (conflicts.length > 0) return;
    const fields = venue ? changedFields(venue, values) : values;
    if (Object.keys(fields).length > 0) write.mutate(fields);
    else setFinished(true);
  }

  return {
    ...{ form, venue, conflicts, settle, finished },
    unsaved: isDirty && !finished,
    busy: write.isPending,
    failure: write.error,
    save: form.handleSubmit(save),
    setStatus: (status) => write.mutate({ status }),
  };
}
