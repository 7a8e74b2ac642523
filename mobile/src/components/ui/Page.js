import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ArrowLeftIcon } from "../../constants/icons";
import { COLORS, GUTTER } from "../../constants/theme";
import StaleBanner from "../shell/StaleBanner";
import RoundButton from "./RoundButton";
import Typography from "./Typography";

/** A full screen under a title bar. A `tab` has no back button. Its children do the scrolling. */
export default function Page({ title, tab, action, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, !tab && { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { paddingTop: insets.top + 8 }]}>
        {!tab && (
          <RoundButton icon={ArrowLeftIcon} label={t("common.back")} onPress={navigation.goBack} />
        )}
        <Typography variant="title" role="heading" style={styles.title}>
          {title}
        </Typography>
        {action}
      </View>
      <StaleBanner style={styles.banner} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  bar: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
    backgroundColor: COLORS.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.border,
  },
  title: { flex: 1 },
  banner: { marginHorizontal: GUTTER, marginTop: 8 },
});
