import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { FEEDBACK_STATUSES } from "@nightlife/domain/inputs.js";
import { notify } from "../../lib/notify";
import { curatorService } from "../../services/curatorService";
import FeedbackCard from "../feedback/FeedbackCard";
import ChipGroup from "../ui/ChipGroup";

export default function InboxCard({ feedback }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const change = useMutation({
    mutationFn: ({ id, status }) => curatorService.setFeedbackStatus(id, status),
    // In turn, so that the last of several quick taps is the one stored.
    scope: { id: "feedbackStatus" },
    onError: notify.failure,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ["feedback"] }),
  });
  // The list reuses this card for other feedback, so a pending change is matched by id.
  const { status } =
    change.isPending && change.variables.id === feedback.id ? change.variables : feedback;
  return (
    <FeedbackCard feedback={feedback}>
      <ChipGroup
        label={t("curator.inbox.status")}
        options={FEEDBACK_STATUSES.map((value) => ({
          value,
          label: t(`feedback.statuses.${value}`),
        }))}
        value={status}
        onChange={(chosen) => change.mutate({ id: feedback.id, status: chosen })}
      />
    </FeedbackCard>
  );
}
