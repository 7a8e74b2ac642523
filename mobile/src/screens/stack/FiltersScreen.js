import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch } from "react-native";
import {
  FILTER_GROUPS,
  NO_FILTERS,
  chipCounts,
  isListedAnywhere,
} from "@nightlife/domain/filters.js";
import { CLOSED } from "@nightlife/domain/levels.js";
import ChoiceChips from "../../components/ui/ChoiceChips";
import ListRow from "../../components/ui/ListRow";
import PillButton from "../../components/ui/PillButton";
import Sheet from "../../components/ui/Sheet";
import Typography from "../../components/ui/Typography";
import { ClockIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { useShownNight } from "../../hooks/useNight";
import { aimAtMatches } from "../../stores/cameraStore";
import { applyFilters, usePreferencesStore } from "../../stores/preferencesStore";

export default function FiltersScreen({ navigation }) {
  const { t } = useTranslation();
  const { table, hour } = useShownNight();
  const venues = table?.venues;
  const applied = usePreferencesStore((state) => state.filters);
  const [draft, setDraft] = useState(applied);
  // A group with a chosen chip stays open, so that the chip can be cleared.
  const folded = useMemo(
    () =>
      FILTER_GROUPS.filter(
        (group) => venues && applied[group.key].length === 0 && !isListedAnywhere(group, venues),
      ),
    [venues, applied],
  );
  const counts = useMemo(
    () =>
      venues &&
      chipCounts(
        venues.filter((_, row) => !draft.openOnly || hour.readings[row] !== CLOSED),
        draft,
      ),
    [venues, hour, draft],
  );

  function apply() {
    applyFilters(draft);
    aimAtMatches({ onlyIfLost: true });
    navigation.goBack();
  }

  const setOpenOnly = (openOnly) => setDraft({ ...draft, openOnly });
  const footer = (
    <>
      <PillButton
        tone="neutral"
        label={t("filters.reset")}
        style={styles.button}
        onPress={() => setDraft(NO_FILTERS)}
      />
      <PillButton label={t("filters.apply")} style={styles.button} onPress={apply} />
    </>
  );
  return (
    <Sheet title={t("filters.title")} footer={footer}>
      <ListRow
        icon={ClockIcon}
        title={t("filters.openOnly")}
        action={
          <Switch
            aria-label={t("filters.openOnly")}
            value={draft.openOnly}
            trackColor={{ true: COLORS.brand, false: COLORS.outline }}
            thumbColor={COLORS.card}
            onValueChange={setOpenOnly}
          />
        }
      />
      {FILTER_GROUPS.filter((group) => !folded.includes(group)).map(({ key, field, values }) => (
        <ChoiceChips
          key={key}
          multiple
          label={t(`traitGroups.${field}`)}
          options={values.map((value) => ({
            value,
            label: t(`${field}.${value}`),
            count: counts?.[key][value],
          }))}
          value={draft[key]}
          onChange={(chosen) => setDraft({ ...draft, [key]: chosen })}
        />
      ))}
      {folded.map(({ key, field }) => (
        <Typography key={key} variant="caption">
          {t("filters.unlisted", { group: t(`traitGroups.${field}`) })}
        </Typography>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
