import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { CircleAlertIcon } from "../../constants/icons";
import { COLORS, RADII, TONES } from "../../constants/theme";
import Callout from "./Callout";
import Card from "./Card";
import DoubleTapGuard from "./DoubleTapGuard";
import PillButton from "./PillButton";
import Typography from "./Typography";

/**
 * Asks before something is lost. An `error` shows inside, since a modal covers the toasts. Leave the
 * screen only from `onGone`: dismissing two modals at once can freeze iOS.
 */
export default function ConfirmDialog({
  visible,
  title,
  detail,
  error,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  onGone,
  busy,
}) {
  const { t } = useTranslation();
  const wasVisible = useRef(false);
  // Android alone has no onDismiss, and closes its modal at once.
  useEffect(() => {
    if (Platform.OS === "android" && wasVisible.current && !visible) onGone?.();
    wasVisible.current = visible;
  });
  return (
    <Modal
      visible={visible}
      onDismiss={onGone}
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => !busy && onCancel()}
    >
      <DoubleTapGuard>
        <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
          <Card style={styles.card}>
            <View style={styles.disc}>
              <CircleAlertIcon size={26} color={TONES.danger.text} />
            </View>
            <Typography variant="name" role="heading" centred>
              {title}
            </Typography>
            {detail ? (
              <Typography color={COLORS.inkSoft} centred>
                {detail}
              </Typography>
            ) : null}
            {error ? <Callout text={error} /> : null}
            <PillButton label={confirmLabel} tone="danger" busy={busy} onPress={onConfirm} />
            <PillButton
              label={cancelLabel ?? t("dialogs.cancel")}
              tone="neutral"
              disabled={busy}
              onPress={onCancel}
            />
          </Card>
        </ScrollView>
      </DoubleTapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 24 },
  card: { width: "100%", maxWidth: 360, padding: 20 },
  disc: {
    width: 56,
    height: 56,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: TONES.danger.tint,
  },
});
