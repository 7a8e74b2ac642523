import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { centreOf } from "@nightlife/domain/geo.js";
import { SearchIcon } from "../../constants/icons";
import { useVenuePin } from "../../hooks/useVenuePin";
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
  const { errors } = useFormState({ control });
  const pin = useVenuePin(form, city);
  const { point } = pin;

  return (
    <Card>
      <FormField
        control={control}
        name="address"
        label={t("curator.place.address")}
        errorText={t("curator.place.addressError")}
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={pin.find}
      />
      <PillButton
        compact
        tone="brand"
        icon={SearchIcon}
        label={t("curator.place.find")}
        disabled={!pin.canFind}
        busy={pin.finding}
        onPress={pin.find}
      />
      {errors.pinnedAddress && pin.inDoubt && (
        <>
          <Callout text={t("curator.place.addressChanged")} />
          <PillButton
            compact
            tone="neutral"
            label={t("curator.place.confirmPin")}
            onPress={() => pin.placeByHand(point)}
          />
        </>
      )}
      {pin.failure && <Callout text={failureText(pin.failure)} />}
      {pin.found && <AddressMatches {...pin.found} point={point} onChoose={pin.choose} />}
      <PinMap point={point} centre={centreOf(city)} onChange={pin.placeByHand} />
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
