import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CheckIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import Card from "../ui/Card";
import Tag from "../ui/Tag";
import NightPicture from "./NightPicture";

const SPOTS = [
  [170, 120, 62, 4],
  [75, 165, 42, 3],
];

export default function FiltersPicture() {
  const { t } = useTranslation();
  return (
    <NightPicture spots={SPOTS}>
      <Card style={styles.chips}>
        <Tag label={t("musicStyles.techno")} icon={CheckIcon} colors={TONES.solid} />
        <Tag label={t("kind.pub")} />
        <Tag label={t("dressCode.chic")} icon={CheckIcon} colors={TONES.solid} />
      </Card>
    </NightPicture>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6, padding: 12 },
});
