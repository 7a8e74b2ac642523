import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_PERIODS } from "@nightlife/domain/inputs.js";
import { PlusIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import RoundButton from "../ui/RoundButton";
import Typography from "../ui/Typography";
import PeriodFields from "./PeriodFields";

const WEEK = [1, 2, 3, 4, 5, 6, 0];
const FIRST_PERIOD = { open: "18:00", close: "02:00" };

export default function HoursFields({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "openingHours" });
  const withoutPeriods = t(fields.length > 0 ? "curator.hours.closed" : "curator.hours.unknown");

  // Most venues keep the same hours all week, so a new period starts as a copy of the last.
  function add(weekday) {
    const { open, close } = form.getValues("openingHours").at(-1) ?? FIRST_PERIOD;
    append({ weekday, open, close }, { shouldFocus: false });
  }

  return (
    <Card>
      <Typography variant="label">{t("curator.hours.title")}</Typography>
      <Typography variant="caption">{t("curator.hours.hint")}</Typography>
      {WEEK.map((weekday) => {
        const day = t(`weekdays.${weekday}`);
        const periods = fields
          .map((period, index) => ({ ...period, index }))
          .filter((period) => period.weekday === weekday);
        return (
          <View key={weekday} role="group" aria-label={day} style={styles.day}>
            <ListRow
              title={day}
              detail={periods.length === 0 && withoutPeriods}
              action={
                <RoundButton
                  icon={PlusIcon}
                  label={t("curator.hours.add", { day })}
                  disabled={fields.length >= MAX_PERIODS}
                  onPress={() => add(weekday)}
                />
              }
            />
            {periods.map(({ id, index }) => (
              <PeriodFields
                key={id}
                control={form.control}
                name={`openingHours.${index}`}
                day={day}
                onRemove={() => remove(index)}
              />
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    gap: 8,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.border,
  },
});
