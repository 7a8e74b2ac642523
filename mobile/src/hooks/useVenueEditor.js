import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { isInCity } from "@nightlife/domain/geo.js";
import { venueInput } from "@nightlife/domain/inputs.js";
import { curatorService } from "../services/curatorService";
import { notify } from "../utils/notify";
import { curatorVenuesQuery } from "./useCuratorVenues";
import { useKeptForm } from "./useKeptDraft";

const BLANK = {
  name: "",
  kind: null,
  musicStyles: [],
  dressCode: "none",
  clientele: [],
  address: "",
  lat: null,
  lon: null,
  openingHours: [],
};
const FIELDS = Object.keys(BLANK);

const valuesOf = (venue) => Object.fromEntries(FIELDS.map((field) => [field, venue[field]]));

const changesTo = (venue, values) =>
  Object.fromEntries(
    FIELDS.filter((field) => JSON.stringify(values[field]) !== JSON.stringify(venue[field])).map(
      (field) => [field, values[field]],
    ),
  );

/** The venue form and its writes. `venue` is the version last seen, or undefined for a new one. */
export function useVenueEditor(city, opened) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const listQuery = curatorVenuesQuery(city.id);
  const [venue, setVenue] = useState(opened);
  const [finished, setFinished] = useState(false);
  const form = useForm({
    resolver: zodResolver(
      venueInput.omit({ cityId: true }).refine((point) => isInCity(point, city), { path: ["lat"] }),
    ),
    defaultValues: valuesOf(opened ?? BLANK),
  });
  const { isDirty } = form.formState;
  useKeptForm(form);

  function keepTypingOver(latest) {
    const typed = changesTo(venue, form.getValues());
    setVenue(latest);
    form.reset(valuesOf(latest));
    for (const [field, value] of Object.entries(typed))
      form.setValue(field, value, { shouldDirty: true });
  }

  async function edit(changes) {
    try {
      return await curatorService.editVenue(venue, changes);
    } catch (failure) {
      if (failure.code === "edited_meanwhile") {
        const venues = await queryClient.fetchQuery({ ...listQuery, retry: false });
        keepTypingOver(venues.find(({ id }) => id === venue.id));
      }
      throw failure;
    }
  }

  // Put in the list at once, or reopening the venue before the refetch would edit a stale copy.
  function showInList(stored) {
    queryClient.setQueryData(listQuery.queryKey, (venues) =>
      venues?.map((one) => (one.id === stored.id ? stored : one)),
    );
    queryClient.invalidateQueries({ queryKey: listQuery.queryKey });
  }

  const write = useMutation({
    mutationFn: (fields) =>
      venue ? edit(fields) : curatorService.createVenue({ ...fields, cityId: city.id }),
    onSuccess: ({ venue: stored }, { status }) => {
      showInList(stored);
      notify.success(t(`curator.venue.done.${status ?? "saved"}`));
      if (status && isDirty) keepTypingOver(stored);
      else setFinished(true);
    },
  });

  function save(values) {
    const fields = venue ? changesTo(venue, values) : values;
    if (Object.keys(fields).length > 0) write.mutate(fields);
    else setFinished(true);
  }

  return {
    form,
    venue,
    finished,
    unsaved: isDirty && !finished,
    busy: write.isPending,
    failure: write.error,
    save: form.handleSubmit(save),
    setStatus: (status) => write.mutate({ status }),
  };
}
