import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FILTER_GROUPS } from "@nightlife/domain/filters.js";
import Callout from "../ui/Callout";
import Card from "../ui/Card";
import ChoiceChips from "../ui/ChoiceChips";

export default function TraitFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      {FILTER_GROUPS.map(({ field: name, values }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <>
              <ChoiceChips
                label={t(`traitGroups.${name}`)}
                options={values.map((value) => ({ value, label: t(`${name}.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
                multiple={Array.isArray(field.value)}
              />
              {fieldState.invalid && <Callout text={t("curator.venue.chooseOne")} />}
            </>
          )}
        />
      ))}
    </Card>
  );
}
