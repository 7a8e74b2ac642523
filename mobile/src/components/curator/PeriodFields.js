import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { readClock } from "@nightlife/domain/clockEntry.js";
import { clock } from "@nightlife/domain/inputs.js";
import { usualHoursOf } from "@nightlife/domain/kindDefaults.js";
import { TrashIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import RoundButton from "../ui/RoundButton";
import TextField from "../ui/TextField";

const ENDS = ["open", "close"];

/** A time is read when its field is left, since any editing passes through texts that are none. */
export default function PeriodFields({ period, day, showsErrors, onChange, onRemove }) {
  const { t } = useTranslation();

  // Typing closes an open end, and emptying the field opens it again.
  function typed(end, text) {
    if (end === "open" || period.openEnd === undefined) return { [end]: text };
    return { close: text || usualHoursOf("other")[1], openEnd: text === "" };
  }

  function propsOf(end) {
    const isOpenEnd = end === "close" && period.openEnd;
    const read = readClock(period[end]);
    return {
      value: isOpenEnd ? "" : period[end],
      placeholder: isOpenEnd ? t("curator.hours.openEnd") : undefined,
      error: showsErrors && !clock.safeParse(read).success ? t("curator.hours.error") : undefined,
      onChangeText: (text) => onChange({ ...period, ...typed(end, text) }),
      onBlur: () => read !== period[end] && onChange({ ...period, [end]: read }),
    };
  }

  return (
    <View style={styles.period}>
      {ENDS.map((end) => (
        <TextField
          key={end}
          style={styles.time}
          label={t(`curator.hours.${end}`)}
          inputMode="numeric"
          selectTextOnFocus
          {...propsOf(end)}
        />
      ))}
      <RoundButton
        icon={TrashIcon}
        color={COLORS.dangerDeep}
        label={t("curator.hours.remove", { day })}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: "row", gap: 8 },
  time: { flex: 1 },
  // Level with the inputs, which sit under their labels.
  remove: { marginTop: 23 },
});
