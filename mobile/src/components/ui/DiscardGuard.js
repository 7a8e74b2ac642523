import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSessionStore } from "../../stores/sessionStore";
import ConfirmDialog from "./ConfirmDialog";

/** Asks before the screen is left, `when` it holds unsaved typing. */
export default function DiscardGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const confirmedAction = useRef(null);
  usePreventRemove(when, ({ data }) => {
    // Once the session has ended there is nothing to stay for: the form could not be sent.
    if (useSessionStore.getState().expired) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });
  return (
    <ConfirmDialog
      visible={heldAction !== null}
      title={t("dialogs.discardTitle")}
      detail={t("dialogs.discardDetail")}
      confirmLabel={t("dialogs.discard")}
      cancelLabel={t("dialogs.keepEditing")}
      onConfirm={() => {
        confirmedAction.current = heldAction;
        setHeldAction(null);
      }}
      onGone={() => confirmedAction.current && navigation.dispatch(confirmedAction.current)}
      onCancel={() => setHeldAction(null)}
    />
  );
}
