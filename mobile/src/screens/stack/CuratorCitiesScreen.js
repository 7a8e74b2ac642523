import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../components/ui/Card";
import CardList from "../../components/ui/CardList";
import ListRow from "../../components/ui/ListRow";
import Page from "../../components/ui/Page";
import RoundButton from "../../components/ui/RoundButton";
import { ChevronRightIcon, PlusIcon, VoteIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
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
            <ListRow
              icon={VoteIcon}
              title={city.name}
              detail={joined(
                t("curator.cities.votes", { count: city.voteCount }),
                city.country,
                t("curator.cities.id", { id: city.id }),
              )}
              trailing={<ChevronRightIcon size={18} color={COLORS.muted} />}
              onPress={() => navigation.navigate("CandidateForm", { city })}
            />
          </Card>
        )}
        empty={{ icon: VoteIcon, title: t("curator.cities.empty"), action: add }}
      />
    </Page>
  );
}
