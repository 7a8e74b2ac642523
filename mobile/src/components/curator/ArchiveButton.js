import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ArchiveIcon, ArchiveRestoreIcon } from "../../constants/icons";
import ConfirmDialog from "../ui/ConfirmDialog";
import PillButton from "../ui/PillButton";

export default function ArchiveButton({ venue, disabled, onChange }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function archive() {
    setAsking(false);
    onChange("archived");
  }

  if (venue.status === "archived") {
    return (
      <PillButton
        tone="brand"
        icon={ArchiveRestoreIcon}
        label={t("curator.venue.restore")}
        disabled={disabled}
        onPress={() => onChange("active")}
      />
    );
  }
  return (
    <>
      <PillButton
        tone="danger"
        icon={ArchiveIcon}
        label={t("curator.venue.archive")}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t("curator.venue.archiveTitle")}
        detail={t("curator.venue.archiveDetail", { name: venue.name })}
        confirmLabel={t("curator.venue.archiveConfirm")}
        onConfirm={archive}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
