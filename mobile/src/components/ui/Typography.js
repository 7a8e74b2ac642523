import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import { COLORS, FONTS } from "../../constants/theme";

const IN_CHIVO = ["display", "title"];

/** Venue names take `name` or `row`, never `display` or `title`: Chivo has no Cyrillic. */
export default function Typography({ variant = "body", color, centred, style, ...props }) {
  const { i18n } = useTranslation();
  const cyrillic = i18n.language === "uk" && IN_CHIVO.includes(variant);
  return (
    <Text
      style={[
        styles[variant],
        cyrillic && styles.cyrillic,
        color && { color },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const type = (fontFamily, fontSize, lineHeight, color = COLORS.ink) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

const styles = StyleSheet.create({
  display: type(FONTS.figure, 24, 30),
  title: type(FONTS.heading, 19, 25),
  name: type(FONTS.heavy, 20, 26),
  row: type(FONTS.bold, 15, 21),
  strong: type(FONTS.bold, 13, 18),
  body: type(FONTS.body, 14, 20),
  caption: type(FONTS.body, 13, 18, COLORS.inkSoft),
  label: {
    ...type(FONTS.heavy, 11, 15, COLORS.muted),
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  cyrillic: { fontFamily: FONTS.heavy },
  centred: { textAlign: "center" },
});
