import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { candidateInput } from "@nightlife/domain/inputs.js";
import { changedFields } from "@nightlife/domain/venueMerge.js";
import Callout from "../../components/ui/Callout";
import Card from "../../components/ui/Card";
import ConfirmDialog from "../../components/ui/ConfirmDialog";
import DiscardGuard from "../../components/ui/DiscardGuard";
import FormField from "../../components/ui/FormField";
import FormScroll from "../../components/ui/FormScroll";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import { TrashIcon } from "../../constants/icons";
import { refill, useKeptForm } from "../../hooks/useKeptDraft";
import { queryClient } from "../../lib/queryClient";
import { catalogueQuery } from "../../queries/catalogue";
import { curatorService } from "../../services/curatorService";
import { failureText } from "../../utils/failureText";
import { notify } from "../../utils/notify";

const valuesOf = (city) => ({ name: city?.name ?? "", country: city?.country ?? "" });

export default function CandidateFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [city, setCity] = useState(route.params?.city);
  const [asking, setAsking] = useState(false);
  const form = useForm({
    resolver: zodResolver(candidateInput),
    defaultValues: valuesOf(city),
  });

  const { control, handleSubmit, formState } = form;
  useKeptForm(form);
  async function edit(values) {
    const changes = changedFields(city, values);
    try {
      return await curatorService.editCity(city.id, { ...changes, was: valuesOf(city) });
    } catch (failure) {
      if (failure.code !== "edited_meanwhile") throw failure;
      const { cities } = await queryClient.fetchQuery({
        ...catalogueQuery,
        staleTime: 0,
        retry: false,
      });
      const latest = cities.find(({ id }) => id === city.id) ?? city;
      setCity(latest);
      refill(form, { ...valuesOf(latest), ...changes });
      throw failure;
    }
  }

  const problemOf = (failure) =>
    failure.code === "edited_meanwhile"
      ? t("curator.candidate.editedMeanwhile", valuesOf(city))
      : failureText(failure);

  const save = useMutation({
    mutationFn: (values) => (city ? edit(values) : curatorService.createCity(values)),
    onSuccess: () => notify.success(t("curator.candidate.saved")),
  });
  const remove = useMutation({
    mutationFn: () => curatorService.removeCity(city.id),
    onSuccess: () => notify.success(t("curator.candidate.removed")),
  });
  const submit = handleSubmit((values) => save.mutate(values));
  const finished = save.isSuccess || remove.isSuccess;

  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  return (
    <Page title={t(city ? "curator.candidate.editTitle" : "curator.candidate.newTitle")}>
      <DiscardGuard when={formState.isDirty && !finished} />
      <FormScroll locked={save.isPending} attempt={formState.submitCount}>
        <Card>
          <FormField
            control={control}
            name="name"
            label={t("curator.candidate.name")}
            errorText={t("curator.candidate.nameError")}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="country"
            label={t("curator.candidate.country")}
            errorText={t("curator.candidate.countryError")}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={2}
          />
        </Card>
        {save.error && <Callout text={problemOf(save.error)} />}
        <PillButton label={t("curator.save")} busy={save.isPending} onPress={submit} />
        {city && (
          <PillButton
            tone="danger"
            icon={TrashIcon}
            label={t("curator.candidate.remove")}
            onPress={() => setAsking(true)}
          />
        )}
      </FormScroll>
      <ConfirmDialog
        visible={asking && !finished}
        error={remove.error && failureText(remove.error)}
        title={t("curator.candidate.removeTitle")}
        detail={t("curator.candidate.removeDetail", { name: city?.name })}
        confirmLabel={t("curator.candidate.removeConfirm")}
        busy={remove.isPending}
        onConfirm={remove.mutate}
        onGone={() => finished && navigation.goBack()}
        onCancel={() => {
          setAsking(false);
          remove.reset();
        }}
      />
    </Page>
  );
}
