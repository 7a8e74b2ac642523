import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TrashIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { finishedClock, typedClock } from "../../utils/clockEntry";
import RoundButton from "../ui/RoundButton";
import TextField from "../ui/TextField";

const ENDS = ["open", "close"];

export default function PeriodFields({ control, name, day, onRemove }) {
  const { t } = useTranslation();
  return (
    <View style={styles.period}>
      {ENDS.map((end) => (
        <Controller
          key={end}
          control={control}
          name={`${name}.${end}`}
          render={({ field, fieldState }) => (
            <TextField
              style={styles.time}
              ref={field.ref}
              label={t(`curator.hours.${end}`)}
              error={fieldState.invalid ? t("curator.hours.error") : undefined}
              value={field.value}
              onChangeText={(text) => field.onChange(typedClock(text))}
              onBlur={() => field.onChange(finishedClock(field.value))}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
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
