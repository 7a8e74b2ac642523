import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { ActivityIndicator } from "react-native";
import { MapPinIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { fetchLatestVenue } from "../../hooks/useCuratorVenues";
import { liveCityById } from "../../queries/catalogue";
import { notify } from "../../utils/notify";
import { cityName, joined } from "../../utils/wording";
import LinkRow from "../ui/LinkRow";

/** Names the venue that some feedback is about, and opens its form. */
export default function FeedbackVenueLink({ feedback }) {
  const { venueId, venueName, venueAddress, venueCityId: cityId } = feedback;
  const navigation = useNavigation();
  const city = liveCityById(cityId);
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchLatestVenue(cityId, venueId),
    onError: notify.failure,
  });

  function openForm(venue) {
    if (navigation.isFocused()) navigation.navigate("VenueEditor", { cityId, venue });
  }

  if (!city) return null;
  return (
    <LinkRow
      icon={MapPinIcon}
      title={venueName}
      detail={joined(venueAddress, cityName(city))}
      onPress={() => mutate(undefined, { onSuccess: openForm })}
      {...(isPending && { trailing: <ActivityIndicator color={COLORS.muted} aria-hidden /> })}
    />
  );
}
