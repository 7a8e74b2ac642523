import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../components/ui/Card";
import CardList from "../../components/ui/CardList";
import LinkRow from "../../components/ui/LinkRow";
import Page from "../../components/ui/Page";
import RoundButton from "../../components/ui/RoundButton";
import { PlusIcon, VoteIcon } from "../../constants/icons";
import { refreshMap } from "../../flows/refresh";
import { selectCandidates, useCatalogueStore } from "../../stores/catalogueStore";
import { joined } from "../../utils/wording";

// The map's refresh brings the votes, and raises the "Last updated" banner when it fails.
function refreshVotes() {
  refreshMap();
}

export default function CuratorCitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const candidates = useCatalogueStore(selectCandidates);
  useFocusEffect(refreshVotes);

  const add = {
    label: t("curator.cities.add"),
    onPress: () => navigation.navigate("CandidateForm"),
  };
  return (
    <Page title={t("curator.cities.title")} action={<RoundButton icon={PlusIcon} {...add} />}>
      <CardList
        data={candidates}
        renderItem={({ item: city }) => (
          <Card>
            <LinkRow
              icon={VoteIcon}
              title={city.name}
              detail={[
                joined(city.country, t("curator.cities.votes", { count: city.voteCount })),
                t("curator.cities.id", { id: city.id }),
              ].join("\n")}
              onPress={() => navigation.navigate("CandidateForm", { city })}
            />
          </Card>
        )}
        empty={{ icon: VoteIcon, title: t("curator.cities.empty"), action: add }}
      />
    </Page>
  );
}
