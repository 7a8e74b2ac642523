import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckIcon, InfoIcon, MapPinIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import { joined } from "../../utils/wording";
import Callout from "../ui/Callout";
import ListRow from "../ui/ListRow";
import Typography from "../ui/Typography";

export default function AddressMatches({ addressesLoaded, candidates, point, onChoose }) {
  const { t } = useTranslation();
  if (candidates.length === 0) {
    return (
      <Callout
        tone="caution"
        icon={InfoIcon}
        text={t(addressesLoaded ? "curator.place.notFound" : "curator.place.noAddresses")}
      />
    );
  }
  return (
    <View>
      <Typography variant="label" role="status">
        {t("curator.place.matches", { count: candidates.length })}
      </Typography>
      {candidates.map((match, index) => {
        const pinned = match.lat === point?.lat && match.lon === point?.lon;
        return (
          <ListRow
            key={index}
            icon={pinned ? CheckIcon : MapPinIcon}
            colors={pinned ? TONES.brand : TONES.neutral}
            title={match.address}
            detail={t(pinned ? "curator.place.pinIsHere" : "curator.place.movePinHere")}
            onPress={() => onChoose(match)}
          >
            {match.differs.length > 0 && (
              <Typography variant="strong" color={TONES.caution.text}>
                {joined(...match.differs.map((way) => t(`curator.place.differs.${way}`)))}
              </Typography>
            )}
          </ListRow>
        );
      })}
    </View>
  );
}
