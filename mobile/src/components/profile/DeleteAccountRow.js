import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TrashIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import { deleteAccount } from "../../flows/account";
import { failureText } from "../../utils/failureText";
import ConfirmDialog from "../ui/ConfirmDialog";
import ListRow from "../ui/ListRow";

export default function DeleteAccountRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: deleteAccount });

  function cancel() {
    setAsking(false);
    reset();
  }

  return (
    <>
      <ListRow
        icon={TrashIcon}
        colors={TONES.danger}
        title={t("profile.delete")}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t("profile.deleteTitle")}
        detail={t("profile.deleteDetail")}
        error={error && failureText(error)}
        confirmLabel={t("profile.deleteConfirm")}
        busy={isPending}
        onConfirm={mutate}
        onCancel={cancel}
      />
    </>
  );
}
