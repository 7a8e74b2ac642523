import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { foldedWeek } from "@nightlife/domain/listedHours.js";
import { daysText, periodsText } from "../../utils/hoursWording";
import { joined } from "../../utils/wording";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

export default function VenueFacts({ venue, weekMinute }) {
  const { t } = useTranslation();
  const traits = ["musicStyles", "clientele"].flatMap((group) =>
    venue[group].map((value) => t(`${group}.${value}`)),
  );
  const line = (name, value, variant = "body") => (
    <View key={name} style={styles.line}>
      <Typography variant={variant}>{name}</Typography>
      <Typography variant={variant}>{value}</Typography>
    </View>
  );
  return (
    <>
      {traits.length > 0 && (
        <View style={styles.traits}>
          {traits.map((trait) => (
            <Tag key={trait} label={trait} />
          ))}
        </View>
      )}
      <View style={styles.section}>
        {venue.address ? <Typography selectable>{venue.address}</Typography> : null}
        {line(t("traitGroups.dressCode"), t(`dressCode.${venue.dressCode}`))}
      </View>
      <View style={styles.section}>
        <Typography variant="label">{t("venue.hours")}</Typography>
        {venue.openingHours.length === 0 ? (
          <Typography>{t("venue.hoursUnknown")}</Typography>
        ) : (
          foldedWeek(venue.openingHours, weekMinute).map(({ weekdays, periods, tonight }) =>
            line(
              joined(daysText(weekdays), tonight && t("venue.tonight")),
              periodsText(periods, "\n"),
              tonight ? "row" : "body",
            ),
          )
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  traits: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  section: { gap: 4 },
  line: { flexDirection: "row", justifyContent: "space-between", gap: 12 },
});
