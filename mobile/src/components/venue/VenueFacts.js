import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { weekFrom } from "@nightlife/domain/schedule.js";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

export default function VenueFacts({ venue, today }) {
  const { t } = useTranslation();
  const traits = ["musicStyles", "clientele"].flatMap((group) =>
    venue[group].map((value) => t(`${group}.${value}`)),
  );
  const periodsText = (periods) =>
    periods
      .map(({ open, close }) => (open === close ? t("venue.allDay") : `${open}–${close}`))
      .join("\n") || t("levels.closed");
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
          weekFrom(venue.openingHours, today).map(({ weekday, periods }, index) =>
            index === 0
              ? line(t("venue.today"), periodsText(periods), "row")
              : line(t(`weekdays.${weekday}`), periodsText(periods)),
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
