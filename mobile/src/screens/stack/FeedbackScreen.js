import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import FeedbackCard from "../../components/feedback/FeedbackCard";
import FeedbackForm from "../../components/feedback/FeedbackForm";
import CardList from "../../components/ui/CardList";
import ConfirmDialog from "../../components/ui/ConfirmDialog";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import RefreshButton from "../../components/ui/RefreshButton";
import Typography from "../../components/ui/Typography";
import { MessageSquareIcon, TrashIcon } from "../../constants/icons";
import { usePagedList } from "../../hooks/usePagedList";
import { refresh } from "../../lib/queryClient";
import { accountKey } from "../../queries/account";
import { feedbackService } from "../../services/feedbackService";
import { notify } from "../../utils/notify";

const QUERY_KEY = accountKey("feedback", "own");

export default function FeedbackScreen({ route }) {
  const { t } = useTranslation();
  const list = usePagedList(QUERY_KEY, feedbackService.page, "feedback");
  const [idToDelete, setIdToDelete] = useState(null);
  const reload = () => refresh({ queryKey: QUERY_KEY });
  const deletion = useMutation({
    mutationFn: feedbackService.remove,
    onError: notify.failure,
    // Also after a refusal, which means that a curator has changed the status.
    onSettled() {
      setIdToDelete(null);
      reload();
    },
  });

  const header = (
    <View style={styles.header}>
      <FeedbackForm initialVenue={route.params?.venue} onSent={reload} />
      <Typography variant="label" role="heading">
        {t("feedback.past")}
      </Typography>
    </View>
  );

  return (
    <Page title={t("feedback.title")} action={<RefreshButton queryKey={QUERY_KEY} />}>
      <CardList
        {...list}
        empty={{
          icon: MessageSquareIcon,
          title: t("feedback.emptyTitle"),
          detail: t("feedback.emptyDetail"),
        }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <FeedbackCard feedback={item} venueName={item.venueName}>
            {item.status === "open" && (
              <PillButton
                compact
                tone="danger"
                icon={TrashIcon}
                label={t("feedback.delete")}
                style={styles.delete}
                onPress={() => setIdToDelete(item.id)}
              />
            )}
          </FeedbackCard>
        )}
      />
      <ConfirmDialog
        visible={idToDelete !== null}
        title={t("feedback.deleteTitle")}
        detail={t("feedback.deleteDetail")}
        confirmLabel={t("feedback.delete")}
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate(idToDelete)}
        onCancel={() => setIdToDelete(null)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: 24, paddingBottom: 8 },
  delete: { alignSelf: "flex-start" },
});
