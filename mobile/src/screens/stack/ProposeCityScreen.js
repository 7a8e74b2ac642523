import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { proposalInput } from "@nightlife/domain/inputs.js";
import { PROPOSALS_PER_DAY } from "@nightlife/domain/limits.js";
import Callout from "../../components/ui/Callout";
import DiscardGuard from "../../components/ui/DiscardGuard";
import FormField from "../../components/ui/FormField";
import FormScroll from "../../components/ui/FormScroll";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import Typography from "../../components/ui/Typography";
import { COLORS } from "../../constants/theme";
import { useKeptForm } from "../../hooks/useKeptDraft";
import { voteService } from "../../services/voteService";
import { failureText } from "../../utils/failureText";
import { notify } from "../../utils/notify";

export default function ProposeCityScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(proposalInput),
    defaultValues: { text: "" },
  });
  const { control, handleSubmit, formState } = form;
  useKeptForm(form);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: voteService.propose,
    onSuccess: () => notify.success(t("proposal.sent")),
  });
  const submit = handleSubmit((proposal) => {
    if (!isPending) mutate(proposal);
  });

  // In an effect, so that the guard is lifted first.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Page title={t("proposal.title")}>
      <FormScroll>
        <Typography color={COLORS.inkSoft}>{t("proposal.detail")}</Typography>
        <FormField
          control={control}
          name="text"
          label={t("proposal.city")}
          hint={t("proposal.limit", { count: PROPOSALS_PER_DAY })}
          errorText={t("proposal.cityError")}
          autoCapitalize="words"
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
        {error && <Callout text={failureText(error)} />}
        <PillButton label={t("proposal.submit")} busy={isPending} onPress={submit} />
      </FormScroll>
      <DiscardGuard when={formState.isDirty && !isSuccess} />
    </Page>
  );
}
