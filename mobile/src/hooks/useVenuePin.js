import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { geocodeInput } from "@nightlife/domain/inputs.js";
import { curatorService } from "../services/curatorService";
import { isPinInDoubt } from "../utils/venueForm";

const NO_PIN = { lat: null, lon: null };

/** The venue form's pin, and the search that keeps it with its address. */
export function useVenuePin(form, city) {
  const { control } = form;
  const [lat, lon, address, pinnedAddress] = useWatch({
    control,
    name: ["lat", "lon", "address", "pinnedAddress"],
  });
  const { isSubmitted } = useFormState({ control });
  const point = lat === null ? null : { lat, lon };
  const inDoubt = isPinInDoubt({ address, pinnedAddress, lat });
  const query = geocodeInput.safeParse({ cityId: city.id, address }).data?.address;
  const isFromSearch = useRef(point === null);

  function pin(to, forAddress) {
    const values = { lat: to.lat, lon: to.lon, pinnedAddress: forAddress };
    for (const [field, value] of Object.entries(values))
      form.setValue(field, value, { shouldDirty: true });
    if (isSubmitted) form.trigger();
  }

  function placeByHand(to) {
    isFromSearch.current = false;
    pin(to, form.getValues("address"));
  }

  function choose(match) {
    form.setValue("address", match.address, { shouldDirty: true });
    pin(match, match.address);
  }

  function placeUnasked({ candidates }, searched) {
    const exact = candidates.filter(({ differs }) => differs.length === 0);
    const sure = exact.length === 1 ? exact[0] : undefined;
    // With no sure match, the pin of the search before must not pass for this address.
    if (isFromSearch.current) pin(sure ?? NO_PIN, searched);
    else if (sure && inDoubt) pin(sure, searched);
  }

  const search = useMutation({
    mutationFn: (text) => curatorService.geocode(city.id, text),
    onSuccess: placeUnasked,
  });
  const isCurrent =
    search.variables === query || search.data?.candidates.some((match) => match.address === query);

  return {
    ...{ point, inDoubt, placeByHand, choose },
    canFind: query !== undefined,
    find: () => query && search.mutate(query),
    finding: search.isPending,
    failure: search.error,
    found: isCurrent ? search.data : undefined,
  };
}
