import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_PERIODS } from "@nightlife/domain/inputs.js";
import { MONDAY_FIRST } from "@nightlife/domain/listedHours.js";
import { PlusIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import RoundButton from "../ui/RoundButton";
import Typography from "../ui/Typography";
import PeriodFields from "./PeriodFields";

const FIRST_PERIOD = { open: "18:00", close: "02:00" };

export default function HoursFields({ control }) {
  const { t } = useTranslation();
  // One value, so that what is shown cannot part from what is saved.
  const { field, formState } = useController({ control, name: "openingHours" });
  const { value: week, onChange } = field;
  const withoutPeriods = t(week.length > 0 ? "curator.hours.closed" : "curator.hours.unknown");

  // Most venues keep the same hours all week, so a new period starts as a copy of the last.
  function add(weekday) {
    onChange([...week, { ...(week.at(-1) ?? FIRST_PERIOD), weekday }]);
  }

  const replace = (period, ...others) =>
    onChange(week.flatMap((one) => (one === period ? others : one)));

  return (
    <Card>
      <Typography variant="label">{t("curator.hours.title")}</Typography>
      <Typography variant="caption">{t("curator.hours.hint")}</Typography>
      {MONDAY_FIRST.map((weekday) => {
        const day = t(`weekdays.${weekday}`);
        const periods = week.filter((period) => period.weekday === weekday);
        return (
          <View key={weekday} role="group" aria-label={day} style={styles.day}>
            <ListRow
              title={day}
              detail={periods.length === 0 && withoutPeriods}
              action={
                <RoundButton
                  icon={PlusIcon}
                  label={t("curator.hours.add", { day })}
                  disabled={week.length >= MAX_PERIODS}
                  onPress={() => add(weekday)}
                />
              }
            />
            {periods.map((period, index) => (
              <PeriodFields
                key={index}
                period={period}
                day={day}
                showsErrors={formState.isSubmitted}
                onChange={(changed) => replace(period, changed)}
                onRemove={() => replace(period)}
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
