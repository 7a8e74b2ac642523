import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CandidateCard from "../../components/cities/CandidateCard";
import LinkRow from "../../components/ui/LinkRow";
import Card from "../../components/ui/Card";
import CardList from "../../components/ui/CardList";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import Typography from "../../components/ui/Typography";
import { LightbulbIcon, MapPinIcon, VoteIcon } from "../../constants/icons";
import { GUTTER } from "../../constants/theme";
import { asMember } from "../../flows/account";
import { jumpToCity } from "../../flows/placement";
import { refreshCatalogue } from "../../flows/refresh";
import { voteFor } from "../../flows/voting";
import { openScreen, showTab } from "../../lib/navigation";
import { selectCandidates, selectLiveCities, useCatalogueStore } from "../../stores/catalogueStore";
import { useCityStore } from "../../stores/cityStore";
import { useSessionStore } from "../../stores/sessionStore";
import { countryName } from "../../utils/countryName";
import { cityName, joined } from "../../utils/wording";

function showCity(city) {
  jumpToCity(city);
  showTab("Map");
}

export default function CitiesScreen() {
  const { t } = useTranslation();
  const loaded = useCatalogueStore((state) => state.databaseId !== null);
  const liveCities = useCatalogueStore(selectLiveCities);
  const candidates = useCatalogueStore(selectCandidates);
  const shownId = useCityStore((state) => state.city?.id);
  const voteCityId = useSessionStore((state) => state.voteCityId);
  const { mutate: refresh, error } = useMutation({ mutationFn: refreshCatalogue });
  const voting = useMutation({ mutationFn: voteFor });

  useFocusEffect(useCallback(() => refresh(), [refresh]));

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
        error={error}
        onRetry={refresh}
        empty={{ icon: VoteIcon, title: t("cities.emptyTitle"), detail: t("cities.emptyDetail") }}
        ListHeaderComponent={loaded ? header : null}
        ListFooterComponent={loaded ? footer : null}
        renderItem={({ item }) => (
          <CandidateCard
            city={item}
            chosen={item.id === voteCityId}
            disabled={voting.isPending}
            onVote={voting.mutate}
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
