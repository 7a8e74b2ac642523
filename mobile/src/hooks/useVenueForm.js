import { useState } from "react";
import { useForm } from "react-hook-form";
import { differIn, mergeVenues, withPartOf } from "@nightlife/domain/venueMerge.js";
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

  /** Brings the `latest` version in under what was typed over `base`. */
  function rebase(base, latest) {
    const typed = form.getValues();
    const mine = venueOfForm(typed);
    const { merged, conflicts: fresh } = mergeVenues(base, mine, latest);
    const { pinnedAddress } = differIn("place", merged, mine) ? formValuesOf(latest) : typed;
    const open = [...new Set([...conflicts, ...fresh])].filter((part) =>
      differIn(part, merged, latest),
    );
    show({ ...merged, pinnedAddress }, { venue: latest, conflicts: open });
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
