import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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
  const shared = candidates[0].differs.filter((way) =>
    candidates.every(({ differs }) => differs.includes(way)),
  );
  const remarksOn = (ways) => ways.map((way) => t(`curator.place.differs.${way}`));

  return (
    <View style={styles.list}>
      <Typography variant="label" role="status">
        {t("curator.place.matches", { count: candidates.length })}
      </Typography>
      {remarksOn(shared).map((remark) => (
        <Callout key={remark} tone="caution" icon={InfoIcon} text={remark} />
      ))}
      {candidates.map((match, index) => {
        const remarks = remarksOn(match.differs.filter((way) => !shared.includes(way)));
        const pinned = match.lat === point?.lat && match.lon === point?.lon;
        return (
          <ListRow
            key={index}
            icon={pinned ? CheckIcon : MapPinIcon}
            colors={pinned ? TONES.brand : TONES.neutral}
            title={match.address}
            detail={joined(
              ...remarks,
              t(pinned ? "curator.place.pinIsHere" : "curator.place.movePinHere"),
            )}
            onPress={() => onChoose(match)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 6 } });
