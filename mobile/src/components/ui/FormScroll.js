import { StyleSheet } from "react-native";
import { GUTTER } from "../../constants/theme";
import KeyboardScroll from "./KeyboardScroll";

export default function FormScroll(props) {
  return <KeyboardScroll contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingBottom: 32, gap: GUTTER } });
