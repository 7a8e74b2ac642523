import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { FEEDBACK_CATEGORIES, feedbackInput } from "@nightlife/domain/inputs.js";
import { refill, useKeptDraft } from "../../hooks/useKeptDraft";
import { feedbackService } from "../../services/feedbackService";
import { failureText } from "../../utils/failureText";
import { notify } from "../../utils/notify";
import Callout from "../ui/Callout";
import Card from "../ui/Card";
import ChoiceChips from "../ui/ChoiceChips";
import DiscardGuard from "../ui/DiscardGuard";
import FormField from "../ui/FormField";
import PillButton from "../ui/PillButton";
import VenuePicker from "./VenuePicker";

export default function FeedbackForm({ initialVenue = null, onSent }) {
  const { t } = useTranslation();
  const [venue, setVenue] = useState(initialVenue);
  const form = useForm({
    resolver: zodResolver(feedbackInput),
    defaultValues: { category: initialVenue ? "venue_wrong" : "idea", text: "" },
  });
  const { control, handleSubmit, reset, formState } = form;
  useKeptDraft(
    () => ({ values: form.getValues(), venue }),
    (draft) => {
      refill(form, draft.values);
      setVenue(draft.venue);
    },
  );
  const { field: category } = useController({ control, name: "category" });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (feedback) => feedbackService.send({ ...feedback, venueId: venue?.id }),
    onSuccess() {
      reset();
      setVenue(initialVenue);
      Keyboard.dismiss();
      notify.success(t("feedback.sent"));
      onSent();
    },
  });
  const categories = FEEDBACK_CATEGORIES.map((value) => ({
    value,
    label: t(`feedback.categories.${value}`),
  }));

  return (
    <Card>
      <ChoiceChips
        label={t("feedback.category")}
        options={categories}
        value={category.value}
        onChange={category.onChange}
      />
      <FormField
        control={control}
        name="text"
        label={t("feedback.message")}
        hint={t("feedback.messageHint")}
        errorText={t("feedback.messageError")}
        multiline
      />
      <VenuePicker venue={venue} onChange={setVenue} />
      {error && <Callout text={failureText(error)} />}
      <PillButton
        label={t("feedback.submit")}
        busy={isPending}
        onPress={handleSubmit((feedback) => mutate(feedback))}
      />
      <DiscardGuard when={Boolean(formState.dirtyFields.text)} />
    </Card>
  );
}
