import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { draftReaders, keptDrafts } from "../lib/drafts";

/** If the session ends, keeps what `read` gives, and hands it to `restore` after signing in. */
export function useKeptDraft(read, restore) {
  const { key } = useRoute();
  useEffect(() => {
    const draft = keptDrafts.get(key);
    if (keptDrafts.delete(key)) restore(draft);
    draftReaders.set(key, read);
    return () => draftReaders.delete(key);
  });
}

export const refill = (form, values) => form.reset(values, { keepDefaultValues: true });

export const useKeptForm = (form) =>
  useKeptDraft(
    () => form.getValues(),
    (values) => refill(form, values),
  );
