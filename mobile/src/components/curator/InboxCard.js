import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { FEEDBACK_STATUSES } from "@nightlife/domain/inputs.js";
import { queryClient, refresh } from "../../lib/queryClient";
import { accountKey } from "../../queries/account";
import { curatorService } from "../../services/curatorService";
import { notify } from "../../utils/notify";
import FeedbackCard from "../feedback/FeedbackCard";
import ChoiceChips from "../ui/ChoiceChips";
import FeedbackVenueLink from "./FeedbackVenueLink";

function showChanged(changed) {
  const replace = (page) => ({
    ...page,
    feedback: page.feedback.map((item) => (item.id === changed.id ? changed : item)),
  });
  queryClient.setQueriesData(
    { queryKey: accountKey("feedback") },
    (list) => list && { ...list, pages: list.pages.map(replace) },
  );
}

export default function InboxCard({ feedback }) {
  const { t } = useTranslation();
  const change = useMutation({
    mutationFn: curatorService.setFeedbackStatus,
    // In turn, so that the last of several quick taps is the one stored.
    scope: { id: "feedbackStatus" },
    onError(failure) {
      notify.failure(failure);
      refresh({ queryKey: accountKey("feedback") });
    },
    onSuccess: ({ feedback: changed }) => showChanged(changed),
  });
  // The list reuses this card for other feedback, so a pending change is matched by id.
  const { status } =
    change.isPending && change.variables.id === feedback.id ? change.variables : feedback;
  return (
    <FeedbackCard feedback={feedback}>
      <FeedbackVenueLink key={feedback.id} feedback={feedback} />
      <ChoiceChips
        label={t("curator.inbox.status")}
        options={FEEDBACK_STATUSES.map((value) => ({
          value,
          label: t(`feedback.statuses.${value}`),
        }))}
        value={status}
        onChange={(chosen) => change.mutate({ id: feedback.id, status: chosen, was: status })}
      />
    </FeedbackCard>
  );
}
