import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CandidateCard from "../../components/cities/CandidateCard";
import Card from "../../components/ui/Card";
import CardList from "../../components/ui/CardList";
import LinkRow from "../../components/ui/LinkRow";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import Typography from "../../components/ui/Typography";
import { LightbulbIcon, MapPinIcon, VoteIcon } from "../../constants/icons";
import { GUTTER } from "../../constants/theme";
import { asMember } from "../../flows/account";
import { jumpToCity } from "../../flows/placement";
import { useFreshVotes, useVote } from "../../hooks/useVote";
import { openScreen, showTab } from "../../lib/navigation";
import { useCatalogue } from "../../queries/catalogue";
import { useCityStore } from "../../stores/cityStore";
import { countryName } from "../../utils/countryName";
import { cityName, joined } from "../../utils/wording";

function showCity(city) {
  jumpToCity(city);
  showTab("Map");
}

export default function CitiesScreen() {
  const { t } = useTranslation();
  const { loaded, liveCities, candidates, failure } = useCatalogue();
  const shownId = useCityStore((state) => state.cityId);
  const { voteCityId, voteFor, isPending } = useVote();
  useFreshVotes();

  const header = (
    <View style={styles.header}>
      <Typography variant="label" role="heading">
        {t("cities.live")}
      </Typography>
      <Card style={styles.rows}>
        {liveCities.map((city) => (
          <LinkRow
            key={city.id}
            icon={MapPinIcon}
            title={cityName(city)}
            detail={joined(countryName(city.country), city.id === shownId && t("cities.shown"))}
            onPress={() => showCity(city)}
          />
        ))}
      </Card>
      <Typography variant="label" role="heading" style={styles.section}>
        {t("cities.next")}
      </Typography>
      <Typography variant="caption">{t("cities.rule")}</Typography>
    </View>
  );
  const footer = (
    <PillButton
      icon={LightbulbIcon}
      label={t("proposal.title")}
      style={styles.section}
      onPress={() => asMember(() => openScreen("ProposeCity"))}
    />
  );

  return (
    <Page tab title={t("tabs.Cities")}>
      <CardList
        data={loaded ? candidates : undefined}
        error={failure}
        empty={{ icon: VoteIcon, title: t("cities.emptyTitle"), detail: t("cities.emptyDetail") }}
        ListHeaderComponent={loaded ? header : null}
        ListFooterComponent={loaded ? footer : null}
        renderItem={({ item }) => (
          <CandidateCard
            city={item}
            chosen={item.id === voteCityId}
            disabled={isPending}
            onVote={voteFor}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 12 },
  rows: { gap: 4, paddingVertical: 12 },
  section: { marginTop: GUTTER },
});
