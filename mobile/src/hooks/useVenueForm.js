import { useState } from "react";
import { useForm } from "react-hook-form";
import { changedFields, differIn, mergeVenues, withPartOf } from "@nightlife/domain/venueMerge.js";
import { formValuesOf, venueOfForm, venueResolver } from "../utils/venueForm";
import { refill, useKeptDraft } from "./useKeptDraft";

/**
 * The venue form over `venue`, the stored version last seen (undefined for a new one).
 * `conflicts` are the parts that someone else changed too, until each is settled.
 */
export function useVenueForm(city, opened) {
  const [{ venue, conflicts }, setSeen] = useState({ venue: opened, conflicts: [] });
  const form = useForm({ resolver: venueResolver(city), defaultValues: formValuesOf(opened) });

  function show(values, seen) {
    setSeen(seen);
    form.reset(formValuesOf(seen.venue));
    refill(form, values);
  }

  useKeptDraft(
    () => [form.getValues(), { venue, conflicts }],
    (draft) => show(...draft),
  );

  /** Brings a newer version in under the typing, and returns what is then left to save. */
  function rebase(latest) {
    const typed = form.getValues();
    const mine = venueOfForm(typed);
    const { merged, conflicts: fresh } = mergeVenues(venue, mine, latest);
    const { pinnedAddress } = differIn("place", merged, mine) ? formValuesOf(latest) : typed;
    const open = [...new Set([...conflicts, ...fresh])].filter((part) =>
      differIn(part, merged, latest),
    );
    show({ ...merged, pinnedAddress }, { venue: latest, conflicts: open });
    return changedFields(latest, merged);
  }

  function settle(part, takeTheirs) {
    const typed = form.getValues();
    const values = takeTheirs ? withPartOf(venue, part, typed) : typed;
    const { pinnedAddress } = takeTheirs && part === "place" ? formValuesOf(venue) : typed;
    show(
      { ...values, pinnedAddress },
      { venue, conflicts: conflicts.filter((other) => other !== part) },
    );
  }

  return { form, venue, conflicts, rebase, settle };
}
