import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ArchiveButton from "../../components/curator/ArchiveButton";
import ConflictCard from "../../components/curator/ConflictCard";
import HoursFields from "../../components/curator/HoursFields";
import PlaceFields from "../../components/curator/PlaceFields";
import TraitFields from "../../components/curator/TraitFields";
import Callout from "../../components/ui/Callout";
import Card from "../../components/ui/Card";
import DiscardGuard from "../../components/ui/DiscardGuard";
import FormField from "../../components/ui/FormField";
import FormScroll from "../../components/ui/FormScroll";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import Tag from "../../components/ui/Tag";
import { ArchiveIcon, Building2Icon } from "../../constants/icons";
import { COLORS, GUTTER, TONES } from "../../constants/theme";
import { useVenueEditor } from "../../hooks/useVenueEditor";
import { liveCityById } from "../../queries/catalogue";
import { failureText } from "../../utils/failureText";
import { cityName } from "../../utils/wording";

export default function VenueEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [city] = useState(() => liveCityById(route.params.cityId));
  const { form, venue, conflicts, settle, finished, unsaved, busy, failure, save, setStatus } =
    useVenueEditor(city, route.params.venue);

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const { errors, submitCount } = form.formState;

  function problem() {
    if (conflicts.length > 0) return t("curator.conflict.choose");
    if (Object.keys(errors).length > 0) return t("curator.venue.invalid");
    if (failure?.code === "edited_meanwhile") return t("curator.venue.editedMeanwhile");
    return failure && failureText(failure);
  }
  const problemText = problem();

  return (
    <Page title={t(venue ? "curator.venue.editTitle" : "curator.venue.newTitle")}>
      <DiscardGuard when={unsaved} />
      <FormScroll locked={busy} attempt={`${submitCount} ${conflicts}`}>
        {conflicts.map((part) => (
          <ConflictCard
            key={part}
            part={part}
            control={form.control}
            theirs={venue}
            onSettle={settle}
          />
        ))}
        <Card>
          <View style={styles.tags}>
            <Tag icon={Building2Icon} label={cityName(city)} colors={TONES.brand} />
            {venue?.status === "archived" && (
              <Tag icon={ArchiveIcon} label={t("curator.venues.archived")} colors={TONES.caution} />
            )}
          </View>
          <FormField
            control={form.control}
            name="name"
            label={t("curator.venue.name")}
            errorText={t("curator.venue.nameError")}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Card>
        <PlaceFields form={form} city={city} />
        <TraitFields control={form.control} />
        <HoursFields control={form.control} />
        {venue && <ArchiveButton venue={venue} disabled={busy} onChange={setStatus} />}
      </FormScroll>
      <View style={styles.footer}>
        {problemText && <Callout text={problemText} />}
        <PillButton label={t("curator.save")} busy={busy} onPress={save} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: COLORS.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.border,
  },
});
