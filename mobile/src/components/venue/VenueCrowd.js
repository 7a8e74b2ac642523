import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LEAN, OWN_HISTORY, isKnown } from "@nightlife/domain/evidence.js";
import { UserIcon } from "../../constants/icons";
import { newsText } from "../../utils/evidenceWording";
import Callout from "../ui/Callout";
import Typography from "../ui/Typography";
import CrowdReading from "./CrowdReading";
import ForecastChart from "./ForecastChart";

export default function VenueCrowd({ hours, step, now }) {
  const { t } = useTranslation();
  const present = hours[0].entry;
  const basis = basisOf(hours.map(({ entry }) => entry));
  return (
    <>
      <View style={styles.readings}>
        {step > 0 && <CrowdReading small when={hours[step].clock} entry={hours[step].entry} />}
        <CrowdReading small={step > 0} when={t("wheel.now")} entry={present} now={now} />
      </View>
      {present.unconfirmed && (
        <Callout
          tone="brand"
          icon={UserIcon}
          text={t("evidence.invitation", { said: newsText(present, now) })}
        />
      )}
      <View style={styles.forecast}>
        <Typography variant="label">{t("venue.nextHours")}</Typography>
        <ForecastChart hours={hours} step={step} now={now} />
        {basis.length > 0 && (
          <Typography variant="caption">
            {basis.map((name) => t(`venue.basis.${name}`)).join(" ")}
          </Typography>
        )}
      </View>
    </>
  );
}

// Each sentence names the bars that it is about, so none is taken for the live one.
function basisOf(entries) {
  const grades = entries.filter(({ reading }) => reading >= 0).map(({ grade }) => grade);
  return [
    grades.includes(OWN_HISTORY) && "history",
    !grades.every(isKnown) && (grades.includes(LEAN) ? "lean" : "typical"),
  ].filter(Boolean);
}

const styles = StyleSheet.create({
  readings: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  forecast: { gap: 8 },
});
