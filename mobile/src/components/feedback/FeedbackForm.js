import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { FEEDBACK_CATEGORIES, feedbackInput } from "@nightlife/domain/inputs.js";
import { refill, useKeptDraft } from "../../hooks/useKeptDraft";
import { useVenueChoice } from "../../hooks/useVenueChoice";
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
  const choice = useVenueChoice(initialVenue);
  const form = useForm({
    resolver: zodResolver(feedbackInput),
    defaultValues: { category: initialVenue ? "venue_wrong" : "idea", text: "" },
  });
  const { control, handleSubmit, reset, formState } = form;
  useKeptDraft(
    () => ({ values: form.getValues(), choice: choice.state }),
    (draft) => {
      refill(form, draft.values);
      choice.restore(draft.choice);
    },
  );
  const { field: category } = useController({ control, name: "category" });
  const { mutate, isPending, error } = useMutation({
    mutationFn: feedbackService.send,
    onSuccess() {
      reset();
      choice.choose(initialVenue);
      Keyboard.dismiss();
      notify.success(t("feedback.sent"));
      onSent();
    },
  });
  function send(feedback) {
    const venue = choice.settle();
    if (venue !== undefined) mutate({ ...feedback, venueId: venue?.id });
  }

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
        readOnly={isPending}
        multiline
      />
      <VenuePicker choice={choice} />
      {error && <Callout text={failureText(error)} />}
      <PillButton label={t("feedback.submit")} busy={isPending} onPress={handleSubmit(send)} />
      <DiscardGuard when={Boolean(formState.dirtyFields.text)} />
    </Card>
  );
}
