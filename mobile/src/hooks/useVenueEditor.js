import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { changedFields } from "@nightlife/domain/venueMerge.js";
import { Failure } from "../lib/failure";
import { queryClient, revalidate } from "../lib/queryClient";
import { accountKey } from "../queries/account";
import { curatorService } from "../services/curatorService";
import { notify } from "../utils/notify";
import { venueOfForm } from "../utils/venueForm";
import { curatorVenuesQuery, fetchLatestVenue } from "./useCuratorVenues";
import { useVenueForm } from "./useVenueForm";

const holds = (venue, fields) => Object.keys(changedFields(venue, fields)).length === 0;

/** The venue form and its writes. */
export function useVenueEditor(city, opened) {
  const { t } = useTranslation();
  const listQuery = curatorVenuesQuery(city.id);
  const { form, venue, conflicts, rebase, settle } = useVenueForm(city, opened);
  const [finished, setFinished] = useState(false);
  const { isDirty } = form.formState;

  const unconfirmed = useRef(null);

  async function store(base, fields) {
    try {
      const sending = base
        ? curatorService.editVenue(base, fields)
        : curatorService.createVenue({ ...fields, cityId: city.id });
      return (await sending).venue;
    } catch (failure) {
      if (failure.code === "unconfirmed") unconfirmed.current = fields;
      if (failure.code !== "edited_meanwhile") throw failure;
      const latest = await fetchLatestVenue(city.id, base.id);
      unconfirmed.current = null;
      if (holds(latest, fields)) return latest;
      rebase(base, latest);
      throw failure;
    }
  }

  // Sending a write again is safe, and the one way to learn what the form now differs from.
  async function confirmedVenue() {
    const fields = unconfirmed.current;
    if (!fields) return venue;
    const stored = await store(venue, fields);
    const expected = venueOfForm({ ...venue, ...fields });
    unconfirmed.current = null;
    rebase(expected, stored);
    if (!holds(stored, expected)) throw new Failure({ code: "edited_meanwhile" });
    return stored;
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
    async mutationFn(values) {
      const base = await confirmedVenue();
      if (base && holds(base, values)) return { base, stored: base };
      return { base, stored: await store(base, base ? changedFields(base, values) : values) };
    },
    onSuccess: ({ base, stored }, { status }) => {
      showInList(stored);
      notify.success(t(`curator.venue.done.${status ?? "saved"}`));
      if (status && isDirty) rebase(base, stored);
      else setFinished(true);
    },
  });

  function save(values) {
    Keyboard.dismiss();
    if (conflicts.length === 0) write.mutate(values);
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
