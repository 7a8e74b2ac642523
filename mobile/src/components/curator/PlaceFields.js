import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { centreOf } from "@nightlife/domain/geo.js";
import { geocodeInput } from "@nightlife/domain/inputs.js";
import { SearchIcon } from "../../constants/icons";
import { curatorService } from "../../services/curatorService";
import { failureText } from "../../utils/failureText";
import PinMap from "../map/PinMap";
import Callout from "../ui/Callout";
import Card from "../ui/Card";
import FormField from "../ui/FormField";
import PillButton from "../ui/PillButton";
import Typography from "../ui/Typography";
import AddressMatches from "./AddressMatches";

export default function PlaceFields({ form, city }) {
  const { t } = useTranslation();
  const { control } = form;
  const [lat, lon, address] = useWatch({ control, name: ["lat", "lon", "address"] });
  const { errors, isSubmitted } = useFormState({ control, name: "lat" });
  const point = lat === null ? null : { lat, lon };
  const query = geocodeInput.safeParse({ cityId: city.id, address });
  // A search never moves a pin that was stored or placed by hand; only choosing a match does.
  const pinIsKept = useRef(point !== null);

  function movePin(to) {
    form.setValue("lon", to.lon, { shouldDirty: true });
    form.setValue("lat", to.lat, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function placeByHand(to) {
    pinIsKept.current = true;
    movePin(to);
  }

  function choose(match) {
    form.setValue("address", match.address, { shouldDirty: true });
    movePin(match);
  }

  const search = useMutation({
    mutationFn: (text) => curatorService.geocode(city.id, text),
    onSuccess: ({ candidates: [best] }) => {
      // With no match, the pin of the search before must not pass for this address.
      if (!pinIsKept.current) movePin(best ?? { lat: null, lon: null });
    },
  });
  const find = () => query.success && search.mutate(query.data.address);

  return (
    <Card>
      <FormField
        control={control}
        name="address"
        label={t("curator.place.address")}
        errorText={t("curator.place.addressError")}
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={find}
      />
      <PillButton
        compact
        tone="brand"
        icon={SearchIcon}
        label={t("curator.place.find")}
        disabled={!query.success}
        busy={search.isPending}
        onPress={find}
      />
      {search.error && <Callout text={failureText(search.error)} />}
      {search.data && <AddressMatches {...search.data} point={point} onChoose={choose} />}
      <PinMap point={point} centre={centreOf(city)} onChange={placeByHand} />
      {errors.lat ? (
        <Callout text={t(point ? "failures.outside_city" : "curator.place.pinMissing")} />
      ) : (
        <Typography variant="caption">
          {t(point ? "curator.place.dragHint" : "curator.place.tapHint")}
        </Typography>
      )}
    </Card>
  );
}
