import { useIsFetching } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { RotateCcwIcon } from "../../constants/icons";
import { whenOnline } from "../../flows/account";
import { refresh } from "../../lib/queryClient";
import { useConnectionStore } from "../../stores/connectionStore";
import RoundButton from "./RoundButton";

/** Fetches a list again. Pulling it down would do so on a phone alone, and unseen. */
export default function RefreshButton({ queryKey }) {
  const { t } = useTranslation();
  const reachable = useConnectionStore((state) => state.reachable);
  const busy = useIsFetching({ queryKey }) > 0 && reachable;
  return (
    <RoundButton
      icon={RotateCcwIcon}
      label={t("common.refresh")}
      busy={busy}
      onPress={() => whenOnline(() => refresh({ queryKey }))}
    />
  );
}
