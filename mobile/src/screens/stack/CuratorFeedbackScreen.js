import { useTranslation } from "react-i18next";
import InboxCard from "../../components/curator/InboxCard";
import CardList from "../../components/ui/CardList";
import Page from "../../components/ui/Page";
import RefreshButton from "../../components/ui/RefreshButton";
import { InboxIcon } from "../../constants/icons";
import { usePagedList } from "../../hooks/usePagedList";
import { accountKey } from "../../queries/account";
import { curatorService } from "../../services/curatorService";

const QUERY_KEY = accountKey("feedback", "inbox");
const renderFeedback = ({ item }) => <InboxCard feedback={item} />;

export default function CuratorFeedbackScreen() {
  const { t } = useTranslation();
  const list = usePagedList(QUERY_KEY, curatorService.feedbackPage, "feedback");
  return (
    <Page title={t("curator.inbox.title")} action={<RefreshButton queryKey={QUERY_KEY} />}>
      <CardList
        {...list}
        renderItem={renderFeedback}
        empty={{
          icon: InboxIcon,
          title: t("curator.inbox.empty"),
          detail: t("curator.inbox.emptyDetail"),
        }}
      />
    </Page>
  );
}
