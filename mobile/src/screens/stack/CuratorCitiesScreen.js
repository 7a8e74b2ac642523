import { useTranslation } from "react-i18next";
import Card from "../../components/ui/Card";
import CardList from "../../components/ui/CardList";
import LinkRow from "../../components/ui/LinkRow";
import Page from "../../components/ui/Page";
import RoundButton from "../../components/ui/RoundButton";
import { PlusIcon, VoteIcon } from "../../constants/icons";
import { useFreshVotes } from "../../hooks/useVote";
import { useCatalogue } from "../../queries/catalogue";
import { countryName } from "../../utils/countryName";
import { joined } from "../../utils/wording";

export default function CuratorCitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const { candidates } = useCatalogue();
  useFreshVotes();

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
                joined(
                  countryName(city.country),
                  t("curator.cities.votes", { count: city.voteCount }),
                ),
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
