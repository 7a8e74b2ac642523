import { useTranslation } from "react-i18next";
import Card from "../../components/ui/Card";
import CardList from "../../components/ui/CardList";
import ListRow from "../../components/ui/ListRow";
import Page from "../../components/ui/Page";
import { LightbulbIcon } from "../../constants/icons";
import { usePagedList } from "../../hooks/usePagedList";
import { accountKey } from "../../queries/account";
import { curatorService } from "../../services/curatorService";
import { momentText } from "../../utils/wording";

export default function CuratorProposalsScreen() {
  const { t } = useTranslation();

  const list = usePagedList(accountKey("proposals"), curatorService.proposalPage, "proposals");
  return (
    <Page title={t("curator.proposals.title")}>
      <CardList
        {...list}
        renderItem={({ item }) => (
          <Card>
            <ListRow
              icon={LightbulbIcon}
              title={item.text}
              detail={momentText(Date.parse(item.createdAt))}
            />
          </Card>
        )}
        empty={{
          icon: LightbulbIcon,
          title: t("curator.proposals.empty"),
          detail: t("curator.proposals.emptyDetail"),
        }}
      />
    </Page>
  );
}
